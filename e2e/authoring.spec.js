import { publishItem } from '../testing/content.js';
import { boundPair } from '../testing/criticalValues.js';
import { preparedVideo } from '../testing/videos.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import {
  answerDialog,
  button,
  expect,
  field,
  people,
  pickFiles,
  signInByHand,
  test,
  text,
} from './support/app.js';

const VIDEO = 'demo/library/videos/caring-for-your-fistula';
const ownItems = async (doctor) => (await doctor.must.get('/content?mine=true')).items;
const tool = (page, name) => button(page.getByRole('toolbar', { name: 'Format Article' }), name);

test('a doctor formats an article with buttons, previews it and publishes it', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const page = await open(doctor, '/publish');
  await button(page, 'New article').click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Give it a title.')).toBeVisible();

  await field(page, 'Title').fill('Less salt');
  await field(page, 'Key points').fill('Taste first');
  await tool(page, 'Heading').click();
  await page.keyboard.type('Where it hides');
  await tool(page, 'Table').click();
  await field(page, 'Rows').fill('Food; Salt\nHam; High');
  await answerDialog(page, 'Insert');
  await tool(page, 'Picture').click();
  await pickFiles(page, 'Choose a picture', 'frontend/assets/logo.png');
  await button(page, 'Change picture').waitFor();
  await field(page, 'Description').fill('A kidney');
  await answerDialog(page, 'Insert');
  await page.getByRole('checkbox', { name: 'Potassium' }).click();
  await expect(text(page, 'Draft saved')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Where it hides', exact: true })).toBeVisible();
  await button(page, 'Edit').click();
  await squeeze(page);
  await expectNothingClipped(page);
  await button(page, 'Publish').click();
  await button(page, 'Who has learned it').waitFor();

  const [{ id }] = (await patient.must.get('/content?adviser=true')).items;
  const article = await patient.must.get(`/content/${id}`);
  expect(article).toMatchObject({ keyPoints: ['Taste first'], tags: ['potassium'] });
  expect(article.body).toMatch(/^## Where it hides\n\n\| Food \| Salt \|[^!]+\n\n!\[A kidney\]/);
});

test('a draft survives a dropped connection, a reload and an ended session', async ({ open }) => {
  const doctor = await people.doctor();
  const page = await open(doctor, '/publish');
  await button(page, 'New article').click();
  await page.route(/\/content(\/|$)/, (route) => route.abort());
  await field(page, 'Title').fill('Written on a train');
  await expect(text(page, 'Kept on this device only')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Written on a train');

  await doctor.must.post('/auth/sign-out');
  await field(page, 'Phone number or e-mail').waitFor();
  await page.unrouteAll();
  await signInByHand(page, doctor.identity);
  await expect(text(page, 'Draft saved')).toBeVisible();
  expect(await ownItems(await people.signIn(doctor.identity))).toMatchObject([
    { title: 'Written on a train' },
  ]);
});

test('a stale save is refused and both texts survive', async ({ open }) => {
  const doctor = await people.doctor();
  const { id, version } = await doctor.must.post('/content', { kind: 'article', title: 'First' });
  const page = await open(doctor, `/publish/${id}`);
  await field(page, 'Title').waitFor();
  await doctor.must.patch(`/content/${id}`, { version, title: 'From the desk' });
  await field(page, 'Title').fill('From the phone');

  await expect(text(page, 'This was changed somewhere else')).toBeVisible();
  await expect(text(page, 'Draft saved')).toBeVisible();
  expect((await ownItems(doctor)).map(({ title }) => title).sort()).toEqual([
    'From the desk',
    'From the phone',
  ]);
  await button(page, 'Open the other version').click();
  await expect(field(page, 'Title')).toHaveValue('From the desk');
});

test('a published item is edited, unpublished and deleted', async ({ open }) => {
  const doctor = await people.doctor();
  const { id } = await publishItem(doctor);
  const page = await open(doctor, `/publish/${id}`);
  await field(page, 'Title').fill('Much less salt');
  await expect(text(page, 'Changes not published')).toBeVisible();
  await button(page, 'Publish changes').click();
  await button(page, 'View').click();
  await expect(text(page, /Updated \d/)).toBeVisible();

  await page.goto(`/app/publish/${id}`);
  await button(page, 'Unpublish').click();
  await answerDialog(page, 'Unpublish');
  await expect(text(page, 'Draft saved')).toBeVisible();
  await button(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await button(page, 'New article').waitFor();
  expect(await ownItems(doctor)).toEqual([]);
});

test('a video upload is refused, cancelled and retried, then captioned and published', async ({
  open,
}) => {
  const doctor = await people.doctor();
  const page = await open(doctor, '/publish');
  await button(page, 'New video').click();
  await field(page, 'Title').fill('Your fistula');
  await pickFiles(page, 'Video from files', {
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('Not a video at all.'),
  });
  await expect(text(page, 'Not uploaded')).toBeVisible();

  await page.route('**/videos', () => {});
  await pickFiles(page, 'Video from files', `${VIDEO}.mp4`);
  await button(page, 'Cancel upload').click();
  await page.route('**/videos', (route) => route.abort());
  await pickFiles(page, 'Video from files', `${VIDEO}.mp4`);
  await button(page, 'Retry upload').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry upload').click();

  await pickFiles(page, 'Add captions', {
    name: 'broken.srt',
    mimeType: 'text/plain',
    buffer: Buffer.from('1\n00:00:01,000 --> soon\nHello\n'),
  });
  await expect(text(page, /line 2/i)).toBeVisible();
  await pickFiles(page, 'Add captions', `${VIDEO}.vtt`);
  await expect(text(page, '12 captions')).toBeVisible();
  await preparedVideo(doctor, (await ownItems(doctor))[0].videoKey);
  await button(page, 'Publish').click();
  await button(page, 'Who has learned it').waitFor();
  expect(await ownItems(doctor)).toMatchObject([
    { title: 'Your fistula', publishedAt: expect.any(String) },
  ]);
});

test('lessons are arranged into a course', async ({ open }) => {
  const doctor = await people.doctor();
  const salt = await publishItem(doctor, { title: 'Salt' });
  const fluid = await publishItem(doctor, { title: 'Fluid' });
  const page = await open(doctor, '/publish');
  await button(page, 'New course').click();
  await field(page, 'Title').fill('First steps');
  for (const name of [/^Salt/, /^Fluid/]) {
    await button(page, 'Add a lesson').click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }
  await button(page, 'Move Fluid up').click();
  await button(page, 'Preview').click();
  await expect(page.getByTestId('reader')).toContainText(/1\. Fluid.*2\. Salt/);
  await button(page, 'Edit').click();
  await button(page, 'Publish').click();
  await button(page, 'New course').waitFor();

  const { id } = (await ownItems(doctor)).find(({ kind }) => kind === 'course');
  expect((await doctor.must.get(`/content/${id}`)).lessonIds).toEqual([fluid.id, salt.id]);
});

test('a doctor recommends an item with a note and sees who has learned it', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const stranger = await people.patient();
  const { id } = await publishItem(doctor);
  const page = await open(doctor, '/publish');
  await button(page, 'Recommend').click();
  await field(page, 'Note (optional)').fill('Before Friday, please.');
  await page.getByRole('checkbox', { name: patient.displayName }).click();
  await button(page, 'Send').click();
  await button(page, 'Done').click();
  expect((await patient.must.get(`/content/${id}`)).recommendation.note).toBe(
    'Before Friday, please.',
  );

  await Promise.all([patient, stranger].map(({ must }) => must.put(`/content/${id}/understood`)));
  await button(page, 'Who has learned it').click();
  await expect(page.getByRole('button', { name: patient.displayName })).toContainText('Understood');
  await expect(page.getByText('Understood: 1')).toHaveCount(2);
  await expect(page.getByText(stranger.displayName)).toHaveCount(0);
});

test('a doctor recommends from the patient’s page', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  await publishItem(doctor);
  const page = await open(doctor, `/patients/${patient.id}`);
  await page.getByRole('button', { name: /Recommend/ }).click();
  await button(page, 'Choose from your work').waitFor();
  await expect(text(page, patient.displayName)).toBeVisible();
  await button(page, 'Choose from your work').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Less salt/ })
    .click();
  await button(page, 'Send').click();
  await expect(text(page, 'Recommended to 1 patient.')).toBeVisible();
  expect((await patient.must.get('/content?recommended=true')).items).toHaveLength(1);
});

test('a patient posts a story, marked as not from a doctor, then deletes it', async ({ open }) => {
  const patient = await people.patient();
  const page = await open(patient, '/learn');
  await page.getByRole('button', { name: /Share your story/ }).click();
  await field(page, 'Title').fill('My first week');
  await field(page, 'Your story').fill('It got easier.');
  await button(page, 'Post my story').click();
  await expect(text(page, 'A patient’s story, not from a doctor')).toBeVisible();

  await button(page, 'Edit or delete').click();
  await button(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect.poll(() => ownItems(patient)).toEqual([]);
});
