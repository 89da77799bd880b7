import { randomUUID } from 'node:crypto';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import {
  answerDialog,
  button,
  choose,
  expect,
  field,
  people,
  pickFiles,
  signInByHand,
  test,
  text,
} from './support/app.js';

const newAddress = () => `${randomUUID()}@example.org`;

test('a new patient signs in, must accept the disclaimer, and lands on the link they opened', async ({
  open,
}) => {
  const page = await open(null, '/me');
  await field(page, 'Phone number or e-mail').waitFor();
  await expectAccessible(page);
  await signInByHand(page, newAddress());
  await choose(page, 'I am a patient');
  await button(page, 'Continue').click();
  await field(page, 'Name').fill('Ada Example');
  await field(page, 'Year of birth').fill('1951');
  await choose(page, 'Female');
  await choose(page, 'On dialysis');
  await choose(page, 'Haemodialysis');
  await button(page, 'Start').click();
  await expect(text(page, 'Please accept this to go on.')).toBeVisible();
  await expectAccessible(page);
  await squeeze(page);
  await expectNothingClipped(page);

  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await button(page, 'Start').click();
  await expect(text(page, 'On dialysis · Born 1951')).toBeVisible();
  await expectAccessible(page);
  await expectNothingClipped(page);
});

test('a new doctor waits for verification and is let in as soon as it comes', async ({ open }) => {
  const identity = newAddress();
  const page = await open(null, '/me');
  await signInByHand(page, identity);
  await choose(page, 'I am a doctor');
  await button(page, 'Continue').click();
  await field(page, 'Name').fill('Dr Ben Example');
  await field(page, 'Hospital').fill('Riverside');
  await field(page, 'Department').fill('Nephrology');
  await pickFiles(page, 'Photos', 'frontend/assets/logo.png');
  await button(page, 'Open logo.jpg').waitFor();
  await button(page, 'Send for verification').click();
  await expect(text(page, 'A moderator is checking your licence')).toBeVisible();

  const { id } = await people.signIn(identity);
  await (
    await people.moderator()
  ).post(`/moderation/doctors/${id}/verification`, { state: 'verified' });
  await expect(text(page, 'Nephrology, Riverside')).toBeVisible();
});

test('sign-in offers a retry when the server cannot be reached, and refuses a wrong code', async ({
  open,
}) => {
  const identity = newAddress();
  const page = await open(null);
  await page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await field(page, 'Phone number or e-mail').fill(identity);
  await button(page, 'Send code').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await button(page, 'Try again').click();

  await field(page, '6-digit code').waitFor();
  await field(page, '6-digit code').fill(
    (await people.codeFor(identity)) === '000000' ? '111111' : '000000',
  );
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/code/i);
});

test('a call that takes more than 15 seconds offers a retry', async ({ open }) => {
  const page = await open(null);
  await page.route('**/auth/request-code', () => {});
  await field(page, 'Phone number or e-mail').fill(newAddress());
  await button(page, 'Send code').click();
  await expect(text(page, 'The server took too long')).toBeVisible({ timeout: 30_000 });
  await expect(button(page, 'Try again')).toBeVisible();
});

test('editing the profile asks before dropping changes, and saves them', async ({ open }) => {
  const page = await open(await people.patient(), '/me');
  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('Renamed Example');
  await button(page, 'Back').click();
  await answerDialog(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed Example' })).toBeVisible();
});

test('a session that ends elsewhere returns to sign-in with the reason', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/me');
  await button(page, 'Sign out').waitFor();
  await patient.post('/auth/sign-out');
  await expect(text(page, 'Your session has ended')).toBeVisible();
});

test('signing out leaves nothing of the user in the browser', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/me');
  await button(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');
  await field(page, 'Phone number or e-mail').waitFor();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(patient.id);
  await expect.poll(async () => (await patient.get('/me')).status).toBe(401);
});
