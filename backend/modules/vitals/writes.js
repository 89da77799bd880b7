import { randomUUID } from 'node:crypto';
import {
  assessVital,
  FAST_CLOCK_ALLOWANCE_MS,
  validateVital,
  VITALS,
} from '../../../domain/vitals.js';
import { gathered } from '../../database/gathered.js';
import { insertEachOnce, insertOnce, ROWS_PER_INSERT } from '../../database/inserts.js';
import { assertValid, invalid, notFound } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { lockPatient } from '../accounts/queries.js';
import { reconcileAlerts } from '../alerts/reconcile.js';
import { check, checkWeightsAfter, deletionOf } from './findings.js';
import { findOwnReading, updateReading } from './queries.js';

const NO_NUMBERS = { systolic: null, diastolic: null, value: null };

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

const announce = (trx, { id, adviserDoctorId }) =>
  publish(trx, [id, adviserDoctorId], { type: 'changed', refresh: ['vitals'] });

// The lock keeps two writes from each missing the other's weight.
const writeInTurn = (app, user, work) =>
  app.write(async (trx) => work(trx, await lockPatient(trx, user.id)));

/** Readings that can raise no alert need no lock, so those that arrive together share an insert. */
function createOrdinarySaver(app) {
  const saveTogether = (entries) =>
    app.writeOne(async (trx) => {
      const rows = entries.map(({ row }) => row);
      const outcomes = await insertEachOnce(trx, 'vitals', rows, 'patientId');
      for (const { user } of entries.filter((_, index) => outcomes[index].created)) {
        announce(trx, { id: user.id, adviserDoctorId: user.adviserId });
      }
      return outcomes;
    });
  return gathered(saveTogether, ROWS_PER_INSERT);
}

const saveAndCheck = (app, row) =>
  app.write(async (trx) => {
    const [patient, outcome] = await Promise.all([
      lockPatient(trx, row.patientId),
      insertOnce(trx, 'vitals', row, 'patientId'),
    ]);
    if (!outcome.created) return outcome;
    const finding = { ...(await check(trx, patient, row)), isNew: true };
    await reconcileAlerts(app, trx, patient, [
      finding,
      ...(await checkWeightsAfter(trx, patient, [row])),
    ]);
    // Last, so that the alert is the first frame to leave.
    announce(trx, patient);
    return { created: true, row: { ...row, critical: finding.critical } };
  });

/** Gives `createReading(user, body)`. */
export function readingCreator(app) {
  const saveOrdinary = createOrdinarySaver(app);
  return (user, body) => {
    const now = new Date();
    const row = {
      id: body.id ?? randomUUID(),
      patientId: user.id,
      type: body.type,
      unit: VITALS[body.type].unit,
      ...columnsOf(body, now),
      critical: Number(assessVital(body).level === 'critical'),
      createdAt: now.toISOString(),
    };
    const mayAlert = row.critical || row.type === 'weight';
    return mayAlert ? saveAndCheck(app, row) : saveOrdinary({ user, row });
  };
}

export const editReading = (app, user, id, changes) =>
  writeInTurn(app, user, async (trx, patient) => {
    const before = await findOwnReading(trx, patient.id, id);
    if (!before || before.deletedAt)
      throw notFound('This reading has been deleted, or was never saved.');
    if (changes.type && changes.type !== before.type) {
      throw invalid({ type: 'A reading cannot change its type. Delete it and add a new one.' });
    }
    const columns = columnsOf({ ...before, ...changes }, new Date(), before);
    const row = { ...before, ...columns };
    await updateReading(trx, id, columns);
    announce(trx, patient);
    if (Object.keys(columns).every((name) => name === 'note' || row[name] === before[name]))
      return row;

    const finding = await check(trx, patient, row);
    await reconcileAlerts(app, trx, patient, [
      finding,
      ...(await checkWeightsAfter(trx, patient, [before, row])),
    ]);
    return { ...row, critical: finding.critical };
  });

/** The emptied row stays, so that a late repeat of its create cannot bring it back. */
export const deleteReading = (app, user, id) =>
  writeInTurn(app, user, async (trx, patient) => {
    const row = await findOwnReading(trx, patient.id, id);
    if (!row) throw notFound();
    if (row.deletedAt) return;
    await updateReading(trx, id, {
      ...NO_NUMBERS,
      note: null,
      critical: 0,
      deletedAt: new Date().toISOString(),
    });
    announce(trx, patient);
    await reconcileAlerts(app, trx, patient, [
      deletionOf(row),
      ...(await checkWeightsAfter(trx, patient, [row])),
    ]);
  });
