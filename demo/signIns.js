export const SIGN_INS = {
  patient: {
    identity: 'patient@example.org',
    about: 'Patient with CKD 4 and a supervising doctor',
  },
  dialysisPatient: { identity: 'dialysis@example.org', about: 'Patient on haemodialysis' },
  transplantPatient: { identity: 'transplant@example.org', about: 'Patient after a transplant' },
  applicant: { identity: 'applicant@example.org', about: 'Patient waiting for a doctor’s answer' },
  doctor: { identity: 'doctor@example.org', about: 'Doctor who supervises the first three' },
  otherDoctor: { identity: 'surgeon@example.org', about: 'Doctor whom they follow' },
  pendingDoctor: { identity: 'new-doctor@example.org', about: 'Doctor waiting to be verified' },
  moderator: { identity: 'moderator@example.org', about: 'Moderator' },
};
