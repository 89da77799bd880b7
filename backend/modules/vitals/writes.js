import { randomUUID } from 'node:crypto';
import {
  assessVital,
  FAST_CLOCK_ALLOWANCE_MS,
  validateVital,
  VITALS,
} from '../../../domain/vitals.js';
import { insertOnce } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid, invalid, notFound } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { reconcileAlerts } from '../alerts/reconcile.js';
import { check, checkWeightsAfter, deletionOf } from './findings.js';
import { findOwnReading, updateReading } from './queries.js';

const NO_NUMBERS = { systolic: null, diastolic: null, value: null };

/** The columns that a patient decides. A time from a fast phone clock becomes the server's now. */
function columnsOf(reading, now) {
  assertValid(validateVital(reading, now.getTime() + FAST_CLOCK_ALLOWANCE_MS));
  const columns = {
    ...NO_NUMBERS,
    measuredAt: Date.parse(reading.measuredAt) > now ? now.toISOString() : reading.measuredAt,
    note: reading.note || null,
  };
  for (const { name } of VITALS[reading.type].fields) columns[name] = reading[name];
  return columns;
}

const announce = (trx, patient) =>
  publish(trx, [patient.id, patient.adviserId], { type: 'changed', refresh: ['vitals'] });

// The lock keeps two writes from each missing the other's weight.
const writeInTurn = (app, patient, work) =>
  app.write(async (trx) => {
    await lock(trx, patient.id);
    return work(trx);
  });

export function createReading(app, patient, body) {
  const now = new Date();
  const columns = columnsOf(body, now);
  const row = {
    id: body.id ?? randomUUID(),
    patientId: patient.id,
    type: body.type,
    unit: VITALS[body.type].unit,
    ...columns,
    critical: Number(assessVital(body).level === 'critical'),
    createdAt: now.toISOString(),
  };

  const insert = (trx) => insertOnce(trx, 'vitals', row, 'patientId');
  if (!row.critical && row.type !== 'weight') {
    return app.writeOne(async (trx) => {
      const outcome = await insert(trx);
      if (outcome.created) announce(trx, patient);
      return outcome;
    });
  }

  return writeInTurn(app, patient, async (trx) => {
    const outcome = await insert(trx);
    if (!outcome.created) return outcome;
    const finding = { ...(await check(trx, row)), isNew: true };
    await reconcileAlerts(app, trx, patient.id, [
      finding,
      ...(await checkWeightsAfter(trx, [row])),
    ]);
    // Last, so that the alert is the first frame to leave.
    announce(trx, patient);
    return { created: true, row: { ...row, critical: finding.critical } };
  });
}

export const editReading = (app, patient, id, changes) =>
  writeInTurn(app, patient, async (trx) => {
    const before = await findOwnReading(trx, patient.id, id);
    if (!before || before.deletedAt)
      throw notFound('This reading has been deleted, or was never saved.');
    if (changes.type && changes.type !== before.type) {
      throw invalid({ type: 'A reading cannot change its type. Delete it and add a new one.' });
    }
    const columns = columnsOf({ ...before, ...changes }, new Date());
    const row = { ...before, ...columns };
    await updateReading(trx, id, columns);
    announce(trx, patient);
    if (Object.keys(columns).every((name) => name === 'note' || row[name] === before[name]))
      return row;

    const finding = await check(trx, row);
    await reconcileAlerts(app, trx, patient.id, [
      finding,
      ...(await checkWeightsAfter(trx, [before, row])),
    ]);
    return { ...row, critical: finding.critical };
  });

/** The emptied row stays, so that a late repeat of its create cannot bring it back. */
export const deleteReading = (app, patient, id) =>
  writeInTurn(app, patient, async (trx) => {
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
    await reconcileAlerts(app, trx, patient.id, [
      deletionOf(row),
      ...(await checkWeightsAfter(trx, [row])),
    ]);
  });
