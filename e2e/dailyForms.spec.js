import { boundPair } from '../testing/criticalValues.js';
import { biopsy, daysFromNow, tacrolimus } from '../testing/dailyCare.js';
import { addLabReport } from '../testing/posts.js';
import { bp } from '../testing/readings.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import {
  answerDialog,
  button,
  choose,
  expect,
  field,
  openTab,
  people,
  test,
  text,
} from './support/app.js';
import { addTest } from './support/labs.js';
import { readingCards } from './support/vitals.js';

const row = (page, name) => page.getByRole('button', { name });

async function openPatient(open, doctor, patient) {
  const page = await open(doctor);
  await openTab(page, 'Patients');
  await text(page, patient.displayName).click();
  return page;
}

test('a patient adds a medicine from Health, reads its label warnings and stops it', async ({
  open,
}) => {
  const page = await open(await people.patient());
  await button(page, 'Add a medicine').click();
  await field(page, 'Name').fill('Tacrolimus');
  await field(page, 'Dose').fill('2');
  await choose(page, 'mg');
  await choose(page, 'Once daily');
  await button(page, 'Save').click();
  await expect(text(page, 'Stopped and ended')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/\/health$/);
  await squeeze(page);
  await row(page, /Tacrolimus 2 mg/).click();

  await button(page, 'See label warnings').click();
  await expect(page.getByRole('dialog')).toContainText('label on DailyMed');
  await expectNothingClipped(page);
  await answerDialog(page, 'Close');

  await button(page, 'Stop this medicine').click();
  await answerDialog(page, 'Stop this medicine');
  await expect(text(page, /^Stopped \d/)).toBeVisible();
  await page.goBack();
  await expect(text(page, 'Add the medicines that you take')).toBeVisible();
  await row(page, /Doses and reminders/).click();
  await expect(row(page, /Tacrolimus 2 mg/)).toContainText('Stopped');
});

test('a doctor is asked before an order replaces the patient’s own entry', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/medications', tacrolimus());
  const desk = await openPatient(open, doctor, patient);
  await button(desk, 'Add an order').click();
  await field(desk, 'Name').fill('tacrolimus');
  await field(desk, 'Dose').fill('3');
  await choose(desk, 'mg');
  await choose(desk, 'Once daily');
  await expect(text(desk, 'Already on the list')).toBeVisible();
  await button(desk, 'Save').click();
  await expect(text(desk, 'Choose before you save.')).toBeVisible();
  await squeeze(desk);
  await expectNothingClipped(desk);
  await choose(desk, 'Replace the patient’s entry');
  await button(desk, 'Save').click();
  await expect(row(desk, /Tacrolimus 2 mg/)).toContainText('Stopped');

  const home = await open(patient);
  await expect(row(home, /tacrolimus 3 mg/)).toContainText('Ordered by doctor');
  await expect(row(home, /Tacrolimus 2 mg/)).toBeHidden();
});

