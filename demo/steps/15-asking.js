// Model-written samples. No clinician has reviewed them.
import { answer, ask, consult, report, say } from '../../testing/posts.js';

const sample = (words) => `${words} (Model-written sample.)`;

async function addConsultations({ patient, transplantPatient, doctor }) {
  const [latest] = (await patient.must.get('/labs?limit=1')).items;
  const thread = await consult(patient, doctor, {
    labReportIds: [latest.id],
    question: sample('Here are my latest results. Do I need to come in before my next visit?'),
  });
  await say(
    doctor,
    thread,
    sample('Thank you. I would like to repeat the blood test this week. How do you feel?'),
  );
  await say(patient, thread, 'A little more tired than usual. I can come on Thursday.');
  await say(doctor, thread, 'Thursday is fine. Please bring all your medicines with you.');
  await consult(transplantPatient, doctor, {
    question: sample(
      'I fly to see my sister next month. Could you write a letter that lists my medicines?',
    ),
  });
}

async function addQuestions({ patient, dialysisPatient, transplantPatient, otherDoctor }) {
  const salt = await ask(patient, {
    channel: 'specialist',
    topic: 'Food and drink',
    title: 'Is a low-sodium salt better for me?',
    body: sample('I was told to cut down on salt. My daughter bought a salt substitute.'),
  });
  const advice = await answer(
    otherDoctor,
    salt,
    sample(
      'Many salt substitutes hold potassium, which weak kidneys cannot clear well. Ask your kidney team before you use one. Herbs, garlic and lemon add taste without salt.',
    ),
  );
  for (const voter of [dialysisPatient, transplantPatient]) {
    await voter.must.put(`/questions/${salt.id}/answers/${advice.id}/helpful`);
  }
  await ask(transplantPatient, {
    channel: 'specialist',
    topic: 'Transplant',
    title: 'Which vaccines can I have after a transplant?',
    body: sample('My surgery has invited me for the winter vaccines.'),
  });

  const hours = await ask(dialysisPatient, {
    topic: 'Dialysis',
    title: 'How do you pass the four hours?',
    body: sample('I started dialysis in the spring, and the sessions feel very long.'),
  });
  await answer(
    transplantPatient,
    hours,
    sample('Audiobooks got me through, since they need no hands. Take a warm blanket too.'),
  );
}

async function addReportedPost({ applicant, patient, dialysisPatient, transplantPatient }) {
  const advert = await ask(applicant, {
    title: 'Who wants to buy my kidney tea?',
    body: sample('Half price this week only. Write to me to order a box.'),
  });
  await report(patient, 'question', advert, 'Advert or spam');
  await report(dialysisPatient, 'question', advert, 'Unsafe or wrong advice');
  await report(
    transplantPatient,
    'question',
    advert,
    'Herbal teas can clash with transplant drugs.',
  );
}

export default async function addAsking(cast) {
  await addConsultations(cast);
  await addQuestions(cast);
  await addReportedPost(cast);
}
