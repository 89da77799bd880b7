// Each of these takes the profile as `lockPatient` gives it: without the lock, two writes could
// each miss the other's weight.
import { randomUUID } from 'node:crypto';
import { FAST_CLOCK_ALLOWANCE_MS, validateVital, VITALS } from '../../../domain/vitals.js';
import { insertOnce } from '../../database/insertOnce.js';
import { nowIso } from '../../database/queries.js';
import { assertValid, invalid, notFound } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { reconcileAlerts } from '../alerts/reconcile.js';
import { checkWeightsAfter, findingOf } from './findings.js';
import { findOwnReading, updateReading } from './queries.js';

const NO_NUMBERS = { systolic: null, diastolic: null, value: null };
const MEASURED = [...Object.keys(NO_NUMBERS), 'measuredAt'];

/** A time from a fast phone clock becomes the server's now, and sending it again moves nothing. */
function timeColumns(sent, now, stored) {
  if (stored && [stored.measuredAt, stored.fastClockTime].includes(sent)) return {};
  if (Date.parse(sent) <= now) return { measuredAt: sent, fastClockTime: null };
  return { measuredAt: now.toISOString(), fastClockTime: sent };
}

/** The columns that a patient decides. */
function columnsOf(reading, now, stored) {
  assertValid(validateVital(reading, now.getTime() + FAST_CLOCK_ALLOWANCE_MS));
  const columns = {
    ...NO_NUMBERS,
    ...timeColumns(reading.measuredAt, now, stored),
    note: reading.note || null,
  };
  for (const { name } of VITALS[reading.type].fields) columns[name] = reading[name];
  return columns;
}

/** The one way that a reading is saved. Gives `{created, row}`. */
async function save(trx, patient, before, after) {
  const finding = await findingOf(trx, patient, after);
  const row = { ...after, critical: Number(finding.critical) };
  if (before) await updateReading(trx, row.id, row);
  else {
    const inserted = await insertOnce(trx, 'vitals', row, 'patientId');
    if (!inserted.created) return inserted;
  }
  if (MEASURED.some((name) => row[name] !== before?.[name])) {
    const neighbours = await checkWeightsAfter(trx, patient, [before, row]);
    await reconcileAlerts(trx, patient, [{ ...finding, isNew: !before }, ...neighbours]);
  }
  publish(trx, [patient.id, patient.adviserDoctorId], { type: 'changed', refresh: ['vitals'] });
  return { created: !before, row };
}

export function createReading(trx, patient, body) {
  const now = new Date();
  return save(trx, patient, null, {
    id: body.id ?? randomUUID(),
    patientId: patient.id,
    type: body.type,
    unit: VITALS[body.type].unit,
    ...columnsOf(body, now),
    createdAt: now.toISOString(),
  });
}

function changeReading(trx, patient, before, changes) {
  if (!before || before.deletedAt)
    throw notFound('This reading has been deleted, or was never saved.');
  if (changes.type && changes.type !== before.type) {
    throw invalid({ type: 'A reading cannot change its type. Delete it and add a new one.' });
  }
  const columns = columnsOf({ ...before, ...changes }, new Date(), before);
  return save(trx, patient, before, { ...before, ...columns });
}

export const editReading = async (trx, patient, id, changes) =>
  changeReading(trx, patient, await findOwnReading(trx, patient.id, id), changes);

/** For a phone that cannot know whether its first version of a reading arrived. */
export async function putReading(trx, patient, id, reading) {
  const before = await findOwnReading(trx, patient.id, id);
  if (!before) return createReading(trx, patient, { ...reading, id });
  return changeReading(trx, patient, before, { note: null, ...reading });
}

/** The emptied row stays, so that a late repeat of its create cannot bring it back. */
export async function deleteReading(trx, patient, id) {
  const before = await findOwnReading(trx, patient.id, id);
  if (!before) throw notFound();
  if (before.deletedAt) return;
  await save(trx, patient, before, { ...before, ...NO_NUMBERS, note: null, deletedAt: nowIso() });
}
