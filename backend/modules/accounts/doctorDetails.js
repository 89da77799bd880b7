// A moderator approves a doctor's name, hospital and licence. When a verified doctor changes them,
// the new ones wait beside the approved ones, so that no patient is cut off meanwhile.
import { validateDoctorProfile, withNewDetails } from '../../../domain/accounts.js';
import { nowIso } from '../../database/queries.js';
import { assertValid, forbidden } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { searchColumnsOf } from '../doctors/queries.js';
import { attachFiles } from '../files/attachments.js';
import { notify } from '../notifications/notify.js';
import { lockAccount, updateUser } from './profiles.js';
import { findDoctorProfile, moderatorIds } from './queries.js';

export const NO_NEW_DETAILS = { newDisplayName: null, newHospital: null, newLicenseFileKey: null };

const checkedOf = ({ displayName, hospital, licenseFileKey }) => ({
  displayName,
  hospital,
  licenseFileKey,
});
const areSame = (a, b) => Object.entries(checkedOf(a)).every(([name, value]) => b[name] === value);

const COLUMNS = [
  ...['hospital', 'department', 'title', 'bio', 'licenseFileKey', ...Object.keys(NO_NEW_DETAILS)],
  ...['verifyState', 'verifyReason', 'submittedAt'],
];

export async function storeDoctorDetails(trx, doctor) {
  const { id, displayName, licenseFileKey, newLicenseFileKey } = doctor;
  const keys = [newLicenseFileKey, licenseFileKey].filter(Boolean);
  await attachFiles(trx, { type: 'licence', id, ownerId: id, keys, field: 'licenseFileKey' });
  await updateUser(trx, id, { displayName });
  const profile = {
    ...Object.fromEntries(COLUMNS.map((name) => [name, doctor[name]])),
    ...searchColumnsOf(doctor),
  };
  await trx
    .insertInto('doctorProfiles')
    .values({ userId: id, ...profile })
    .onConflict((clash) => clash.column('userId').doUpdateSet(profile))
    .execute();
}

function checkedColumns(before, sent) {
  if (before.verifyState !== 'verified') {
    return { ...checkedOf(sent), verifyState: 'pending', submittedAt: nowIso() };
  }
  if (areSame(sent, withNewDetails(before))) return {};
  if (areSame(sent, before)) return NO_NEW_DETAILS;
  return {
    newDisplayName: sent.displayName,
    newHospital: sent.hospital,
    newLicenseFileKey: sent.licenseFileKey,
    submittedAt: nowIso(),
  };
}

const isWaiting = (doctor) => doctor.verifyState === 'pending' || Boolean(doctor.newDisplayName);

export async function saveDoctorProfile(app, trx, user, body) {
  const { id, role, displayName } = await lockAccount(trx, user);
  if (role !== 'doctor') throw forbidden('Only a doctor has this profile.');
  assertValid(validateDoctorProfile(body));
  const before = { id, displayName, ...NO_NEW_DETAILS, ...(await findDoctorProfile(trx, id)) };
  const doctor = {
    ...before,
    department: body.department,
    title: body.title ?? '',
    bio: body.bio ?? '',
    verifyReason: null,
    ...checkedColumns(before, body),
  };
  await storeDoctorDetails(trx, doctor);

  const moderators = await moderatorIds(trx, app.settings);
  publish(trx, [id], { type: 'changed', refresh: ['me', 'doctors'] });
  if (isWaiting(before)) publish(trx, moderators, { type: 'changed', refresh: ['moderation'] });
  if (isWaiting(before) || !isWaiting(doctor)) return;
  await notify(trx, moderators, {
    kind: 'verification',
    title: doctor.newDisplayName
      ? 'A doctor’s new details are waiting'
      : 'A doctor is waiting to be verified',
    body: `${body.displayName}, ${body.hospital}`,
    link: '/verifications',
    about: id,
    refresh: ['moderation'],
  });
}
