// What stands between this user and the app, or null.
export function setUpStep({ role, patientProfile, doctorProfile }) {
  if (!role) return { name: 'role', title: 'Welcome' };
  if (role === 'patient' && !patientProfile) return { name: 'patientProfile', title: 'About you' };
  if (role === 'doctor' && !doctorProfile)
    return { name: 'doctorProfile', title: 'Doctor verification' };
  if (role === 'doctor' && doctorProfile.verifyState !== 'verified')
    return { name: 'waiting', title: 'Doctor verification' };
  return null;
}
