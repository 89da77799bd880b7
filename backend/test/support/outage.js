import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy before the test database, so that one server's link to it can be cut. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let down = false;

  const server = createServer((client) => {
    if (down) return client.destroy();
    const pair = [client, connect(port || 5432, hostname)];
    client.pipe(pair[1]).pipe(client);
    for (const socket of pair) {
      sockets.add(socket.setNoDelay().on('error', () => {}));
      socket.on('close', () => {
        sockets.delete(socket);
        pair.forEach((end) => end.destroy());
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    cut() {
      down = true;
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => (down = false),
    close: () => server.close(),
  };
}
