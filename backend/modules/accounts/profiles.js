import { validateDoctorProfile, validatePatientProfile } from '../../../domain/accounts.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { assertValid, conflict, forbidden } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { searchColumnsOf } from '../doctors/queries.js';
import { attachFiles } from '../files/attachments.js';
import { notify } from '../notifications/notify.js';
import { findDoctorProfile, findUser, moderatorIds } from './queries.js';

const updateUser = (trx, userId, values) =>
  trx.updateTable('users').set(values).where('id', '=', userId).execute();

async function lockAccount(trx, user) {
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

export async function saveDoctorProfile(app, trx, user, body) {
  const account = await lockAccount(trx, user);
  if (account.role !== 'doctor') throw forbidden('Only a doctor has this profile.');
  assertValid(validateDoctorProfile(body));
  const { displayName, hospital, department, licenseFileKey } = body;
  await attachFiles(trx, {
    type: 'licence',
    id: user.id,
    ownerId: user.id,
    keys: [licenseFileKey],
    field: 'licenseFileKey',
  });

  const before = await findDoctorProfile(trx, user.id);
  const staysVerified =
    before?.verifyState === 'verified' &&
    account.displayName === displayName &&
    before.hospital === hospital &&
    before.licenseFileKey === licenseFileKey;
  const profile = {
    ...searchColumnsOf(body),
    hospital,
    department,
    title: body.title ?? '',
    bio: body.bio ?? '',
    licenseFileKey,
    verifyState: staysVerified ? 'verified' : 'pending',
    verifyReason: null,
    submittedAt: staysVerified ? before.submittedAt : nowIso(),
  };
  await updateUser(trx, user.id, { displayName });
  await trx
    .insertInto('doctorProfiles')
    .values({ userId: user.id, ...profile })
    .onConflict((clash) => clash.column('userId').doUpdateSet(profile))
    .execute();
  publish(trx, [user.id], { type: 'changed', refresh: ['me', 'doctors'] });
  if (staysVerified || before?.verifyState === 'pending') return;

  await app.bindings.pauseAll(trx, user.id);
  await notify(trx, await moderatorIds(trx, app.settings), {
    kind: 'verification',
    title: 'A doctor is waiting to be verified',
    body: `${displayName}, ${hospital}`,
    link: '/verifications',
    about: user.id,
    refresh: ['moderation'],
  });
}
