import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { api } from './api';
import { backoffDelay } from './backoff';
import { isOnline } from './connection';
import { newId } from './ids';
import { inTurnWithOtherTabs } from './otherTabs';
import { outboxStorage } from './outboxStorage';
import { refresh, resourcesOf, whenRefetched } from './queries';
import { useSession } from './session';

// An entry is "pending", "failed" (refused, with `error`) or "sent" (with `reply`, until lists catch up).
export const useOutboxStore = create(() => ({ entries: [], unreadable: 0 }));

export const useOutbox = (lane) =>
  useOutboxStore(useShallow(({ entries }) => entries.filter((entry) => entry.lane === lane)));

const entries = () => useOutboxStore.getState().entries;
const setEntries = (list) =>
  useOutboxStore.setState({ entries: list.sort((a, b) => a.order - b.order) });
const put = (entry) => setEntries([...entries().filter(({ id }) => id !== entry.id), entry]);
const drop = (id) => setEntries(entries().filter((entry) => entry.id !== id));
const request = ({ method, url, data }) =>
  api.request({ method, url, data }).catch((error) => {
    // What was deleted before it left the device is not on the server, as was wanted.
    if (method === 'delete' && error.status === 404) return {};
    throw error;
  });

const DEVICE_IS_FULL = 'This device is full, so this cannot wait here. Connect and try again.';
const deviceIsFull = () => Object.assign(new Error(DEVICE_IS_FULL), { retryable: true });

let open = null;

function followOtherTab(id, stored) {
  const held = entries().find((entry) => entry.id === id);
  if (stored) put(stored);
  else if (held?.state === 'pending') put({ ...held, state: 'sent' });
  else if (held?.state === 'failed') drop(id);
  flushOutbox();
}

// Loads a user's entries and starts to send them. Returns the function that closes the outbox.
export function openOutbox(userId) {
  const box = {
    userId,
    storage: outboxStorage(userId),
    lanes: {},
    lastOrder: 0,
    storing: new Set(),
  };
  open = box;
  box.loaded = box.storage
    .readAll()
    .catch(() => ({ entries: [], unreadable: 1 }))
    .then((stored) => {
      if (open !== box) return;
      useOutboxStore.setState({ unreadable: stored.unreadable });
      setEntries(stored.entries);
      flushOutbox();
    });
  const stopWatching = box.storage.watch(followOtherTab);
  return () => {
    stopWatching();
    Object.values(box.lanes).forEach(({ timer }) => clearTimeout(timer));
    open = null;
    useOutboxStore.setState({ entries: [], unreadable: 0 });
  };
}

// Resolves once the entry is on disk. With `replaces`, it takes the place of that entry.
// A `quiet` one causes no refetch.
export async function enqueue({ lane, method, url, data, alsoRefresh, meta, replaces, quiet }) {
  const box = open;
  await box.loaded;
  box.lastOrder = Math.max(Date.now(), box.lastOrder + 1, (entries().at(-1)?.order ?? 0) + 1);
  const waiting = entries().find(({ id, state }) => id === replaces && state === 'pending');
  const order = waiting?.order ?? box.lastOrder;
  const resources = quiet ? [] : resourcesOf(url, alsoRefresh);
  const entry = {
    id: replaces ?? newId(),
    order,
    lane,
    method,
    url,
    data,
    meta,
    resources,
    state: 'pending',
  };
  box.storing.add(entry.id);
  const taken = await box.storage
    .write(entry)
    .finally(() => box.storing.delete(entry.id))
    .then(
      () => entry,
      () => sendUnstored(box, entry),
    );
  if (open === box) {
    put(taken);
    drain(box, lane);
  }
  return taken;
}

// A full device must not hold back a reading that could be sent now.
async function sendUnstored(box, entry) {
  const isAhead = ({ lane, state }) => lane === entry.lane && state === 'pending';
  // A change that overtook an earlier one would then be undone by it.
  if (entry.method !== 'post' && entries().some(isAhead)) throw deviceIsFull();
  const reply = await request(entry).catch((error) => {
    throw error.retryable ? deviceIsFull() : error;
  });
  // The entry that this one replaces, if any.
  await box.storage.remove(entry.id).catch(() => {});
  return { ...entry, state: 'sent', reply };
}

export async function discard(id) {
  await open.storage.remove(id);
  drop(id);
}

export function flushOutbox() {
  for (const lane of new Set(entries().map((entry) => entry.lane))) drain(open, lane);
}

function maySend(box) {
  const { token, user } = useSession.getState();
  return open === box && token && user.id === box.userId && isOnline();
}

async function send(box, entry) {
  let outcome;
  try {
    outcome = { ...entry, state: 'sent', reply: await request(entry) };
  } catch (error) {
    if (error.retryable) throw error;
    outcome = {
      ...entry,
      state: 'failed',
      error: { message: error.message, fields: error.fields },
    };
  }
  // It was replaced or discarded while on its way, or the outbox closed.
  if (!entries().includes(entry) || box.storing.has(entry.id)) return;
  put(outcome);
  await (outcome.state === 'sent' ? box.storage.remove(entry.id) : box.storage.write(outcome));
}

// Dropped any sooner, a reading and its banner would vanish when the link fails just after a send.
async function retire(sent) {
  if (sent.length === 0) return;
  const resources = sent.flatMap((entry) => entry.resources);
  await refresh(resources);
  await whenRefetched(resources);
  setEntries(entries().filter((entry) => !sent.includes(entry)));
}

async function drain(box, name) {
  const lane = (box.lanes[name] ??= { failures: 0 });
  if (lane.busy) return;
  lane.busy = true;
  clearTimeout(lane.timer);
  const inLane = (state) =>
    entries().filter((entry) => entry.lane === name && entry.state === state);
  const next = () => maySend(box) && inLane('pending')[0];
  try {
    while (next()) {
      // Another tab may have sent it during the wait.
      await inTurnWithOtherTabs(`outbox:${name}`, () => next() && send(box, next()));
      lane.failures = 0;
    }
  } catch {
    if (open === box)
      lane.timer = setTimeout(() => drain(box, name), backoffDelay(lane.failures++));
  }
  lane.busy = false;

  if (open === box) await retire(inLane('sent'));
}
