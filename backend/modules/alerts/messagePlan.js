// A raised alert is only marked `toEscalate`, so that planning its mail or SMS never delays it.
import { REMINDER_DELAY_MS } from '../../../domain/alerts.js';
import { addRows } from '../../database/inserts.js';
import { lock } from '../../database/transaction.js';

// Longer than a link that died without closing, or a crashed server's, still counts as connected.
const RECHECK_MS = 55_000;

const DELAY_MS = { away: 0, awayAfterAll: RECHECK_MS, reminder: REMINDER_DELAY_MS };

async function planForPatient({ live }, trx, patientId) {
  await lock(trx, patientId);
  const isMarked = (eb) => eb('patientId', '=', patientId).and('toEscalate', 'is not', null);
  const batches = await trx
    .selectFrom('alerts')
    .select(['batchId', 'adviserDoctorId as doctorId', 'raisedAt'])
    .distinct()
    .where(isMarked)
    .where('state', '=', 'open')
    .where('adviserDoctorId', 'is not', null)
    .execute();
  await trx.updateTable('alerts').set({ toEscalate: null }).where(isMarked).execute();

  for (const { raisedAt, ...batch } of batches) {
    const first = (await live.isConnected(batch.doctorId, trx)) ? 'awayAfterAll' : 'away';
    const messages = [first, 'reminder'].map((kind) => {
      const dueAt = new Date(Date.parse(raisedAt) + DELAY_MS[kind]).toISOString();
      return { ...batch, patientId, kind, dueAt, failures: 0 };
    });
    await addRows(trx, 'alertMessages', messages);
  }
}

/** Turns the marks into messages: one pair for the alerts that were raised together. */
export async function planMessages(app) {
  const marked = await app.db
    .selectFrom('alerts')
    .select('patientId')
    .distinct()
    .where('toEscalate', 'is not', null)
    .execute();
  for (const { patientId } of marked) await app.write((trx) => planForPatient(app, trx, patientId));
}
