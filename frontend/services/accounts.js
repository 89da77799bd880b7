import { getCalendars } from 'expo-localization';
import { api } from './api';
import { clearTraces, wipeUserData } from './deviceData';
import { outboxStorage } from './outboxStorage';
import { change, oneQuery, refresh } from './queries';
import { currentUser, endSession, rememberUser } from './session';

export const meQuery = () => ({ ...oneQuery('/me'), meta: { keep: false } });

async function updateMe(part, body) {
  await rememberUser(await api.put(`/me/${part}`, body));
  // Sex, age and stage change how results read.
  refresh();
}

export const chooseRole = (role) => updateMe('role', { role });
export const savePatientProfile = (profile) => updateMe('patient-profile', profile);
export const saveDoctorProfile = (profile) => updateMe('doctor-profile', profile);

export async function syncTimeZone() {
  const [{ timeZone }] = getCalendars();
  const profile = currentUser().patientProfile;
  if (timeZone && profile && profile.timeZone !== timeZone) {
    await change('put', '/me/time-zone', { timeZone }, ['medications']);
  }
}

// Unsent entries stay for this user's next sign-in, unless the account itself is gone.
export async function leaveDevice({ accountDeleted = false } = {}) {
  const { id } = currentUser();
  await endSession();
  await Promise.all([
    clearTraces(),
    wipeUserData(),
    accountDeleted && outboxStorage(id).removeAll(),
  ]);
}

export async function signOut() {
  // Signing out must work with no connection too; the session then ends by expiry.
  api.post('/auth/sign-out').catch(() => {});
  await leaveDevice();
}

export async function deleteAccount() {
  await api.delete('/me');
  await leaveDevice({ accountDeleted: true });
}
