import { randomUUID } from 'node:crypto';

export const questionFields = (overrides) => ({
  channel: 'community',
  title: 'How do you cope with thirst?',
  body: 'It is worst in the evening.',
  topic: 'Daily life',
  ...overrides,
});

export const ask = (patient, overrides) =>
  patient.must.post('/questions', questionFields(overrides));

export const answer = (person, question, body = 'Ice chips help me.') =>
  person.must.post(`/questions/${question.id}/answers`, { body });

export const report = (person, targetType, { id }, reason = 'Advert or spam') =>
  person.must.post('/reports', { targetType, targetId: id, reason });

export async function consult(patient, doctor, overrides) {
  await patient.must.put(`/doctors/${doctor.id}/follow`);
  const request = { doctorId: doctor.id, question: 'Is this result a worry?', ...overrides };
  return patient.must.post('/consultations', request);
}

/** Sends over a socket of its own, and gives the frame that answers: a message or an error. */
export async function say(person, consultation, body, rest) {
  const feed = await person.connect();
  const frame = { type: 'send', id: randomUUID(), consultationId: consultation.id, body, ...rest };
  feed.send(frame);
  return feed.next(({ id }) => id === frame.id).finally(feed.close);
}

export const addLabReport = (patient, overrides) =>
  patient.must.post('/labs', {
    date: '2025-03-04',
    items: [{ code: 'potassium', value: 5.1, unit: 'mmol/L' }],
    ...overrides,
  });
