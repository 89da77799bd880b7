import { HOUR_MS } from '../../domain/calendar.js';
import { waitBeforeNext } from '../../domain/hourlyLimit.js';
import { tooMany } from '../http/errors.js';
import { nowIso } from './queries.js';

/** Refuses the new row `id` when `perHour` others that match were made in the last hour. */
export async function assertUnderHourlyLimit(trx, table, { id, ...match }, perHour, noun = table) {
  const rows = await trx
    .selectFrom(table)
    .select('createdAt')
    .where((eb) => eb.and(match))
    .where('createdAt', '>', nowIso(-HOUR_MS))
    .where('id', '!=', id)
    .execute();
  const earlier = rows.map(({ createdAt }) => createdAt);
  const waitMs = waitBeforeNext(earlier, perHour, Date.now());
  if (waitMs > 0) throw tooMany(`You have sent ${perHour} ${noun} in an hour.`, waitMs);
}
