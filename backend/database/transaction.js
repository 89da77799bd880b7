const open = new WeakMap();

/** Engines call this to give a write its list of things to do once it has committed. */
export function beginWrite(trx, { takeLock, dispatch }) {
  const effects = { events: [], callbacks: [], held: new Set(), takeLock, dispatch };
  open.set(trx, effects);
  return effects;
}

/** The write is saved by now, so a failing listener must not make it look lost. */
export function finishWrite(effects, { events, log }) {
  const steps = effects.events.map(
    ([name, data]) =>
      () =>
        events.emit(name, data),
  );
  for (const step of [...steps, ...effects.callbacks]) {
    (async () => step())().catch((err) => log.error({ err }));
  }
}

function effectsOf(trx) {
  if (!open.has(trx)) throw new Error('This needs the handle that write() passes in.');
  return open.get(trx);
}

/** Makes other writes that lock `key` wait for this one. Lock a doctor before a patient. */
export async function lock(trx, key) {
  const { held, takeLock } = effectsOf(trx);
  if (!held.has(key)) await takeLock(key);
  held.add(key);
}

/**
 * Runs a compiled statement whose outcome nobody reads. Later statements see its effect, and its
 * failure fails the write, but on PostgreSQL this resolves without waiting for the reply.
 */
export const dispatch = (trx, query) => effectsOf(trx).dispatch(query);

/** Raises an event on `database.events` in every server process, after the commit. */
export function emit(trx, name, data) {
  effectsOf(trx).events.push([name, data]);
}

/** Runs in this process, after the commit. The reply does not wait for it. */
export function afterCommit(trx, callback) {
  effectsOf(trx).callbacks.push(callback);
}
