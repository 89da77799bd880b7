const open = new WeakMap();

/** Engines call this to give a write its locks and its list of events. */
export function beginWrite(trx, takeLock) {
  const effects = { events: [], held: new Set(), takeLock };
  open.set(trx, effects);
  return effects;
}

/** The write is saved by now, so a failing listener must not make it look lost. */
export function finishWrite(effects, { events, log }) {
  for (const [name, data] of effects.events) {
    try {
      events.emit(name, data);
    } catch (err) {
      log.error({ err });
    }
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

/** Raises an event on `database.events` in every server process, after the commit. */
export function emit(trx, name, data) {
  effectsOf(trx).events.push([name, data]);
}
