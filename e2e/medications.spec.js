import { boundPair } from '../testing/criticalValues.js';
import { dueNow, tacrolimus } from '../testing/dailyCare.js';
import { addLabReport } from '../testing/posts.js';
import { expectNothingClipped, squeeze } from './support/access.js';
import { answerDialog, button, choose, expect, field, people, test, text } from './support/app.js';
import { openLive } from './support/liveFeed.js';

const row = (page, name) => page.getByRole('button', { name });
const current = async (patient) => (await patient.must.get('/medications?active=true')).items;

test('an edit that another overtook says what changed, and can be started again', async ({
  open,
}) => {
  const patient = await people.patient();
  const { id, version } = await patient.must.post('/medications', tacrolimus());
  const { page, drop } = await openLive(open, patient, `/medications/edit?id=${id}`);
  await field(page, 'Dose').fill('3');
  await drop();
  await patient.must.patch(`/medications/${id}`, { version, dose: 1.5 });
  await button(page, 'Save').click();

  await expect(text(page, 'Dose: now 1.5 mg (was 2 mg)')).toBeVisible();
  await expect(field(page, 'Dose')).toHaveValue('3');
  await button(page, 'Start again from this').click();
  await expect(field(page, 'Dose')).toHaveValue('1.5');
  await expect(text(page, 'just been changed')).toBeHidden();
  await field(page, 'Dose').fill('1');
  await button(page, 'Save').click();
  await expect(row(page, /Tacrolimus 1 mg/)).toBeVisible();
});

test('a medicine that is stopped while its form is open says so', async ({ open }) => {
  const patient = await people.patient();
  const { id, version } = await patient.must.post('/medications', tacrolimus());
  const { page } = await openLive(open, patient, `/medications/edit?id=${id}`);
  await patient.must.post(`/medications/${id}/stop`, { version });
  await expect(text(page, 'This has just been stopped')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
});

test('a dose logged by mistake is undone, offline too', async ({ open }) => {
  const patient = await people.patient();
  await patient.must.post('/medications', dueNow());
  const logged = async () => (await patient.must.get('/doses')).items.map(({ state }) => state);
  const page = await open(patient);
  async function undo() {
    await row(page, /^Undo: Tacrolimus/).click();
    await answerDialog(page, 'Undo');
    await expect(text(page, '1 dose is due now.')).toBeVisible();
  }

  await row(page, /^Taken: Tacrolimus/).click();
  await expect.poll(logged).toEqual(['taken']);
  await undo();
  await expect.poll(logged).toEqual([]);

  await page.context().setOffline(true);
  await row(page, /^Taken: Tacrolimus/).click();
  await undo();
  await row(page, /^Skipped: Tacrolimus/).click();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(logged).toEqual(['skipped']);
  await expect(text(page, 'Skipped, logged at')).toBeVisible();
  await squeeze(page);
  await expectNothingClipped(page);
});

test('an order takes over the patient’s entry, with the dose already taken', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/medications', dueNow());
  const home = await open(patient);
  await row(home, /^Taken: Tacrolimus/).click();

  const desk = await open(doctor, `/patients/${patient.id}`);
  await row(desk, /Tacrolimus 2 mg/).click();
  await button(desk, 'Replace with an order').click();
  await expect(desk.getByRole('radio', { name: 'Replace the patient’s entry' })).toBeChecked();
  await field(desk, 'Dose').fill('3');
  await button(desk, 'Save').click();
  await expect(row(desk, /Tacrolimus 2 mg/)).toContainText('Stopped');

  await expect(row(home, /Tacrolimus 3 mg/)).toContainText('Ordered by doctor');
  await expect(text(home, 'Taken, logged at')).toBeVisible();
  await expect(row(home, /^Taken: /)).toBeHidden();
  expect(await current(patient)).toMatchObject([{ dose: 3, source: 'doctor' }]);
});

test('a patient must say that a second row of one drug is meant', async ({ open }) => {
  const patient = await people.patient();
  await patient.must.post('/medications', tacrolimus({ frequency: 'qd', times: ['08:00'] }));
  const page = await open(patient, '/medications/edit');
  await field(page, 'Name').fill('Tacrolimus');
  await field(page, 'Dose').fill('1');
  await choose(page, 'mg');
  await choose(page, 'Once daily');
  await field(page, 'Time').fill('20:00');
  await button(page, 'Save').click();
  await expect(text(page, 'If you mean this, tap the button above.')).toBeVisible();
  expect(await current(patient)).toHaveLength(1);

  await choose(page, 'Take this as well');
  await button(page, 'Save').click();
  await expect(row(page, /Tacrolimus \d mg/)).toContainText([/2 mg.*08:00/, /1 mg.*20:00/]);
});

test('a doctor sees whose record it is, on screens whose address names no patient', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  const order = await doctor.must.post('/medications', tacrolimus({ patientId: patient.id }));
  const desk = await open(doctor, `/labs/${(await addLabReport(patient)).id}`);
  await expect(text(desk, patient.displayName)).toBeVisible();
  await desk.goto(`/app/medications/${order.id}`);
  await expect(text(desk, patient.displayName)).toBeVisible();
  await button(desk, 'Edit').click();
  await expect(field(desk, 'Dose')).toBeVisible();
  await expect(text(desk, patient.displayName)).toBeVisible();
});
