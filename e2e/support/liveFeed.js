/**
 * Opens a page and waits until its live feed has caught up. `drop` cuts the feed, and keeps it
 * cut until `restore`.
 */
export async function openLive(open, person, path, options) {
  const page = await open(person, '/me', options);
  let cut = false;
  let current;
  let onReady;
  const ready = new Promise((resolve) => (onReady = resolve));
  await page.routeWebSocket('**/ws', (socket) => {
    if (cut) return socket.close();
    current = { socket, server: socket.connectToServer() };
    current.server.onMessage((frame) => {
      socket.send(frame);
      if (JSON.parse(frame).type === 'ready') onReady();
    });
  });
  await page.goto(`/app${path}`);
  await ready;
  await page.waitForLoadState('networkidle');

  async function drop() {
    cut = true;
    await Promise.all([current.server.close(), current.socket.close()]);
  }
  return { page, drop, restore: () => (cut = false) };
}
