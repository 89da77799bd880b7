import { explainError } from '../http/errorReplies.js';
import { invalid, tooMany } from '../http/errors.js';
import { check } from '../http/validation.js';

export const CLOSE = { signedOut: 4401, tooFast: 4429, reconnect: 1012, tryLater: 1013 };
const AUTH_WITHIN_MS = 10_000;
const FRAMES_PER_MINUTE = 120;

function readFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}

/** One client's side of the feed: the auth frame first, then its frames in order. */
export function serveSocket(app, socket, { handlers, join }) {
  const send = (frame) => socket.send(JSON.stringify(frame));
  const authTimer = setTimeout(() => socket.close(CLOSE.tryLater), AUTH_WITHIN_MS);
  let window = { endsAt: 0, count: 0 };
  let last = Promise.resolve();

  async function signIn({ type, token }) {
    clearTimeout(authTimer);
    const user =
      type === 'auth' && typeof token === 'string' && (await app.sessions.byToken(token));
    if (!user) return socket.close(CLOSE.signedOut);
    if (socket.readyState !== socket.OPEN) return;
    join(socket, user);
    send({ type: 'ready' });
  }

  async function handle(frame, count) {
    if (!socket.sessionId) return socket.readyState === socket.OPEN && signIn(frame);
    if (count > FRAMES_PER_MINUTE) throw tooMany('That was too fast.', window.endsAt - Date.now());
    if (frame.type === 'ping') return send({ type: 'pong' });
    const handler = handlers.get(frame.type);
    if (!handler) throw invalid({ type: 'This kind of frame is not known.' });
    const { value, error } = check(handler.schema, frame);
    if (error) throw error;
    // Read afresh, because a role or binding may have changed since the socket opened.
    const user = await app.sessions.byId(socket.sessionId);
    if (!user) return socket.close(CLOSE.signedOut);
    await app.countRequest(user);
    const reply = await handler.handle(user, value);
    if (reply) send(reply);
  }

  function refuse(frame, thrown) {
    const { statusCode, error } = explainError(thrown, app.log);
    if (!socket.sessionId) return socket.close(CLOSE.tryLater);
    const id = typeof frame.id === 'string' ? frame.id : undefined;
    send({ type: 'error', id, status: statusCode, error });
  }

  socket.on('close', () => clearTimeout(authTimer));
  socket.on('message', (bytes) => {
    if (Date.now() > window.endsAt) window = { endsAt: Date.now() + 60_000, count: 0 };
    const count = ++window.count;
    if (count > 2 * FRAMES_PER_MINUTE) return socket.close(CLOSE.tooFast);
    const frame = readFrame(bytes);
    last = last.then(() => handle(frame, count)).catch((error) => refuse(frame, error));
  });
}
