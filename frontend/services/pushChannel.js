import { create } from 'zustand';
import { backoffDelay } from './backoff';
import { SERVER_URL } from './serverUrl';
import { useSession } from './session';

// A link can die without closing, so the app asks the server for a sign of life this often.
const PING_MS = 20_000;
const ANSWER_AT_WAKE_MS = 4000;

// "connecting" until the first attempt ends, then "live" or "lost".
export const useLiveStatus = create(() => ({ status: 'connecting' }));

const handlers = new Set();
let registered = false;
let socket = null;
let failures = 0;
let retryTimer;
let pingTimer;
let answerTimer;

function disconnect() {
  clearTimeout(retryTimer);
  clearInterval(pingTimer);
  clearTimeout(answerTimer);
  if (!socket) return;
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
  socket = null;
}

function retryLater() {
  disconnect();
  // One quick retry passes unannounced.
  useLiveStatus.setState({ status: failures > 0 ? 'lost' : 'connecting' });
  retryTimer = setTimeout(connect, backoffDelay(failures++));
}

function connect() {
  disconnect();
  let heard = false;
  socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/ws`);
  socket.onopen = () =>
    socket.send(JSON.stringify({ type: 'auth', token: useSession.getState().token }));
  socket.onerror = () => {}; // A close always follows.
  socket.onclose = () => {
    retryLater();
    emit({ type: 'dropped' });
  };
  socket.onmessage = ({ data }) => {
    heard = true;
    clearTimeout(answerTimer);
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      failures = 0;
      useLiveStatus.setState({ status: 'live' });
    }
    emit(event);
  };
  pingTimer = setInterval(() => {
    if (!heard) return retryLater();
    heard = false;
    pushChannel.send({ type: 'ping' });
  }, PING_MS);
}

const emit = (event) => handlers.forEach((handler) => handler(event));

// The PushChannel over the server's own WebSocket feed.
export const pushChannel = {
  register() {
    registered = true;
    connect();
  },
  unregister() {
    registered = false;
    pushChannel.rest();
  },
  // Closes the link until `wake`, which then need not wait to learn that the old one has died.
  rest() {
    failures = 0;
    disconnect();
    useLiveStatus.setState({ status: 'connecting' });
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  // After time away or offline: skips the backoff, or checks that the old link still answers.
  wake() {
    if (!registered) return;
    if (!socket) return connect();
    if (!pushChannel.send({ type: 'ping' })) return;
    clearTimeout(answerTimer);
    answerTimer = setTimeout(retryLater, ANSWER_AT_WAKE_MS);
  },
  // Returns false when there is no live link.
  send(frame) {
    if (useLiveStatus.getState().status !== 'live') return false;
    socket.send(JSON.stringify(frame));
    return true;
  },
};
