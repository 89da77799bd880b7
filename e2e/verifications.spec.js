import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import { answerDialog, button, choose, expect, field, people, test, text } from './support/app.js';

const licence = { bytes: readFileSync('demo/licence.png') };

// Other tests' doctors share the queue, so the moderator searches for this one's hospital.
async function queueWith(open, overrides) {
  const hospital = `Riverside ${randomUUID().slice(0, 8)}`;
  const doctor = await people.doctor({ hospital, licence, ...overrides });
  const page = await open(await people.moderator(), '/verifications');
  const searched = page.waitForResponse(/moderation\/doctors.*q=Riverside/);
  await field(page, 'Find a doctor').fill(hospital);
  await searched;
  return { doctor, page };
}

test('a moderator looks at a licence and verifies the doctor, whom patients can then find', async ({
  open,
}) => {
  const { doctor, page } = await queueWith(open, { verified: false });
  await button(page, 'Open Licence').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Licence' })).toHaveJSProperty(
    'naturalWidth',
    900,
  );
  await answerDialog(page, 'Close');
  await expectAccessible(page);

  await button(page, 'Verify').click();
  await answerDialog(page, 'Verify');
  await expect(text(page, 'Nobody in this list matches')).toBeVisible();
  expect((await (await people.patient()).get(`/doctors/${doctor.id}`)).status).toBe(200);

  await choose(page, 'Verified');
  await expect(text(page, doctor.displayName)).toBeVisible();
  await squeeze(page);
  await expectNothingClipped(page);
});

test('a rejected doctor sees the reason at once, and a failed send keeps it', async ({ open }) => {
  const { doctor, page } = await queueWith(open, { verified: false });
  const doctorPage = await open(doctor);
  await expect(text(doctorPage, 'A moderator is checking')).toBeVisible();

  await button(page, 'Reject').click();
  await field(page, 'Reason (optional)').fill('The photo is blurred.');
  await expectAccessible(page);
  await page.route('**/verification', (route) => route.abort(), { times: 1 });
  await answerDialog(page, 'Reject');
  await answerDialog(page, 'Try again');
  await expect(text(doctorPage, 'The photo is blurred.')).toBeVisible();

  await doctor.must.put('/me/doctor-profile', doctor.profile);
  await expect(button(page, 'Verify')).toBeVisible();
});

test('withdrawing a verification ends the doctor’s bindings', async ({ open }) => {
  const { doctor, page } = await queueWith(open);
  const patient = await people.patient();
  await people.bind(patient, doctor);

  await choose(page, 'Verified');
  await button(page, 'Withdraw verification').click();
  await answerDialog(page, 'Withdraw verification');
  await expect(text(page, 'Nobody in this list matches')).toBeVisible();
  expect((await patient.must.get('/me')).adviser).toBeNull();
});
