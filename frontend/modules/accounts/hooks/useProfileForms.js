import {
  validateDoctorProfile,
  validatePatientProfile,
  withNewDetails,
} from '../../../../domain/accounts.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { saveDoctorProfile, savePatientProfile } from '../../../services/accounts';
import { uploadAll } from '../../../services/files';
import { useUser } from '../../../services/session';

export const asksDialysisType = (stage) =>
  ['ckd5', 'dialysis', 'awaitingTransplant'].includes(stage);

// A hidden field's leftover value must not be saved: a stray dialysis type would silence alerts.
const patientProfileOf = (values) => ({
  ...values,
  birthYear: Number(values.birthYear.normalize('NFKC')),
  dialysisType: (asksDialysisType(values.stage) && values.dialysisType) || undefined,
  transplantDate: values.transplantDate || undefined,
});

export function usePatientProfileForm(onSaved) {
  const { displayName, patientProfile: saved } = useUser();
  const form = useSaveForm({
    defaultValues: {
      displayName: displayName ?? '',
      birthYear: String(saved?.birthYear ?? ''),
      sex: saved?.sex ?? '',
      stage: saved?.stage ?? '',
      dialysisType: saved?.dialysisType ?? '',
      transplantDate: saved?.transplantDate ?? '',
      disclaimerAccepted: Boolean(saved),
    },
    validate: (values) => validatePatientProfile(patientProfileOf(values), Date.now()),
    save: (values) => savePatientProfile(patientProfileOf(values)),
    onSaved,
  });
  useLeaveGuard(form.hasUnsaved);
  return { form, isNew: !saved };
}

export function useDoctorProfileForm(onSaved) {
  const { displayName, doctorProfile } = useUser();
  const saved = doctorProfile && withNewDetails({ displayName, ...doctorProfile });
  const form = useSaveForm({
    defaultValues: {
      displayName: saved?.displayName ?? '',
      hospital: saved?.hospital ?? '',
      department: saved?.department ?? '',
      title: saved?.title ?? '',
      bio: saved?.bio ?? '',
      licence: saved
        ? [{ key: saved.licenseFileKey, name: 'Licence photo', mimeType: 'image/jpeg' }]
        : [],
    },
    validate(values) {
      const { licenseFileKey, ...others } = validateDoctorProfile({
        ...values,
        licenseFileKey: values.licence[0],
      });
      return licenseFileKey ? { ...others, licence: licenseFileKey } : others;
    },
    async save({ licence, ...profile }) {
      const [licenseFileKey] = await uploadAll(licence);
      await saveDoctorProfile({ ...profile, licenseFileKey });
    },
    onSaved,
  });
  useLeaveGuard(form.hasUnsaved);
  return { form, verified: saved?.verifyState === 'verified' };
}
