import { bp, hoursAgo } from './readings.js';

export const daysAgo = (days) => hoursAgo(24 * days);

/** A body for POST /vitals that is critical unless `changes` say otherwise. */
export const highPressure = (changes) => ({ ...bp(190, 100), ...changes });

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
