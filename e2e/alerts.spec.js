import { boundPair, daysAgo, highPressure, potassiumReport } from '../testing/criticalValues.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import {
  answerDialog,
  button,
  expect,
  people,
  shownNotifications,
  test,
  text,
} from './support/app.js';
import { openLive } from './support/liveFeed.js';

const DESKTOP = { viewport: { width: 1280, height: 800 } };

test('the banner says when the doctor has seen an alert, and stays until the patient has', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/vitals', highPressure());
  await patient.must.post('/labs', potassiumReport(6.7));
  const [home, desk] = [await open(patient, '/health'), await open(doctor, '/patients', DESKTOP)];
  await expect(text(home, 'Go to emergency care now')).toBeVisible();
  await expect(button(home, '1 more alert')).toBeVisible();

  await button(desk, 'Acknowledge').first().click();
  await expect(text(home, `Seen by ${doctor.displayName}`)).toBeVisible();
  await button(home, 'I have read this').click();
  await expect(text(home, /^Sent to Dr .+ Do not wait for a reply$/)).toBeVisible();
  await button(home, 'I have read this').click();
  await expect(text(home, 'Seek care promptly')).toBeHidden();
  await expect(text(desk, 'Patient read it')).toBeVisible();
  await expect(text(desk, 'Open alerts (1)')).toBeVisible();
});

test('an alert raised while the socket was down is listed and announced once it is back', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  const { page, drop, restore } = await openLive(open, doctor, '/patients');
  await drop();
  await expect(text(page, 'Cannot reach the server')).toBeVisible();
  await patient.must.post('/vitals', highPressure());
  expect(await shownNotifications(page)).toEqual([]);

  restore();
  await expect(text(page, 'Blood pressure 190/100 mmHg')).toBeVisible();
  await expect
    .poll(() => shownNotifications(page))
    .toMatchObject([{ title: 'A patient has a critical result' }]);
});

test('when the patient ends the binding, their record leaves the doctor’s open page', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  await patient.must.post('/vitals', highPressure());
  const [me, desk] = [await open(patient, '/me'), await open(doctor, '/patients')];
  await button(desk, patient.displayName).click();
  await expect(text(desk, 'Latest vitals')).toBeVisible();
  expect(await desk.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    patient.displayName,
  );

  await button(me, 'End supervision').click();
  await answerDialog(me, 'End supervision');
  await expect(text(desk, 'You do not have access')).toBeVisible();
  // Screens below the open one count too.
  await expect(desk.getByText('190/100')).toHaveCount(0);
  await expect(desk.getByText(patient.displayName)).toHaveCount(0);
});

test('a doctor who refused notifications is told so', async ({ open }) => {
  const page = await open(await people.doctor(), '/patients', { notifications: 'denied' });
  await expect(text(page, 'Enable notifications')).toBeVisible();
});

test('every alert and binding screen is accessible, and fits 320 px with text doubled', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people, {
    displayName: 'Margarethe Featherstone-Okonkwo',
  });
  const applicant = await people.patient();
  await applicant.must.post('/adviser-applications', { doctorId: doctor.id, message: 'Hello' });
  const { id } = await patient.must.post('/vitals', highPressure({ measuredAt: daysAgo(9) }));
  await patient.must.patch(`/vitals/${id}`, { systolic: 130 });
  await patient.must.post('/labs', potassiumReport(6.7));

  for (const [person, path, words] of [
    [patient, '/health', 'Go to emergency care now'],
    [patient, '/alerts', 'Entered as 190/100 mmHg, corrected to 130/100 mmHg'],
    [applicant, '/doctors', 'Withdraw application'],
    [patient, `/doctors/${doctor.id}`, 'End supervision'],
    [doctor, '/patients', 'Value corrected'],
    [doctor, `/patients/${patient.id}`, 'Past result'],
  ]) {
    const page = await open(person, path);
    await expect(text(page, words)).toBeVisible();
    await expectAccessible(page);
    await squeeze(page);
    await expectNothingClipped(page);
    await page.close();
  }
});
