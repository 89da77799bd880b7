import { publish } from '../../services/liveFeed.js';
import { notifyEach } from '../notifications/notify.js';
import { alert as alertSchema, presentAlert } from './schemas.js';

const refresh = ['alerts', 'patients'];

export const publishAlertChange = (trx, patientId, adviserId) =>
  publish(trx, [patientId, adviserId], { type: 'changed', refresh });

/** One notification each for the patient and the adviser, however many alerts were raised. */
export async function announceAlerts(trx, patient, rows) {
  const alerts = rows
    .toSorted((a, b) => b.priority - a.priority)
    .map((row) => presentAlert({ ...row, patientName: patient.displayName }));
  const summaries = alerts.map((alert) => alert.summary).join('; ');
  const result = alerts[0].pastResult ? 'past result' : 'result';
  const shared = {
    kind: 'alert',
    link: '/alerts',
    refresh,
    frame: { type: 'alert', alert: alertSchema.parse(alerts[0]) },
  };
  await notifyEach(trx, [
    {
      ...shared,
      userIds: [patient.adviserDoctorId],
      title: `A patient has a critical ${result}`,
      body: `${patient.displayName}: ${summaries}`,
      about: patient.id,
    },
    {
      ...shared,
      userIds: [patient.id],
      title: `Critical ${result}. Seek care promptly`,
      body: summaries,
    },
  ]);
}
