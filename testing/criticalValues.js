const DAY_MS = 86_400_000;

export const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();

/** A body for POST /vitals that is critical unless `changes` say otherwise. */
export const highPressure = (changes) => ({
  type: 'bp',
  systolic: 190,
  diastolic: 100,
  measuredAt: daysAgo(0),
  ...changes,
});

export const potassiumReport = (value, changes) => ({
  date: daysAgo(0).slice(0, 10),
  items: [{ code: 'potassium', value, unit: 'mmol/L' }],
  ...changes,
});

export async function boundPair(people, patientProfile, doctorProfile) {
  const patient = await people.patient(patientProfile);
  const doctor = await people.doctor(doctorProfile);
  return { patient, doctor, binding: await people.bind(patient, doctor) };
}
