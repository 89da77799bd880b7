const POSTS = {
  icon: 'forum',
  title: 'Your public posts stay',
  detail: 'They show “deleted user” in place of your name.',
};
const SIGN_IN = {
  icon: 'logout',
  title: 'You are signed out everywhere',
  detail: 'You cannot sign in with the same phone number or e-mail for 30 days.',
};

const FOR_PATIENT = [
  {
    icon: 'delete-outline',
    title: 'Your health record is erased',
    detail:
      'Readings, lab reports, medications, history, consultations and files, and any entries not yet sent.',
  },
  {
    icon: 'alarm-off',
    title: 'Dose reminders and alerts stop',
    detail: 'Write down your medications first.',
  },
  { icon: 'link-off', title: 'Your doctor no longer sees your record' },
  POSTS,
];

const FOR_DOCTOR = [
  {
    icon: 'delete-outline',
    title: 'Your profile is erased',
    detail: 'So are your licence photo, drafts and clinic times.',
  },
  {
    icon: 'link-off',
    title: 'You stop getting your patients’ alerts',
    detail: 'They are told. They keep your orders and messages.',
  },
  POSTS,
];

export function consequencesFor({ patientProfile, doctorProfile }) {
  if (patientProfile) return [...FOR_PATIENT, SIGN_IN];
  return doctorProfile ? [...FOR_DOCTOR, SIGN_IN] : [SIGN_IN];
}
