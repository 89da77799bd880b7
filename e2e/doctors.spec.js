import { boundPair } from '../testing/criticalValues.js';
import { answerDialog, button, choose, expect, field, people, test, text } from './support/app.js';

const SEARCH = 'Name, hospital or department';

test('a patient finds a doctor, applies with a message and is accepted', async ({ open }) => {
  const [patient, doctor] = [
    await people.patient(),
    await people.doctor({ bio: 'I run the unit.' }),
  ];
  const [home, desk] = [await open(patient, '/doctors'), await open(doctor, '/patients')];
  await field(home, SEARCH).fill(doctor.displayName);
  await text(home, doctor.displayName).click();
  await expect(text(home, 'I run the unit.')).toBeVisible();
  await button(home, 'Apply for supervision').click();
  await field(home, 'Message (optional)').fill('We met on <b>Monday</b>');
  await button(home, 'Send application').click();
  await expect(text(home, 'Your application is waiting for an answer.')).toBeVisible();

  await expect(text(desk, 'We met on <b>Monday</b>')).toBeVisible();
  await button(desk, 'Accept').click();
  await expect(text(desk, 'CKD stage 3 · Female, born 1960')).toBeVisible();
  await expect(text(home, 'Your supervising doctor')).toBeVisible();
  await expect(button(home, 'Request a consultation')).toBeVisible();
});

test('an application that could not be sent keeps its message', async ({ open }) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const page = await open(patient, `/doctors/${doctor.id}`);
  await button(page, 'Apply for supervision').click();
  await field(page, 'Message (optional)').fill('Please');
  await page.route('**/adviser-applications', (route) => route.abort(), { times: 1 });
  await button(page, 'Send application').click();
  await button(page, 'Try again').click();
  await expect(button(page, 'Withdraw application')).toBeVisible();
  expect((await doctor.must.get('/adviser-applications')).items).toMatchObject([
    { message: 'Please' },
  ]);
});

test('a patient withdraws one application and learns that another was declined', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const apply = () => patient.must.post('/adviser-applications', { doctorId: doctor.id });
  await apply();
  const [home, desk] = [await open(patient, '/doctors'), await open(doctor, '/patients')];
  await expect(button(desk, 'Decline')).toBeVisible();
  await button(home, 'Withdraw application').click();
  await answerDialog(home, 'Withdraw');
  await expect(button(desk, 'Decline')).toBeHidden();

  await apply();
  await button(desk, 'Decline').click();
  await answerDialog(desk, 'Decline');
  await expect(text(home, `${doctor.displayName} declined your application.`)).toBeVisible();
});

test('following a doctor offers a consultation and lists them as followed', async ({ open }) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const page = await open(patient, '/doctors');
  await choose(page, 'Doctors I follow');
  await expect(text(page, 'You follow no doctor yet.')).toBeVisible();

  const other = await open(patient, `/doctors/${doctor.id}`);
  await button(other, 'Follow').click();
  await expect(button(other, 'Request a consultation')).toBeVisible();
  await expect(text(page, doctor.displayName)).toBeVisible();
});

test('a doctor ends the binding from the patient’s page', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const [home, desk] = [
    await open(patient, '/doctors'),
    await open(doctor, `/patients/${patient.id}`),
  ];
  await button(desk, 'End supervision').click();
  await answerDialog(desk, 'End supervision');
  await expect(text(desk, 'No patients yet.')).toBeVisible();
  await expect(text(home, 'No doctor is told of your critical results')).toBeVisible();
});
