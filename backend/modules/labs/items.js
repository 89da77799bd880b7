// Writes a report's items, and keeps every verdict and alert that depends on them true.
import { randomUUID } from 'node:crypto';
import { onDialysis } from '../../../domain/accounts.js';
import { assessLabItem, formatLabValue, standardValueOf } from '../../../domain/labAssessment.js';
import { testKeyOf } from '../../../domain/labTrend.js';
import { findPatient } from '../accounts/queries.js';
import { reconcileAlerts } from '../alerts/reconcile.js';

const isCreatinine = (row) => row.code === 'creatinine';
const bySequence = (a, b) => (a.sequence < b.sequence ? -1 : 1);
const isSameResult = (a, b) =>
  ['testKey', 'value', 'sign', 'unit'].every((key) => a[key] === b[key]);

const MATCHES = [(a, b) => a.id === b.id, isSameResult, (a, b) => a.testKey === b.testKey];

/** The stored row that each item is an edit of. An alert follows its item's id through edits. */
function matchStored(items, stored) {
  const matched = new Map();
  const free = new Set(stored);
  for (const matches of MATCHES) {
    for (const item of items.filter((each) => !matched.has(each))) {
      const row = [...free].find((candidate) => matches(item, candidate));
      if (free.delete(row)) matched.set(item, row);
    }
  }
  return matched;
}

function toRows(report, typedItems, stored, profile) {
  const items = typedItems.map((item) => ({ ...item, testKey: testKeyOf(item) }));
  const matched = matchStored(items, stored);
  return items.map((item, position) => {
    const before = matched.get(item);
    const isUnchanged = before?.date === report.date && isSameResult(before, item);
    const { stage, dialysisType } = isUnchanged ? before : profile;
    const place = String(position).padStart(3, '0');
    return {
      ...item,
      id: before?.id ?? randomUUID(),
      reportId: report.id,
      patientId: report.patientId,
      date: report.date,
      sequence: [report.date, report.createdAt, report.id, place].join(' '),
      standardValue: standardValueOf(item),
      stage,
      dialysisType,
    };
  });
}

function otherCreatinine(trx, report) {
  return trx
    .selectFrom('labItems')
    .selectAll()
    .where('patientId', '=', report.patientId)
    .where('testKey', '=', 'creatinine')
    .where('reportId', '!=', report.id)
    .execute();
}

/** Assesses the new rows, and each creatinine after them, since its baseline may have moved. */
async function assess(trx, report, rows, stored, { transplantDate }) {
  const [firstTouched] = [...rows, ...stored].filter(isCreatinine).sort(bySequence);
  const others = firstTouched ? await otherCreatinine(trx, report) : [];
  const earlierCreatinine = [];
  const assessed = [];
  for (const row of [...rows, ...others].sort(bySequence)) {
    if (row.reportId === report.id || row.sequence > firstTouched.sequence) {
      const context = { date: row.date, profile: { ...row, transplantDate }, earlierCreatinine };
      assessed.push({ row, ...assessLabItem(row, context) });
    }
    if (isCreatinine(row)) earlierCreatinine.push({ ...row, onDialysis: onDialysis(row) });
  }
  return assessed;
}

const toFinding = ({ row, level, summary, emergency }, isNew) => ({
  sourceType: 'lab',
  sourceId: row.id,
  tag: row.code,
  critical: level === 'critical',
  valueText: formatLabValue(row),
  summary,
  measuredAt: row.date,
  emergency,
  isNew,
});

/** Replaces the `stored` rows with `items`. The caller holds the patient's lock. */
export async function replaceItems(trx, report, items, stored) {
  const patient = await findPatient(trx, report.patientId);
  const rows = toRows(report, items, stored, patient);
  const assessed = await assess(trx, report, rows, stored, patient);
  const own = assessed.filter(({ row }) => row.reportId === report.id);
  const moved = assessed.filter(({ row, note }) => row.reportId !== report.id && row.note !== note);

  if (stored.length > 0)
    await trx.deleteFrom('labItems').where('reportId', '=', report.id).execute();
  if (own.length > 0) {
    const values = own.map(({ row, level, note }) => ({ ...row, level, note }));
    await trx.insertInto('labItems').values(values).execute();
  }
  for (const { row, level, note } of moved) {
    await trx.updateTable('labItems').set({ level, note }).where('id', '=', row.id).execute();
  }

  const isAmong = (list, { id }) => list.some((row) => row.id === id);
  await reconcileAlerts(trx, patient, [
    ...own.map((each) => toFinding(each, !isAmong(stored, each.row))),
    ...moved.map((each) => toFinding(each, false)),
    ...stored
      .filter((row) => !isAmong(rows, row))
      .map(({ id }) => ({ sourceType: 'lab', sourceId: id, deleted: true })),
  ]);
}
