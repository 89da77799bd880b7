import { validatePatientProfile } from '../../../domain/accounts.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid, conflict, forbidden } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { findUser } from './queries.js';

export const updateUser = (trx, userId, values) =>
  trx.updateTable('users').set(values).where('id', '=', userId).execute();

export async function lockAccount(trx, user) {
  await lock(trx, user.id);
  const account = await findUser(trx, user.id);
  if (user.role === 'moderator' || account.deletedAt) throw forbidden();
  return account;
}

export async function chooseRole(trx, user, role) {
  const account = await lockAccount(trx, user);
  if (account.role && account.role !== role) throw conflict('Your role cannot be changed.');
  await updateUser(trx, user.id, { role });
}

export async function savePatientProfile(trx, user, body) {
  const account = await lockAccount(trx, user);
  if (account.role !== 'patient') throw forbidden('Only a patient has this profile.');
  assertValid(validatePatientProfile(body, new Date()));
  const profile = {
    sortName: body.displayName.toLowerCase(),
    birthYear: body.birthYear,
    sex: body.sex,
    stage: body.stage,
    transplantDate: body.transplantDate || null,
    // A former dialysis must never silence a graft's creatinine alert.
    dialysisType: (body.stage !== 'postTransplant' && body.dialysisType) || null,
    timeZone: body.timeZone,
  };
  await updateUser(trx, user.id, { displayName: body.displayName });
  await trx
    .insertInto('patientProfiles')
    .values({ userId: user.id, disclaimerAcceptedAt: nowIso(), ...profile })
    .onConflict((clash) => clash.column('userId').doUpdateSet(profile))
    .execute();
  publish(trx, [user.id, user.adviserId], { type: 'changed', refresh: ['me', 'patients', 'labs'] });
}
