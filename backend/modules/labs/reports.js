// Reads reports in their reply shape. The caller decides who may see them.
import { onDialysis } from '../../../domain/accounts.js';
import { calculateEgfr } from '../../../domain/egfr.js';
import { placeInRange, typedRange } from '../../../domain/labRanges.js';
import { findPatient } from '../accounts/queries.js';
import { attachmentsOf } from '../files/attachments.js';

export const FILE_USE = 'labReport';

export const findReport = (db, id) =>
  db.selectFrom('labReports').selectAll().where('id', '=', id).executeTakeFirst();

export const itemsOfReports = (db, reportIds) =>
  db
    .selectFrom('labItems')
    .selectAll()
    .where('reportId', 'in', reportIds)
    .orderBy('sequence')
    .execute();

export const egfrOf = (creatinine, profile) =>
  onDialysis(creatinine) ? null : calculateEgfr(creatinine, profile);

export function describeItem(row, profile) {
  const range = typedRange(row, profile.sex);
  return {
    ...row,
    critical: row.level === 'critical',
    onDialysis: onDialysis(row),
    range,
    place: placeInRange(row, range),
    egfr: row.code === 'creatinine' ? egfrOf(row, profile) : null,
  };
}

export async function describeReports(db, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const profiles = new Map();
  for (const patientId of new Set(rows.map((row) => row.patientId))) {
    profiles.set(patientId, await findPatient(db, patientId));
  }
  const items = new Map(ids.map((id) => [id, []]));
  for (const item of await itemsOfReports(db, ids)) {
    items.get(item.reportId).push(describeItem(item, profiles.get(item.patientId)));
  }
  const files = await attachmentsOf(db, FILE_USE, ids);
  return rows.map((row) => ({
    ...row,
    items: items.get(row.id),
    attachments: files.get(row.id),
    attachmentKeys: files.get(row.id).map((file) => file.key),
  }));
}

/** Newest first, without those that have been deleted. Reply with `labReport` from schemas.js. */
export async function loadLabReports(db, ids) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('labReports')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  return describeReports(db, rows);
}
