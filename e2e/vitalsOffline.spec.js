import { hoursAgo, vital } from '../testing/readings.js';
import { answerDialog, button, expect, field, people, test, text } from './support/app.js';
import { logReading, readingCards, storedReadings } from './support/vitals.js';

const isWrite = (request) => /\/vitals/.test(request.url()) && request.method() !== 'GET';
const writes = (page, handle) =>
  page.route(/\/vitals(\/[\da-f-]{36})?$/, (route) =>
    isWrite(route.request()) ? handle(route) : route.fallback(),
  );

test('unsent changes survive a restart and are sent in order, as they last stood', async ({
  open,
}) => {
  const patient = await people.patient();
  const page = await open(patient, '/trends?type=heartRate');
  await writes(page, (route) => route.abort());
  for (const pulse of ['61', '62', '63'])
    await logReading(page, 'heart rate', { 'Heart rate': pulse });
  await page.getByRole('button', { name: 'Edit or delete 61' }).click();
  await field(page, 'Heart rate').fill('71');
  await button(page, 'Save reading').click();
  await page.getByRole('button', { name: 'Edit or delete 62' }).click();
  await button(page, 'Delete reading').click();
  await answerDialog(page, 'Delete');
  await expect(text(page, 'To be deleted')).toBeVisible();

  await page.reload();
  await expect(readingCards(page)).toHaveText([
    /63 bpm.*Waiting/,
    /62 bpm.*To be deleted/,
    /71 bpm.*Waiting/,
  ]);
  await expect(page.getByTestId('chart-point-0')).toHaveCount(2);

  const accepted = [];
  page.on('response', (reply) => {
    const request = reply.request();
    if (isWrite(request))
      accepted.push(`${request.method()} ${request.postDataJSON()?.value ?? ''}`.trim());
  });
  await page.unrouteAll();
  await expect(page.getByText('Waiting to send')).toHaveCount(0, { timeout: 60_000 });
  expect(accepted).toEqual(['PUT 71', 'DELETE', 'POST 63']);
  expect(await storedReadings(patient)).toMatchObject([{ value: 63 }, { value: 71 }]);
});

test('a reply that is lost on the way back still makes one reading and one alert', async ({
  open,
}) => {
  const patient = await people.patient();
  const page = await open(patient, '/health');
  let tries = 0;
  await writes(page, async (route) => {
    const response = await route.fetch();
    tries += 1;
    return tries === 1 ? route.abort() : route.fulfill({ response });
  });
  await logReading(page, 'blood pressure', { Systolic: '190', Diastolic: '100' });
  await expect.poll(() => tries).toBe(2);
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(readingCards(page)).toHaveCount(1);
  expect((await patient.must.get('/alerts')).items).toHaveLength(1);
});

test('offline, a sudden weight gain warns at once and says that the doctor has not been told', async ({
  open,
}) => {
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  await patient.must.post('/vitals', vital('weight', 70, hoursAgo(20)));
  const page = await open(patient, '/health');
  await expect(page.getByRole('button', { name: /^Weight.*70/ })).toBeVisible();
  await page.context().setOffline(true);

  await logReading(page, 'weight', { Weight: '72.5' });
  await expect(text(page, /^Dr .+ has not been told yet$/)).toBeInViewport();
  await expect(
    text(page, 'Seek care promptly; this app is not an emergency service.'),
  ).toBeVisible();
  await expect(text(page, 'up 2.5 kg')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, /^Sent to Dr /)).toBeVisible();
  expect((await doctor.must.get('/alerts')).items).toHaveLength(1);
});

test('a reading that the server refuses shows the reason and can be corrected', async ({
  open,
}) => {
  const patient = await people.patient();
  const page = await open(patient, '/health');
  await page.clock.setSystemTime(new Date(hoursAgo(-72)));
  await logReading(page, 'weight', { Weight: '70' });
  await expect(readingCards(page)).toHaveText([/Weight 70 kg.*Not saved.*in the future/]);

  await button(page, 'Back').click();
  await button(page, 'Correct').click();
  await expect(field(page, 'Weight')).toHaveValue('70');
  await field(page, 'Date').fill(hoursAgo(48).slice(0, 10));
  await button(page, 'Save reading').click();
  await expect.poll(() => storedReadings(patient)).toMatchObject([{ value: 70 }]);
  await expect(page.getByText('Not saved')).toHaveCount(0);
});
