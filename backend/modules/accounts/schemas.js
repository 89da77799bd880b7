import { z } from 'zod';
import { id, optionalText, text } from '../../http/schemas.js';

// Only the shapes are here. The rules, and their sentences, are in domain/accounts.js.
const anyText = text(10_000).nullish();

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
const timeZone = text(64).refine(isTimeZone, 'This time zone is not known.');

export const identityBody = z.object({ identity: text(254) });
export const codeBody = identityBody.extend({
  code: text(40)
    .transform((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
    .refine((code) => /^\d{6}$/.test(code), 'Enter the 6 digits that we sent you.'),
});
export const roleBody = z.object({ role: z.enum(['patient', 'doctor']) });
export const timeZoneBody = z.object({ timeZone });

export const patientProfileBody = z.object({
  displayName: anyText,
  birthYear: z.number().nullish(),
  sex: anyText,
  stage: anyText,
  dialysisType: anyText,
  transplantDate: anyText,
  disclaimerAccepted: z.boolean().nullish(),
  timeZone: timeZone.optional(),
});

export const doctorProfileBody = z.object({
  displayName: anyText,
  hospital: anyText,
  department: anyText,
  title: anyText,
  bio: anyText,
  licenseFileKey: id.or(z.literal('')).nullish(),
});

export const doctorSummary = z.object({
  id: z.string(),
  displayName: z.string(),
  hospital: z.string(),
  department: z.string(),
  title: z.string(),
});

export const doctorProfile = z.object({
  hospital: z.string(),
  department: z.string(),
  title: z.string(),
  bio: z.string(),
  licenseFileKey: z.string(),
  verifyState: z.string(),
  verifyReason: optionalText,
  newDisplayName: optionalText,
  newHospital: optionalText,
  newLicenseFileKey: optionalText,
  unreachableSince: optionalText,
});

export const me = z.object({
  id: z.string(),
  role: optionalText,
  displayName: optionalText,
  email: optionalText,
  phone: optionalText,
  patientProfile: z
    .object({
      birthYear: z.number(),
      sex: z.string(),
      stage: z.string(),
      transplantDate: optionalText,
      dialysisType: optionalText,
      adviserDoctorId: optionalText,
      disclaimerAcceptedAt: z.string(),
      timeZone: z.string(),
    })
    .nullable(),
  doctorProfile: doctorProfile.nullable(),
  adviser: doctorSummary.nullable(),
});
