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
