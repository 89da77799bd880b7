import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { publish } from '../../services/liveFeed.js';
import { findPatient } from '../accounts/queries.js';
import { HISTORY_KIND } from '../alerts/announce.js';
import { handOverAlerts } from '../alerts/handOver.js';
import { notify } from '../notifications/notify.js';
import { findApplication, follow, openApplicationsOf } from './queries.js';

export const BINDING_READS = [
  'me',
  'doctors',
  'adviser-applications',
  'patients',
  'alerts',
  'medications',
  'content',
  'schedule',
];

const tellPatient = (trx, { patientId, doctorId }, title, body) =>
  notify(trx, [patientId], {
    kind: 'application',
    title,
    body,
    link: '/doctors',
    about: doctorId,
    refresh: BINDING_READS,
  });

export const tellDoctor = (trx, { patientId, doctorId }, title, body) =>
  notify(trx, [doctorId], {
    kind: 'application',
    title,
    body,
    link: '/patients',
    about: patientId,
    refresh: BINDING_READS,
  });

async function setAdviser(trx, patientId, adviserDoctorId) {
  await trx
    .updateTable('patientProfiles')
    .set({ adviserDoctorId })
    .where('userId', '=', patientId)
    .execute();
  await handOverAlerts(trx, await findPatient(trx, patientId));
}

async function setState(trx, { id, patientId, doctorId }, state) {
  const decision = { state, decidedAt: nowIso() };
  await trx.updateTable('adviserApplications').set(decision).where('id', '=', id).execute();
  publish(trx, [patientId, doctorId], { type: 'changed', refresh: BINDING_READS });
}

async function removeAccess(trx, { patientId, doctorId }) {
  await setAdviser(trx, patientId, null);
  await trx
    .deleteFrom('notifications')
    .where('aboutUserId', '=', patientId)
    .where('userId', '=', doctorId)
    .where('kind', 'in', ['alert', HISTORY_KIND, 'medication'])
    .execute();
  const refresh = ['notifications', ...BINDING_READS];
  publish(trx, [doctorId], { type: 'changed', forgetPatient: patientId, refresh });
}

/** Every change of who advises whom. `adviserDoctorId` only ever names a verified doctor. */
export function createBindings() {
  const endListeners = [];

  async function accept(trx, application) {
    const { patientId, doctorId, doctorName } = application;
    await setState(trx, application, 'accepted');
    await setAdviser(trx, patientId, doctorId);
    await follow(trx, patientId, doctorId);
    const body = `${doctorName} is now your supervising doctor.`;
    await tellPatient(trx, application, 'Your application was accepted', body);
  }

  async function decline(trx, application) {
    await setState(trx, application, 'declined');
    const body = `${application.doctorName} cannot be your supervising doctor. You can ask another.`;
    await tellPatient(trx, application, 'Your application was declined', body);
  }

  const withdraw = (trx, application) => setState(trx, application, 'withdrawn');

  async function end(trx, application, endedById) {
    await setState(trx, application, 'ended');
    await removeAccess(trx, application);
    for (const listener of endListeners) await listener(trx, application);
    if (endedById === application.patientId) {
      const body = `You no longer supervise ${application.patientName}.`;
      await tellDoctor(trx, application, 'A patient has left your care', body);
    } else {
      const body = `${application.doctorName} no longer sees your record or your alerts.`;
      await tellPatient(trx, application, 'You have no supervising doctor now', body);
    }
  }

  return {
    accept,
    decline,
    withdraw,
    end,
    onEnd: (listener) => endListeners.push(listener),

    /** Closes all that is open for a patient or doctor who leaves, and tells the other side. */
    async endAll(trx, userId) {
      await lock(trx, userId);
      for (const { id, patientId } of await openApplicationsOf(trx, userId)) {
        await lock(trx, patientId);
        const application = await findApplication(trx, id);
        if (application?.state === 'accepted') await end(trx, application, userId);
        if (application?.state === 'pending')
          await (patientId === userId ? withdraw : decline)(trx, application);
      }
    },
  };
}
