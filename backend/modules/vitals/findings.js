import { assessVital, formatVital } from '../../../domain/vitals.js';
import { updateReading, weightAfter, weightBefore } from './queries.js';

/** Checks a reading, and describes it for the alerts. */
export async function findingOf(trx, patient, row) {
  const source = { sourceType: 'vital', sourceId: row.id };
  if (row.deletedAt) return { ...source, critical: false, deleted: true };
  const previous = row.type === 'weight' && (await weightBefore(trx, row));
  const { level, summary, change, onHaemodialysis } = assessVital(row, previous, patient);
  return {
    ...source,
    tag: row.type,
    critical: level === 'critical',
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
  for (const place of places.filter((each) => each?.type === 'weight')) {
    const next = await weightAfter(trx, place);
    if (!next || findings.has(next.id)) continue;
    const finding = await findingOf(trx, patient, next);
    if (finding.critical !== Boolean(next.critical))
      await updateReading(trx, next.id, { critical: Number(finding.critical) });
    findings.set(next.id, finding);
  }
  return [...findings.values()];
}
