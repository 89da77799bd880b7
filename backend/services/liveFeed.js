import websocket from '@fastify/websocket';
import { emit } from '../database/transaction.js';
import { notFound } from '../http/errors.js';
import { CLOSE, serveSocket } from './liveSocket.js';

const HEARTBEAT_MS = 20_000;
const LARGEST_FRAME_BYTES = 64 * 1024;
const LARGEST_BACKLOG_BYTES = 4 * 1024 * 1024;
const SOCKETS_PER_USER = 5000;

/** Sends a frame to these users' sockets once the write has committed. Null ids are skipped. */
export function publish(trx, userIds, frame) {
  const recipients = [...new Set(userIds)].filter(Boolean);
  if (recipients.length > 0) emit(trx, 'frame', { recipients, frame });
}

export async function startLiveFeed(app) {
  const socketsByUser = new Map();
  const handlers = new Map();
  const socketsOf = (userId) => socketsByUser.get(userId) ?? [];

  function leave(socket, userId) {
    const sockets = socketsByUser.get(userId);
    if (sockets?.delete(socket) && sockets.size === 0) socketsByUser.delete(userId);
  }

  function join(socket, user) {
    const sockets = socketsByUser.get(user.id) ?? new Set();
    if (sockets.size >= SOCKETS_PER_USER) sockets.values().next().value.terminate();
    socket.sessionId = user.sessionId;
    socketsByUser.set(user.id, sockets.add(socket));
    socket.on('close', () => leave(socket, user.id));
  }

  await app.register(websocket, {
    options: { maxPayload: LARGEST_FRAME_BYTES },
    // ws has already closed the socket with the fitting code.
    errorHandler: () => {},
    preClose: () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  const { clients } = app.websocketServer;
  app.get('/ws', {
    config: { public: true, rateLimit: false },
    schema: { hide: true },
    wsHandler(socket) {
      socket.on('pong', () => (socket.awaitingPong = false));
      serveSocket(app, socket, { handlers, join });
    },
    // What an operator sees when their proxy does not pass upgrades on.
    handler() {
      throw notFound('This address takes only WebSocket connections.');
    },
  });

  app.database.events
    .on('frame', ({ recipients, frame }) => {
      let json;
      for (const socket of recipients.flatMap((userId) => [...socketsOf(userId)])) {
        if (socket.bufferedAmount > LARGEST_BACKLOG_BYTES) socket.terminate();
        else socket.send((json ??= JSON.stringify(frame)));
      }
    })
    .on('signedOut', ({ userId, sessionId }) => {
      for (const socket of socketsOf(userId)) {
        if (!sessionId || socket.sessionId === sessionId) socket.close(CLOSE.signedOut);
      }
    })
    // Reconnecting makes each client prove its session again and refetch what it missed.
    .on('gap', () => clients.forEach((socket) => socket.close(CLOSE.reconnect)));

  async function heartbeat() {
    for (const socket of clients) {
      if (socket.awaitingPong) socket.terminate();
      else socket.ping();
      socket.awaitingPong = true;
    }
    const signedIn = [...clients].filter((socket) => socket.sessionId);
    const current = await app.sessions.stillCurrent(signedIn.map((socket) => socket.sessionId));
    for (const socket of signedIn)
      if (!current.has(socket.sessionId)) socket.close(CLOSE.signedOut);
  }

  const timer = setInterval(() => heartbeat().catch((err) => app.log.error({ err })), HEARTBEAT_MS);
  app.addHook('onClose', async () => clearInterval(timer));

  return {
    heartbeat,
    onFrame: (type, schema, handle) => handlers.set(type, { schema, handle }),
  };
}
