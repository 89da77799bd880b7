import { readFileSync } from 'node:fs';
import { SIGN_INS } from '../signIns.js';

const licence = {
  bytes: readFileSync(new URL('../licence.png', import.meta.url)),
  name: 'licence.png',
};
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

const DOCTORS = {
  doctor: {
    displayName: 'Dr Amara Sample',
    hospital: 'Exampleton General Hospital',
    department: 'Nephrology',
    title: 'Consultant nephrologist',
    bio: 'I look after people at every stage of kidney disease, and run the dialysis unit. (A made-up doctor.)',
  },
  otherDoctor: {
    displayName: 'Dr Wei Specimen',
    hospital: 'Exampleton University Hospital',
    department: 'Kidney transplantation',
    title: 'Transplant surgeon',
    bio: 'I see people before and after a kidney transplant. (A made-up doctor.)',
  },
  pendingDoctor: {
    displayName: 'Dr Noor Mockley',
    hospital: 'Sampleford Infirmary',
    department: 'Renal medicine',
    title: 'Registrar',
    verified: false,
  },
};

const PATIENTS = {
  patient: { displayName: 'Margaret Example', birthYear: 1954, sex: 'female', stage: 'ckd4' },
  dialysisPatient: {
    displayName: 'Joseph Demoson',
    birthYear: 1949,
    sex: 'male',
    stage: 'dialysis',
    dialysisType: 'hemo',
  },
  transplantPatient: {
    displayName: 'Lin Testwood',
    birthYear: 1978,
    sex: 'female',
    stage: 'postTransplant',
    transplantDate: '2024-05-14',
  },
  applicant: { displayName: 'Omar Fictor', birthYear: 1966, sex: 'male', stage: 'ckd3' },
};

export default async function addPeople(cast) {
  const { people } = cast;
  cast.moderator = await people.moderator();
  for (const [name, profile] of Object.entries(DOCTORS)) {
    cast[name] = await people.doctor({ identity: SIGN_INS[name].identity, licence, ...profile });
  }
  for (const [name, profile] of Object.entries(PATIENTS)) {
    cast[name] = await people.patient({ identity: SIGN_INS[name].identity, timeZone, ...profile });
    await cast[name].must.put(`/doctors/${cast.otherDoctor.id}/follow`);
  }
  for (const patient of [cast.patient, cast.dialysisPatient, cast.transplantPatient]) {
    await people.bind(patient, cast.doctor);
  }
  await cast.applicant.must.post('/adviser-applications', {
    doctorId: cast.doctor.id,
    message: 'We met at your clinic last week. Could you keep an eye on my results?',
  });
}
