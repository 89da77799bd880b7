import { randomUUID } from 'node:crypto';
import { clipPath } from '../backend/test/support/videos.js';
import { publishItem } from '../testing/content.js';
import { boundPair } from '../testing/criticalValues.js';
import { uploadVideo } from '../testing/videos.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import { button, choose, expect, field, people, signInByHand, test, text } from './support/app.js';
import { longBody, publishRichArticle } from './support/learn.js';

const card = (page, title) => page.getByRole('button', { name: title });
const chip = (page, name) => page.getByRole('checkbox', { name });
const learnerState = (doctor, { id }) =>
  expect.poll(async () => (await doctor.must.get(`/content/${id}/learners`)).items[0].state);

test('Learn opens on the adviser, with what is recommended, unfinished and new', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  const [sent, begun] = [await publishRichArticle(doctor), await publishItem(doctor)];
  const note = 'Please read this before Friday';
  await doctor.must.post(`/content/${sent.id}/recommendations`, { patientIds: [patient.id], note });
  await patient.must.put(`/content/${begun.id}/progress`, { position: 1, at: new Date() });
  const page = await open(patient, '/learn');
  for (const words of ['1 unread', 'Your doctor can see', note, '50% read']) {
    await expect(text(page, words)).toBeVisible();
  }
  const headings = await page.getByRole('heading', { level: 2 }).allInnerTexts();
  expect(headings.slice(1)).toEqual(['Recommended for you', 'Continue', 'Your doctor’s library']);
  await expectAccessible(page);

  await publishItem(doctor, { title: 'Fresh from clinic' });
  await expect(card(page, 'Fresh from clinic')).toContainText('New');
  await expect(text(page, '2 unread')).toBeVisible();
  await squeeze(page);
  await expectNothingClipped(page);
});

test('the library scrolls on, and narrows by search, topic and kind', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  await publishItem(doctor, { title: '透析期间的饮食', body: '少吃香蕉', topic: 'dialysis' });
  for (let n = 0; n < 22; n += 1) await publishItem(doctor, { title: `Tip ${n}` });
  const story = await publishItem(await people.patient(), {
    kind: 'experience',
    title: randomUUID(),
  });
  const page = await open(patient, '/learn');
  await card(page, 'Tip 21').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, '透析')).toBeVisible({ timeout: 500 });
  }).toPass();

  await field(page, 'Search Learn').fill('香蕉');
  await expect(card(page, 'Tip')).toHaveCount(0);
  await expect(card(page, '透析')).toBeVisible();
  await button(page, 'Clear search').click();
  await button(page, 'Topic').click();
  await choose(page, 'Transplant');
  await button(page, 'Show the whole library').click();
  await expect(chip(page, 'My supervising doctor')).not.toBeChecked();
  await button(page, 'Kind').click();
  await choose(page, 'Patient story');
  await expect(card(page, story.title)).toContainText('Not from a doctor');
  await card(page, story.title).click();
  await expect(text(page, 'A patient’s story, not from a doctor')).toBeVisible();
  await expect(button(page, 'I understand')).toHaveCount(0);
});

test("without an adviser, Learn says how to get one, and a doctor's page lists their work", async ({
  open,
}) => {
  const doctor = await people.doctor();
  const { title } = await publishItem(doctor, { title: randomUUID() });
  const page = await open(await people.patient(), '/learn');
  await expect(button(page, 'Find a doctor')).toBeVisible();
  await field(page, 'Search Learn').fill(title);
  await expect(card(page, title)).toBeVisible();
  await page.goto(`/app/doctors/${doctor.id}`);
  await card(page, title).click();
  await expect(text(page, 'Four.')).toBeVisible();
});

test('a shared link leads through sign-in to the item', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const { id } = await publishItem(doctor);
  const page = await open(null, `/learn/${id}`);
  await signInByHand(page, (await patient.must.get('/me')).email);
  await button(page, 'Share').click();
  await expect(text(page, `/app/learn/${id}`)).toBeVisible();
});

test('a course ticks off a read article and a watched video', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const { key: videoKey } = await uploadVideo(doctor, clipPath('index-first.mp4'));
  const lessons = [
    await publishItem(doctor, { title: 'Read me' }),
    await publishItem(doctor, { title: 'Watch me', kind: 'video', videoKey }),
  ];
  const lessonIds = lessons.map((lesson) => lesson.id);
  const course = await publishItem(doctor, { kind: 'course', title: 'Basics', lessonIds });
  const page = await open(patient, `/learn/${course.id}`);
  await expect(text(page, '0 of 2 lessons done')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start the course').click();
  await text(page, 'Lesson 1 of 2').scrollIntoViewIfNeeded();
  await button(page, 'I understand').click();
  await button(page, 'Next lesson').click();
  await button(page, 'Play').click();
  await learnerState(doctor, lessons[1]).toBe('finished');
  await button(page, 'Back to the course').click();
  await expect(text(page, '2 of 2 lessons done')).toBeVisible();
  await expect(card(page, '2. Watch me')).toContainText('Done');
  await squeeze(page);
  await expectNothingClipped(page);
});

test('a saved article reads offline with its picture, and the answer syncs later', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  const article = await publishRichArticle(doctor);
  const page = await open(patient, `/learn/${article.id}`);
  await button(page, 'Save').click();
  await expect(text(page, 'ready to read offline')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Learn' }).click();
  await button(page, 'Show saved').click();
  await card(page, article.title).click();
  const picture = page.getByAltText('A printed card').last();
  await picture.scrollIntoViewIfNeeded();
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(1);
  await button(page, 'I understand').click();
  await expect(text(page, 'You said that you understand')).toBeVisible();
  await page.context().setOffline(false);
  await learnerState(doctor, article).toBe('understood');
});

test('a tagged item appears under its curve, and below the seek-care banner', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  await publishItem(doctor, { title: 'High readings', tags: ['potassium'] });
  await publishItem(doctor, { title: 'About weight', tags: ['weight'] });
  const items = [{ code: 'potassium', value: 6.4, unit: 'mmol/L' }];
  const date = new Date().toISOString().slice(0, 10);
  const report = await patient.must.post('/labs', { date, items });
  const page = await open(patient, `/labs/${report.id}`);
  const related = await card(page, 'High readings').boundingBox();
  expect(related.y).toBeGreaterThan((await text(page, 'Seek care promptly').boundingBox()).y);
  await expect(card(page, 'About weight')).toHaveCount(0);
  await page.goto('/app/lab-tests/potassium');
  await expect(card(page, 'High readings')).toBeVisible();
});

test('a question carries the item and the place to its author', async ({ open }) => {
  const { patient, doctor } = await boundPair(people);
  const { id } = await publishItem(doctor, { body: longBody });
  await patient.must.put(`/content/${id}/progress`, { position: 12, at: new Date() });
  const page = await open(patient, `/learn/${id}`);
  const params = () => Object.fromEntries(new URL(page.url()).searchParams);
  await button(page, 'Ask here').click();
  await expect.poll(params).toEqual({ doctorId: doctor.id, contentId: id, contentPosition: '12' });
  await button(page, 'Back').click();
  await button(page, 'I have a question').click();
  await expect.poll(params).toMatchObject({ doctorId: doctor.id, contentId: id });
});
