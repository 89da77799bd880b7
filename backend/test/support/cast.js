export const MEMBERS = ['patient', 'otherPatient', 'adviser', 'otherDoctor', 'moderator'];
export const SIGNED_IN = [...MEMBERS, 'pendingDoctor', 'newcomer'];
export const EVERYONE = [...SIGNED_IN, 'anonymous'];
export const PATIENTS = ['patient', 'otherPatient'];
export const DOCTORS = ['adviser', 'otherDoctor'];

/** One person for each column of the access table. `patient` is bound to `adviser`. */
export async function makeCast({ people, app }) {
  const [patient, otherPatient, adviser, otherDoctor, pendingDoctor, moderator, newcomer] =
    await Promise.all([
      people.patient(),
      people.patient(),
      people.doctor(),
      people.doctor(),
      people.doctor({ verified: false }),
      people.moderator(),
      people.signIn(),
    ]);
  const binding = await people.bind(patient, adviser);
  const persons = { patient, otherPatient, adviser, otherDoctor, pendingDoctor, moderator };
  return { ...persons, newcomer, anonymous: people.anonymous, binding, people, app };
}
