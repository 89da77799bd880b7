import { HOUR_MS } from '../../../domain/calendar.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { signedOut } from '../../http/errors.js';
import { done } from '../../http/schemas.js';
import { endSessions } from '../accounts/sessions.js';
import { refuseIdentity } from '../accounts/signIn.js';
import { eraseRecordsOf, fileKeysInThreadsOf } from './erase.js';
import { doctorLeaves, patientLeaves } from './leaving.js';

const RECHECK_FOR_MS = 48 * HOUR_MS;

async function deleteAccount(app, trx, userId) {
  await lock(trx, userId);
  const account = await trx
    .updateTable('users')
    .set({ deletedAt: nowIso() })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!account) throw signedOut();
  await refuseIdentity(app, trx, account.email ?? account.phone);
  await endSessions(trx, userId);
  await (account.role === 'doctor' ? doctorLeaves : patientLeaves)(app, trx, account);
  const threadFileKeys = await fileKeysInThreadsOf(trx, userId);
  await eraseRecordsOf(trx, userId);
  return threadFileKeys;
}

export default async function deletion(app) {
  // A moderator is named in the settings, and is removed there.
  const config = { roles: ['patient', 'doctor', 'newcomer'] };

  app.delete('/me', { config, schema: { response: { 200: done } } }, async ({ user }) => {
    const keys = await app.write((trx) => deleteAccount(app, trx, user.id));
    await app.media.removeUnused({ ownerId: user.id });
    if (keys.length > 0) await app.media.removeUnused({ keys });
    return {};
  });

  // A save or upload that was under way can commit just after the deletion.
  app.jobs.every('finish deletions', HOUR_MS, async () => {
    const recent = app.db
      .selectFrom('users')
      .select('id')
      .where('deletedAt', '>', nowIso(-RECHECK_FOR_MS));
    for (const { id } of await recent.execute()) {
      await app.write((trx) => eraseRecordsOf(trx, id));
      await app.media.removeUnused({ ownerId: id });
    }
  });
}
