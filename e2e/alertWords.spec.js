import { clinic } from '../backend/test/support/clinic.js';
import { signedInContext } from '../testing/browserSession.js';
import { boundPair, highPressure, potassiumReport } from '../testing/criticalValues.js';
import { addReport, labItem } from '../testing/labs.js';
import { hoursAgo, vital } from '../testing/readings.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import { answerDialog, button, expect, field, people, test, text } from './support/app.js';
import { logReading } from './support/vitals.js';

const SEEK_CARE = 'Seek care promptly';

async function expectFinished(page) {
  await expectAccessible(page);
  await squeeze(page);
  await expectNothingClipped(page);
}

test('an emergency stays on top of a corrected typo and an old result, which are calm notes', async ({
  open,
}) => {
  const { patient } = await boundPair(people, {}, { displayName: 'Dr Osei' });
  await patient.must.post('/labs', potassiumReport(6.9));
  const page = await open(patient, '/health');
  await logReading(page, 'blood pressure', { Systolic: '190', Diastolic: '100' });
  await page.getByRole('button', { name: 'Edit or delete 190' }).click();
  await field(page, 'Systolic').fill('130');
  await button(page, 'Save reading').click();
  for (const days of [400, 800, 1200]) await addReport(patient, days, [labItem('potassium', 7)]);
  await expect(text(page, '130/100 mmHg is saved')).toBeVisible();
  await expect(text(page, 'Go to emergency care now')).toBeVisible();

  await button(page, 'I have read this').click();
  await expect(text(page, 'Dr Osei can see this change')).toBeVisible();
  await expect(text(page, SEEK_CARE)).toBeHidden();
  await button(page, 'I have read this').click();
  await expect(text(page, 'This was critical at the time')).toBeVisible();
  await expect(button(page, '2 more old results')).toBeVisible();
  await expectFinished(page);
  await button(page, 'I have read this').click();
  await expect(text(page, 'An old result')).toBeHidden();
});

test('after 15 minutes the line says to call the clinic, with no connection too', async ({
  open,
}) => {
  const { patient } = await boundPair(people, {}, { displayName: 'Dr Osei' });
  await patient.must.post('/vitals', highPressure());
  const page = await open(patient, '/me');
  await page.clock.install();
  await page.goto('/app/health');
  await expect(text(page, 'Sent to Dr Osei. Do not wait for a reply')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward('15:30');
  await expect(text(page, 'Not seen yet, call your clinic')).toBeVisible();
});

test('a correction reaches the server when the first value’s reply was lost', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const page = await open(patient, '/health');
  await page.route('**/vitals', (route) => route.fetch().then(() => route.abort()));
  await logReading(page, 'blood pressure', { Systolic: '220', Diastolic: '80' });
  await expect.poll(async () => (await doctor.must.get('/alerts')).items).toHaveLength(1);
  await page.getByRole('button', { name: 'Edit or delete 220' }).click();
  await field(page, 'Systolic').fill('120');
  await button(page, 'Save reading').click();
  await expect(text(page, 'can see this change')).toBeVisible();
  expect((await patient.must.get('/vitals')).items).toMatchObject([{ systolic: 120 }]);
});

test('the server’s alert stands while the phone, knowing less, still waits for its reply', async ({
  open,
}) => {
  const { patient } = await boundPair(people);
  const page = await open(patient, '/health');
  await page.route(/\/vitals(\/latest|\?.*)?$/, async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await patient.must.post('/vitals', vital('weight', 70, hoursAgo(5)));
  await logReading(page, 'weight', { Weight: '73' });
  await expect(text(page, 'up 3 kg')).toBeVisible();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await expect(text(page, SEEK_CARE)).toBeVisible();
});

test('a doctor’s new name waits for a moderator, while they stay verified', async ({ open }) => {
  const doctor = await people.doctor();
  const renamed = `${doctor.displayName}.`;
  const me = await open(doctor, '/me');
  await button(me, 'Edit profile').click();
  await field(me, 'Name').fill(renamed);
  await button(me, 'Save').click();
  await expect(text(me, 'New details wait for a moderator')).toBeVisible();

  const desk = await open(await people.moderator(), '/verifications');
  const searched = desk.waitForResponse(/moderation\/doctors.*q=Dr/);
  await field(desk, 'Find a doctor').fill(doctor.displayName);
  await searched;
  await expect(button(desk, 'Approve')).toHaveCount(1);
  await expectFinished(desk);
  await button(desk, 'Approve').click();
  await answerDialog(desk, 'Approve');
  await expect(text(me, 'New details wait for a moderator')).toBeHidden();
  await expect(me.getByText(renamed, { exact: true })).toBeVisible();
});

test('a doctor who cannot be reached is shown to them, their patient and the moderator', async ({
  browser,
}) => {
  const endings = [];
  const made = await clinic({ after: (ending) => endings.push(ending) }, async (cast) => ({
    ...(await boundPair(cast, {}, { displayName: 'Dr Osei' })),
    moderator: await cast.moderator(),
  }));
  try {
    const server = await made.start();
    async function openAs(person, path) {
      const context = await browser.newContext(
        await signedInContext(server.url, server.as(person)),
      );
      endings.unshift(() => context.close());
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    }
    const home = await openAs(made.patient, '/health');
    const desk = await openAs(made.doctor, '/patients');
    const office = await openAs(made.moderator, '/verifications');
    made.mail.answer = () => made.mail.noSuchAddress;
    await logReading(home, 'blood pressure', { Systolic: '190', Diastolic: '100' });

    await expect(text(home, 'call your clinic. We could not reach Dr Osei')).toBeVisible();
    await button(office, 'Show who').click();
    await expect(text(office, 'Not reachable: Today')).toBeVisible();
    await button(desk, 'Send a test').click();
    await expect(text(desk, 'The test could not be delivered either')).toBeVisible();
    for (const page of [home, desk, office]) await expectFinished(page);

    made.mail.answer = () => {};
    await button(desk, 'Send a test').click();
    for (const page of [desk, office]) await expect(text(page, 'are not reaching')).toBeHidden();
  } finally {
    for (const ending of endings) await ending();
  }
});