test('a patient adds a history event, edits it and deletes it', async ({ open }) => {
  const patient = await people.patient();
  const stored = async () => (await patient.must.get('/history')).items;
  const page = await open(patient);
  await row(page, /Diagnoses and treatments/).click();
  await button(page, 'Add an event').click();
  await choose(page, 'Hospital stay');
  await field(page, 'Date').fill('2021-03-09');
  await field(page, 'Title').fill('Fluid on the lungs');
  await field(page, 'Notes (optional)').fill('Four nights on the ward');
  await expectAccessible(page);
  await squeeze(page);
  await expectNothingClipped(page);
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject([{ kind: 'hospitalization', date: '2021-03-09' }]);

  await row(page, /Fluid on the lungs/).click();
  await expect(field(page, 'Notes (optional)')).toHaveValue('Four nights on the ward');
  await choose(page, 'Surgery');
  await field(page, 'Title').fill('胸腔引流 Chest drain');
  await field(page, 'Notes (optional)').clear();
  await button(page, 'Save').click();
  await expect(row(page, /Chest drain/)).toContainText('9 Mar 2021 · Surgery');
  await expect(text(page, 'Four nights')).toBeHidden();
  await expect.poll(stored).toMatchObject([{ kind: 'surgery', notes: null }]);

  // An edit that was begun must not hold up the deletion with a second question.
  await row(page, /Chest drain/).click();
  await field(page, 'Title').fill('Never mind');
  await button(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(text(page, 'Keep your diagnoses')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('a clinic session that a doctor adds and changes shows on their page', async ({ open }) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  const desk = await open(doctor);
  await openTab(desk, 'Me');
  await row(desk, /My clinic schedule/).click();
  await button(desk, 'Add a session').click();
  await field(desk, 'Date').fill(daysFromNow(7));
  await choose(desk, 'Morning');
  await field(desk, 'Place').fill('Room 4');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await row(desk, /Room 4/).click();
  await choose(desk, 'Afternoon');
  await field(desk, 'Place').fill('Room 9');
  await squeeze(desk);
  await expectNothingClipped(desk);
  await button(desk, 'Save').click();
  await expect(row(desk, /Room 9/)).toContainText('Changed');

  const home = await open(patient);
  await openTab(home, 'Doctors');
  await field(home, 'Name, hospital or department').fill(doctor.displayName);
  await text(home, doctor.displayName).click();
  await expect(text(home, /, afternoon$/)).toBeVisible();
  await expect(text(home, 'Room 9')).toBeVisible();
  await expect(text(home, /^Was .*morning, Room 4$/)).toBeVisible();
  await squeeze(home);
  await expectNothingClipped(home);
});

test('a patient asks their doctor about a report that they have just saved', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const home = await open(patient);
  await row(home, /Blood and urine tests/).click();
  await button(home, 'Add report').click();
  await addTest(home, 'Potassium', '5.1');
  await button(home, 'Save report').click();
  await button(home, 'Ask a doctor about this report').click();
  await field(home, 'Your question').fill('Should I eat less fruit?');
  await button(home, 'Send to the doctor').click();
  await expect(text(home, 'Waiting for the doctor')).toBeVisible();

  const desk = await open(doctor);
  await openTab(desk, 'Inbox');
  await text(desk, 'Should I eat less fruit?').click();
  await expect(text(desk, '5.1 mmol/L')).toBeVisible();
});

test('a doctor reads a patient’s trends, labs and history, with no way to add to them', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/vitals', bp(128, 82));
  await addLabReport(patient, { hospital: 'Riverside Clinic' });
  await patient.must.post('/history', biopsy());
  const desk = await openPatient(open, doctor, patient);

  await button(desk, 'Trends').click();
  await expect(readingCards(desk)).toContainText('128/82');
  await expect(button(desk, 'Add blood pressure')).toBeHidden();
  await desk.goBack();

  await button(desk, 'Labs').click();
  await expect(text(desk, 'Riverside Clinic')).toBeVisible();
  await expect(button(desk, 'Add report')).toBeHidden();
  await text(desk, 'Riverside Clinic').click();
  await expect(desk).toHaveURL(/\/labs\/[\w-]+/);
  await expect(text(desk, '5.1 mmol/L')).toBeVisible();
  await expect(button(desk, 'Edit report')).toBeHidden();
  await desk.goBack();
  await desk.goBack();

  await button(desk, 'History').click();
  await expect(text(desk, 'Kidney biopsy')).toBeVisible();
  await expect(row(desk, /Kidney biopsy|Add an event/)).toHaveCount(0);
});

test('when a doctor deletes their account, the patient keeps the order and has no adviser', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  await doctor.must.post('/medications', tacrolimus({ patientId: patient.id }));
  const desk = await open(doctor);
  await openTab(desk, 'Me');
  await button(desk, 'Delete my account').click();
  await expect(text(desk, 'You stop getting your patients’ alerts')).toBeVisible();
  await button(desk, 'Delete my account').click();
  await answerDialog(desk, 'Delete for good');
  await expect(field(desk, 'Phone number or e-mail')).toBeVisible();
  expect((await doctor.get('/me')).status).toBe(401);

  const home = await open(patient);
  await expect(row(home, /Tacrolimus 2 mg/)).toContainText('Ordered by doctor');
  await openTab(home, 'Doctors');
  await expect(text(home, 'No doctor is told of your critical results')).toBeVisible();
});
