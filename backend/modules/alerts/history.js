import { ageOf, HISTORY_DAYS, isWithdrawn } from '../../../domain/alerts.js';
import { DAY_MS } from '../../../domain/calendar.js';
import { nowIso } from '../../database/queries.js';
import { alertsOf } from './store.js';

const NEWEST_FIRST = {
  lab: (db, tag) =>
    db
      .selectFrom('labItems')
      .select(['id', 'date as measuredAt'])
      .where('testKey', '=', tag)
      .orderBy('sequence', 'desc'),
  vital: (db, tag) =>
    db
      .selectFrom('vitals')
      .select(['id', 'measuredAt'])
      .where('type', '=', tag)
      .where('deletedAt', 'is', null)
      .orderBy('measuredAt', 'desc'),
};

/**
 * The past results that have become history, or have stopped being so because the later result
 * was deleted. Looking at what is stored makes the outcome the same in any order of entry.
 */
export async function historyTurns(trx, patientId, moment) {
  // Two days' slack covers any time zone. What is older stays history whatever follows it.
  const settledBefore = nowIso(-(HISTORY_DAYS + 2) * DAY_MS);
  const unsettled = await alertsOf(trx, patientId)
    .where('raisedCurrent', '=', 0)
    .where((eb) => eb('history', '=', 0).or('measuredAt', '>', settledBefore))
    .execute();

  const lastTwo = new Map();
  const turns = [];
  for (const alert of unsettled) {
    const { sourceType, sourceId, tag, measuredAt } = alert;
    if (!lastTwo.has(tag)) {
      const own = NEWEST_FIRST[sourceType](trx, tag).where('patientId', '=', patientId);
      lastTwo.set(tag, await own.limit(2).execute());
    }
    const latestAt = lastTwo.get(tag).find(({ id }) => id !== sourceId)?.measuredAt;
    const { history } = ageOf({ measuredAt, latestAt }, moment);
    if (alert.history ? !history && !isWithdrawn(alert) : history) turns.push(alert);
  }
  return turns;
}
