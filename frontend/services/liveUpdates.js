import { showNotification } from './localNotifications';
import { fetchLatestNotifications } from './notifications';
import { flushOutbox } from './outbox';
import { pushChannel } from './pushChannel';
import { forgetClosedScreens, forgetPatient, refresh } from './queries';
import { currentUser } from './session';

const GATHER_MS = 50;
const MOST_ANNOUNCED_AT_CATCH_UP = 5;

// Turns the server's events into fresh data and local notifications. Returns the function that stops it.
export function followLiveUpdates() {
  const announced = new Set();
  const stale = new Set();
  const startedAt = new Date().toISOString();
  let known = null;
  let timer = null;

  // What was waiting at start is on the screen that the user has just opened.
  const isNews = ({ id, createdAt }) => (known ? !known.has(id) : createdAt > startedAt);

  function announce({ id, kind, title, link }) {
    // The device rings its own dose reminders, and a second ring could mean a second dose.
    if (kind === 'dose' || announced.has(id)) return;
    announced.add(id);
    // Only the title: this text may show on a lock screen.
    showNotification({
      id,
      title,
      body: 'Open the app to see it.',
      link,
      channel: kind === 'alert' ? 'alerts' : 'updates',
    })
      // Chrome on Android refuses page notifications; the bell and banners still show it.
      .catch(() => {});
  }

  // A burst of events costs one refetch.
  function refreshSoon(resources) {
    resources.forEach((resource) => stale.add(resource));
    timer ??= setTimeout(() => {
      timer = null;
      refresh([...stale]);
      stale.clear();
    }, GATHER_MS);
  }

  async function catchUp() {
    flushOutbox();
    // A binding may have ended while the link was down.
    if (currentUser().role === 'doctor') forgetClosedScreens();
    refresh();
    const { items } = await fetchLatestNotifications();
    const missed = items.filter((each) => !each.readAt && !announced.has(each.id) && isNews(each));
    known = new Set(items.map(({ id }) => id));
    const alertsFirst = missed.sort((a, b) => (b.kind === 'alert') - (a.kind === 'alert'));
    alertsFirst.slice(0, MOST_ANNOUNCED_AT_CATCH_UP).forEach(announce);
  }

  const stopListening = pushChannel.onReceive((event) => {
    // A failed catch-up is repeated at the next connection.
    if (event.type === 'ready') catchUp().catch(() => {});
    // If the session was ended, this read finds out.
    if (event.type === 'dropped') refreshSoon(['me']);
    if (event.forgetPatient) forgetPatient(event.forgetPatient);
    if (event.refresh) refreshSoon(event.refresh);
    if (event.notification) {
      announce(event.notification);
      refreshSoon(['notifications']);
    }
  });
  pushChannel.register();

  return () => {
    stopListening();
    clearTimeout(timer);
    pushChannel.unregister();
  };
}
