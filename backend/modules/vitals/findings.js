import { assessVital, formatVital } from '../../../domain/vitals.js';
import { updateReading, weightAfter, weightBefore } from './queries.js';

const sourceOf = (row) => ({ sourceType: 'vital', sourceId: row.id });

export const deletionOf = (row) => ({ ...sourceOf(row), deleted: true });

async function assess(trx, patient, row) {
  if (row.type !== 'weight') return assessVital(row);
  return assessVital(row, await weightBefore(trx, row), patient);
}

/** Checks a stored reading, brings its `critical` up to date, and describes it for the alerts. */
export async function check(trx, patient, row) {
  const { level, summary, change, onHaemodialysis } = await assess(trx, patient, row);
  const critical = level === 'critical';
  if (critical !== Boolean(row.critical))
    await updateReading(trx, row.id, { critical: Number(critical) });
  return {
    ...sourceOf(row),
    tag: row.type,
    critical,
    valueText: formatVital(row),
    summary,
    change,
    measuredAt: row.measuredAt,
    routineHaemodialysis: onHaemodialysis,
  };
}

/** A weight that arrives at or leaves a place changes what the next one is compared with. */
export async function checkWeightsAfter(trx, patient, places) {
  const findings = new Map();
  for (const place of places.filter(({ type }) => type === 'weight')) {
    const next = await weightAfter(trx, place);
    if (next && next.id !== place.id) findings.set(next.id, await check(trx, patient, next));
  }
  return [...findings.values()];
}
