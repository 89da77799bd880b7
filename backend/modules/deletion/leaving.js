import { nowIso } from '../../database/queries.js';
import { publish } from '../../services/liveFeed.js';
import { followerIds } from '../doctors/queries.js';
import { notify } from '../notifications/notify.js';

/** Doctors learn that a patient has gone, and keep nothing that names them. */
export async function patientLeaves(app, trx, { id }) {
  await trx.deleteFrom('notifications').where('aboutUserId', '=', id).execute();
  await app.bindings.endAll(trx, id);
  await trx
    .updateTable('notifications')
    .set({ body: 'They deleted their account.', aboutUserId: null })
    .where('aboutUserId', '=', id)
    .execute();

  const consulted = trx.selectFrom('consultations').select('doctorId').where('patientId', '=', id);
  const doctorIds = (await consulted.execute()).map(({ doctorId }) => doctorId);
  const refresh = ['consultations', 'notifications'];
  publish(trx, doctorIds, { type: 'changed', forgetPatient: id, refresh });
}

/** Nobody is left waiting for a reply, or planning a visit to a clinic that is no longer listed. */
export async function doctorLeaves(app, trx, { id, displayName }) {
  await app.bindings.endAll(trx, id);
  await trx
    .deleteFrom('notifications')
    .where((eb) => eb.and({ aboutUserId: id, kind: 'verification' }))
    .execute();
  const waiting = await trx
    .updateTable('consultations')
    .set({ state: 'closed', updatedAt: nowIso() })
    .where('doctorId', '=', id)
    .where('state', '!=', 'closed')
    .returning('patientId')
    .execute();
  await notify(trx, [...(await followerIds(trx, id)), ...waiting.map((row) => row.patientId)], {
    kind: 'account',
    title: 'A doctor has left the app',
    body: `${displayName} can no longer reply here, and their clinic times are no longer listed.`,
    link: '/doctors',
    about: id,
    refresh: ['doctors', 'consultations', 'schedule'],
  });
}
