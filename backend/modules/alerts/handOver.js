import { randomUUID } from 'node:crypto';
import { firstMessage } from '../../../domain/alertMessages.js';
import { awaitsAdviser } from '../../../domain/alerts.js';
import { tellAdviser } from './announce.js';
import { alertsOf, changeAlert, finishChanges } from './store.js';

/** Moves a patient's alerts to the adviser that their profile now names, who hears of open ones. */
export async function handOverAlerts(trx, patient) {
  const { adviserDoctorId } = patient;
  await trx
    .updateTable('alerts')
    .set({ adviserDoctorId, messageDueAt: null, messagedAt: null })
    .where('patientId', '=', patient.id)
    .execute();
  if (!adviserDoctorId) return;

  const open = await alertsOf(trx, patient.id).where('state', '=', 'open').execute();
  const [notificationId, now] = [randomUUID(), Date.now()];
  const waiting = [];
  for (const alert of open.filter(awaitsAdviser))
    waiting.push(await changeAlert(trx, alert, { notificationId, ...firstMessage(alert, now) }));
  if (waiting.length === 0) return;
  await tellAdviser(trx, patient, waiting);
  await finishChanges(trx, patient, waiting);
}
