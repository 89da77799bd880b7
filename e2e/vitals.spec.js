import { bp, hoursAgo, vital } from '../testing/readings.js';
import { answerDialog, button, choose, expect, field, people, test, text } from './support/app.js';
import { untilTappable } from './support/finger.js';
import { logReading, readingCards, storedReadings } from './support/vitals.js';

async function patientWith(readings) {
  const patient = await people.patient();
  for (const reading of readings) await patient.must.post('/vitals', reading);
  return patient;
}

const editButton = (page, value) => page.getByRole('button', { name: `Edit or delete ${value}` });

test('a blood pressure takes two taps and its digits', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/health');
  await button(page, 'Add blood pressure').click();
  await expect(field(page, 'Systolic')).toBeFocused();
  await page.keyboard.type('12882');
  await button(page, 'Save reading').click();
  await expect
    .poll(() => storedReadings(patient))
    .toMatchObject([{ systolic: 128, diastolic: 82 }]);

  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Blood pressure 128\/82 mmHg at/ })).toBeVisible();
});

test('a low pressure and a refused extreme each say what to do', async ({ open }) => {
  const page = await open(await people.patient(), '/health');
  await logReading(page, 'blood pressure', { Systolic: '270', Diastolic: '150' });
  await expect(
    text(page, 'Measure again, and if it is right, get emergency help now'),
  ).toBeVisible();

  await field(page, 'Systolic').fill('88');
  await field(page, 'Diastolic').fill('56');
  await expect(text(page, 'Seek care if you feel faint or unwell')).toBeVisible();
  await button(page, 'Save reading').click();
  await expect(readingCards(page)).toContainText(['Low, no alert sent']);
  await expect(text(page, 'Your doctor was not alerted')).toBeInViewport();
});

test('the form refuses a future time, keeps a back-dated one and asks before losing it', async ({
  open,
}) => {
  const patient = await people.patient();
  const page = await open(patient, '/health', { timezoneId: 'Asia/Shanghai' });
  await button(page, 'Add your first reading').click();
  await choose(page, 'Urine output');
  await field(page, 'Urine output').fill('1.500');
  await button(page, 'Change the time or add a note').click();
  await field(page, 'Date').fill('2099-01-01');
  await button(page, 'Save reading').click();
  await expect(text(page, 'This time is in the future')).toBeVisible();

  await button(page, 'Back').click();
  await answerDialog(page, 'Keep editing');
  await field(page, 'Date').fill('2026-03-02');
  await field(page, 'Time').fill('07:30');
  await field(page, 'Note (optional)').fill('<b>jug</b>');
  await button(page, 'Save reading').click();
  await expect(readingCards(page)).toContainText(['<b>jug</b>']);
  await expect
    .poll(() => storedReadings(patient))
    .toMatchObject([{ value: 1500, measuredAt: '2026-03-01T23:30:00.000Z' }]);
});

test('readings on 1, 2 and 31 March put the middle point 1/30 of the way along', async ({
  open,
}) => {
  const days = { '01': 70, '02': 71, 31: 70.5 };
  const patient = await patientWith(
    Object.entries(days).map(([day, kg]) => vital('weight', kg, `2026-03-${day}T08:00:00Z`)),
  );
  const page = await open(patient, '/trends?type=weight');
  await expect(text(page, 'need more data')).toBeVisible();
  await choose(page, 'All time');

  const marks = page.getByTestId('chart-point-0');
  await expect(marks).toHaveCount(3);
  const [first, middle, last] = await marks.evaluateAll((all) =>
    all.map((mark) => mark.cx.baseVal.value),
  );
  expect((middle - first) / (last - first)).toBeCloseTo(1 / 30, 4);
});

test('a critical point has its own shape, and a tap shows a point’s value', async ({ open }) => {
  const pulses = [70, 135, 74, 72].map((pulse, n) =>
    vital('heartRate', pulse, hoursAgo(100 - 24 * n)),
  );
  const patient = await patientWith(pulses);
  const page = await open(patient, '/trends?type=heartRate', { hasTouch: true });
  const readout = page.getByTestId('chart-readout');
  await expect(readout).toContainText('72 bpm');
  await expect(page.getByTestId('chart-point-0')).toHaveCount(3);

  // A forced tap does not wait for the new screen to take taps.
  await untilTappable(button(page, 'Earlier point'));
  await page.getByTestId('chart-critical-0').tap({ force: true });
  await expect(readout).toContainText(/135 bpm.*Critical/);
  await button(page, 'Earlier point').click();
  await expect(readout).toContainText('70 bpm');
});

test('editing and deleting update the list, the statistics and the server', async ({ open }) => {
  const patient = await patientWith(
    [70, 71, 72].map((kg, n) => vital('weight', kg, hoursAgo(200 - 48 * n))),
  );
  const page = await open(patient, '/trends?type=weight');
  await expect(text(page, /Average 71$/)).toBeVisible();
  const [before] = await storedReadings(patient);

  await editButton(page, '72 kg').click();
  await field(page, 'Weight').fill('75');
  await button(page, 'Save reading').click();
  await expect(text(page, /Highest 75$/)).toBeVisible();
  await expect
    .poll(async () => (await storedReadings(patient))[0])
    .toEqual({ ...before, value: 75 });

  await editButton(page, '70 kg').click();
  await button(page, 'Delete reading').click();
  await answerDialog(page, 'Delete');
  await expect(readingCards(page)).toHaveText([/75 kg/, /71 kg/]);
  await expect(text(page, /Average 73$/)).toBeVisible();
  expect(await storedReadings(patient)).toHaveLength(2);
});

test('the adviser’s chart is read-only and takes in a new reading live', async ({ open }) => {
  const patient = await patientWith([bp(120, 80, hoursAgo(48)), bp(124, 82, hoursAgo(24))]);
  const doctor = await people.doctor();
  await people.bind(patient, doctor);
  const page = await open(doctor, `/trends?patientId=${patient.id}`);
  await expect(page.getByTestId('chart-point-0')).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^(Add|Edit)/ })).toHaveCount(0);

  await patient.must.post('/vitals', bp(130, 84));
  await expect(page.getByTestId('chart-point-0')).toHaveCount(3);
});

test('a form that was left open overnight gives the reading the time of its save', async ({
  open,
}) => {
  const patient = await people.patient();
  const page = await open(patient, '/health');
  await page.clock.setSystemTime(new Date(hoursAgo(14)));
  await button(page, 'Add weight').click();
  await field(page, 'Weight').waitFor();
  await page.clock.setSystemTime(new Date());
  await field(page, 'Weight').fill('70');
  await button(page, 'Save reading').click();
  await expect.poll(() => storedReadings(patient)).toHaveLength(1);
  const [{ measuredAt }] = await storedReadings(patient);
  expect(Date.parse(measuredAt)).toBeGreaterThan(Date.parse(hoursAgo(1)));
});
