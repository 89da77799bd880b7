import { DAY_MS, isDate } from './calendar.js';
import { isOneOf, textProblem, withoutBlanks } from './fields.js';

export const STAGES = [
  { value: 'ckd1', label: 'CKD stage 1' },
  { value: 'ckd2', label: 'CKD stage 2' },
  { value: 'ckd3', label: 'CKD stage 3' },
  { value: 'ckd4', label: 'CKD stage 4' },
  { value: 'ckd5', label: 'CKD stage 5' },
  { value: 'dialysis', label: 'On dialysis' },
  { value: 'awaitingTransplant', label: 'Waiting for a transplant' },
  { value: 'postTransplant', label: 'After a transplant' },
];

export const SEXES = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
];

export const DIALYSIS_TYPES = [
  { value: 'none', label: 'No dialysis' },
  { value: 'hemo', label: 'Haemodialysis' },
  { value: 'peritoneal', label: 'Peritoneal dialysis' },
];

const PROFILE_LIMITS = {
  displayName: 80,
  hospital: 120,
  department: 80,
  title: 80,
  bio: 2000,
};
export const APPLICATION_MESSAGE_LIMIT = 1000;

const REJECTION_REASON_LIMIT = 500;
const OLDEST_AGE = 120;

export function onDialysis(profile) {
  return profile?.stage === 'dialysis' || ['hemo', 'peritoneal'].includes(profile?.dialysisType);
}

function birthYearProblem(birthYear, now) {
  const thisYear = new Date(now).getFullYear();
  const year = Number(birthYear);
  if (Number.isInteger(year) && year >= thisYear - OLDEST_AGE && year <= thisYear) return undefined;
  return 'Enter the year you were born, such as 1956.';
}

function transplantDateProblem({ transplantDate, birthYear }, now) {
  if (!transplantDate) return undefined;
  if (!isDate(transplantDate)) return 'Enter a real date.';
  const midnight = new Date(transplantDate);
  // A day of slack, because it is already tomorrow in some time zones.
  if (+midnight > +new Date(now) + DAY_MS) return 'The transplant date cannot be in the future.';
  if (midnight.getUTCFullYear() < Number(birthYear)) return 'This is before you were born.';
  return undefined;
}

export function validatePatientProfile(profile, now) {
  const { displayName, birthYear, sex, stage, dialysisType, disclaimerAccepted } = profile;
  return withoutBlanks({
    displayName: textProblem(displayName, PROFILE_LIMITS.displayName, 'Enter your name.'),
    birthYear: birthYearProblem(birthYear, now),
    sex: !isOneOf(SEXES, sex) && 'Choose one.',
    stage: !isOneOf(STAGES, stage) && 'Choose your stage.',
    dialysisType: dialysisType && !isOneOf(DIALYSIS_TYPES, dialysisType) && 'Choose one.',
    transplantDate: transplantDateProblem(profile, now),
    disclaimerAccepted: disclaimerAccepted !== true && 'Please accept this to go on.',
  });
}

export function validateDoctorProfile(profile) {
  const check = (field, whenMissing) =>
    textProblem(profile[field], PROFILE_LIMITS[field], whenMissing);
  return withoutBlanks({
    displayName: check('displayName', 'Enter your name.'),
    hospital: check('hospital', 'Enter your hospital.'),
    department: check('department', 'Enter your department.'),
    title: check('title'),
    bio: check('bio'),
    licenseFileKey: !profile.licenseFileKey && 'Add a photo of your licence.',
  });
}

/** A doctor as they will be once a moderator has approved any details that are waiting. */
export const withNewDetails = (doctor) => ({
  ...doctor,
  displayName: doctor.newDisplayName ?? doctor.displayName,
  hospital: doctor.newHospital ?? doctor.hospital,
  licenseFileKey: doctor.newLicenseFileKey ?? doctor.licenseFileKey,
});

export const validateRejection = ({ reason }) =>
  withoutBlanks({ reason: textProblem(reason, REJECTION_REASON_LIMIT) });
