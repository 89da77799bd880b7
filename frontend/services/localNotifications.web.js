const shown = new Set();
const tapListeners = new Set();

const permissionOf = (permission) => (permission === 'default' ? 'undetermined' : permission);

// Safari on iOS has no Notification outside an installed app.
export const readPermission = async () => permissionOf(window.Notification?.permission ?? 'denied');
export const requestPermission = async () =>
  permissionOf((await window.Notification?.requestPermission()) ?? 'denied');

// A page cannot open the browser's settings.
export const openPermissionSettings = null;

export async function showNotification({ id, title, body, link, channel }) {
  if ((await readPermission()) !== 'granted') return;
  const notification = new Notification(title, {
    body,
    tag: id,
    requireInteraction: channel === 'alerts',
  });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (link) tapListeners.forEach((openLink) => openLink(link));
  };
}

export function onNotificationTap(openLink) {
  tapListeners.add(openLink);
  return () => tapListeners.delete(openLink);
}

export async function clearNotifications() {
  shown.forEach((notification) => notification.close());
}
