import { fileURLToPath } from 'node:url';
import { clipPath } from '../backend/test/support/videos.js';
import { readFileSync } from 'node:fs';
import { MINUTE_OF_CAPTIONS, publishVideo } from '../testing/videos.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import { button, choose, expect, field, people, test, text } from './support/app.js';

const sample = (ending) =>
  fileURLToPath(
    new URL(`../demo/library/videos/blood-pressure-at-home.${ending}`, import.meta.url),
  );
let doctor, lesson, patient;

test.beforeAll(async () => {
  doctor = await people.doctor();
  lesson = await publishVideo(doctor, clipPath('minute.mp4'), { captions: MINUTE_OF_CAPTIONS });
});
test.beforeEach(async () => {
  patient = await people.patient();
});

const media = (page, property) =>
  page.locator('video').evaluate((video, name) => video[name], property);
const second = (page) => media(page, 'currentTime');
const expectSecond = (page, expected) => expect.poll(() => second(page)).toBeCloseTo(expected, 0);
const expectLoaded = (page) =>
  expect.poll(() => media(page, 'readyState'), { timeout: 40_000 }).toBeGreaterThan(2);
const expectPlaysPast = (page, at) =>
  expect.poll(() => second(page), { timeout: 40_000 }).toBeGreaterThan(at);
const line = (page, number) => page.getByRole('button', { name: `Step ${number} of the lesson` });
const seekBar = (page) => page.getByRole('slider', { name: 'Position' });
const progress = async (item = lesson) => (await patient.must.get(`/content/${item.id}`)).progress;

async function openLesson(open, item = lesson) {
  const page = await open(patient, `/learn/${item.id}`);
  await expectLoaded(page);
  return page;
}

// Serves 16 kB at a time, as a slow link would, so that most of the video is still on the server.
// `link.answer` can take over a request.
async function trickle(page) {
  const link = { requests: [] };
  await page.route(`**/files/${lesson.videoKey}?*`, async (route) => {
    const request = route.request();
    link.requests.push(request.url());
    if (link.answer?.(route)) return;
    const from = Number(/\d+/.exec(request.headers().range));
    await route.continue({
      headers: { ...request.headers(), range: `bytes=${from}-${from + 16_383}` },
    });
  });
  return link;
}

test('a video waits to be started, then plays, pauses, skips and seeks', async ({ open }) => {
  const page = await openLesson(open);
  expect([await media(page, 'paused'), await second(page)]).toEqual([true, 0]);
  await button(page, 'Play').click();
  await expectPlaysPast(page, 1);
  await button(page, 'Pause').click();
  expect(await media(page, 'paused')).toBe(true);

  await seekBar(page).fill('30');
  await button(page, 'Ahead 10 seconds').click();
  await expectSecond(page, 40);
  await button(page, 'Back 10 seconds').click();
  await expectSecond(page, 30);
  await expect(page.getByTestId('caption')).toHaveText('Step 11 of the lesson.');
});

test('a tap on the card starts the video loading, and nothing does before', async ({ open }) => {
  const adviser = await people.doctor();
  const own = await publishVideo(adviser, clipPath('minute.mp4'), { title: 'Early start' });
  await people.bind(patient, adviser);
  const page = await open(patient, '/me');
  const asked = [];
  page.on('request', (request) => request.url().includes(own.videoKey) && asked.push(request));
  const held = [];
  await page.route(`**/content/${own.id}`, (route) => held.push(route));
  await page.goto('/app/learn');
  await text(page, 'Early start').hover();
  expect(asked).toEqual([]);
  await text(page, 'Early start').click();
  await expectLoaded(page);
  expect(asked.map((request) => request.resourceType())).not.toContain('xhr');
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(button(page, 'Play')).toBeVisible();
  expect(await media(page, 'paused')).toBe(true);
});

test('a question asked at one second opens there for the doctor', async ({ open }) => {
  const page = await openLesson(open);
  await seekBar(page).fill('37');
  await button(page, 'I have a question').click();
  await field(page, 'Your question').fill('Which arm?');
  await button(page, 'Send to the doctor').click();
  await expect(page).toHaveURL(/consultations\/[\da-f-]{36}/);
  const desk = await open(doctor, new URL(page.url()).pathname.replace('/app', ''));
  await text(desk, 'Video, at 0:37').click();
  await expectLoaded(desk);
  await expectSecond(desk, 37);
  expect(await media(desk, 'paused')).toBe(true);
});

test('speed and the captions switch are remembered', async ({ open }) => {
  const page = await openLesson(open);
  await button(page, 'Speed 1×').click();
  await choose(page, '0.75× slower');
  await button(page, 'Captions on').click();
  await page.reload();
  await expectLoaded(page);
  await button(page, 'Play').click();
  await expectPlaysPast(page, 0.2);
  expect(await media(page, 'playbackRate')).toBe(0.75);
  await expect(button(page, 'Captions off')).toBeVisible();
  await expect(page.getByTestId('caption')).toHaveCount(0);
});

test('full screen keeps playing, with captions and controls', async ({ open }) => {
  const page = await openLesson(open);
  await page.setViewportSize({ width: 844, height: 390 });
  await line(page, 5).click();
  await button(page, 'Play').click();
  await button(page, 'Full screen').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.locator('video')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => page.evaluate(() => Boolean(document.fullscreenElement))).toBe(true);
  await expect(sheet.getByTestId('caption')).toHaveText('Step 6 of the lesson.');
  await button(sheet, 'Close full screen').click();
  await expect.poll(() => page.evaluate(() => document.fullscreenElement)).toBeNull();
  await expectPlaysPast(page, (await second(page)) + 1);
});

test('the transcript seeks, follows the video and can be read instead', async ({ open }) => {
  const page = await openLesson(open);
  await line(page, 2).click();
  await expectSecond(page, 3);
  await seekBar(page).fill('47');
  await button(page, 'Play').click();
  await expect(line(page, 17)).toHaveAttribute('aria-current', 'true');
  const box = page.getByRole('group', { name: 'Transcript lines' });
  const below = async () => (await line(page, 17).boundingBox()).y - (await box.boundingBox()).y;
  await expect.poll(below).toBeLessThan(150);

  await choose(page, 'Read instead');
  await expect(text(page, 'Step 1 of the lesson. Step 2 of the lesson.')).toBeVisible();
  expect(await media(page, 'paused')).toBe(true);
});

test('a video left paused resumes at that second, here and on another device', async ({ open }) => {
  const page = await openLesson(open);
  await seekBar(page).fill('23');
  await button(page, 'Play').click();
  await expectPlaysPast(page, 24);
  await button(page, 'Pause').click();
  const leftAt = await second(page);
  await page.reload();
  await expectSecond(page, leftAt);

  await expect.poll(async () => (await progress()).position).toBeCloseTo(leftAt, 0);
  const other = await openLesson(open);
  await expectSecond(other, leftAt);
  expect(await media(other, 'paused')).toBe(true);
});

test('a video left while playing resumes at that second', async ({ open }) => {
  const page = await openLesson(open);
  await button(page, 'Play').click();
  await expectPlaysPast(page, 2);
  await page.reload();
  await expectPlaysPast(page, 1.7);
  expect(await media(page, 'paused')).toBe(true);
});

test('a video watched to the end is finished and starts over', async ({ open }) => {
  const short = await publishVideo(doctor, clipPath('rotated.mov'));
  const page = await openLesson(open, short);
  expect([await media(page, 'videoWidth'), await media(page, 'videoHeight')]).toEqual([90, 160]);
  await button(page, 'Play').click();
  await expect(button(page, 'Play again')).toBeVisible();
  await expect.poll(() => progress(short)).toMatchObject({ finished: true, fraction: 1 });
  await button(page, 'Play again').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Play again')).toBeVisible();
  await expect.poll(() => progress(short)).toMatchObject({ position: 3 });
  expect(await second(await openLesson(open, short))).toBe(0);
});

test('replaying and dragging to the end add nothing to what was watched', async ({ open }) => {
  const page = await openLesson(open);
  let furthest = 0;
  for (let round = 0; round < 2; round += 1) {
    await line(page, 1).click();
    await button(page, 'Play').click();
    await expectPlaysPast(page, 2);
    await button(page, 'Pause').click();
    furthest = Math.max(furthest, await second(page));
  }
  await seekBar(page).fill('60');
  await expect.poll(progress).toMatchObject({ position: 60, finished: false });
  expect((await progress()).fraction * 60).toBeCloseTo(furthest, 0);
});

// Starts playing over a link that refuses everything past the first half of the file.
async function playUntilCut(open, refuse) {
  const page = await open(patient, '/me');
  const link = await trickle(page);
  link.answer = (route) =>
    Number(/\d+/.exec(route.request().headers().range)) > lesson.video.size / 2 &&
    refuse(route, link);
  await page.goto(`/app/learn/${lesson.id}`);
  await expectLoaded(page);
  await button(page, 'Speed 1×').click();
  await choose(page, '1.25× faster');
  await button(page, 'Play').click();
  await expectPlaysPast(page, 0.2);
  return { page, link };
}

async function expectCarriesOnFrom(page, at) {
  await expectPlaysPast(page, at + 1);
  expect(await media(page, 'playbackRate')).toBe(1.25);
  await button(page, 'Pause').click();
  await expect.poll(async () => (await progress()).watched.at(-1)?.[0]).toBeCloseTo(at, 0);
}

test('an expired ticket is replaced at the same second, with no sign-in', async ({ open }) => {
  const { page, link } = await playUntilCut(open, (route, { requests }) => {
    if (route.request().url() !== requests[0]) return false;
    return route.continue({ url: requests[0].replace(/\.\d{13}\./, '.1000000000000.') });
  });
  expect(await media(page, 'src')).toBe(link.requests[0]);
  await seekBar(page).fill('45');
  await expectCarriesOnFrom(page, 45);
  expect(await media(page, 'src')).not.toBe(link.requests[0]);
});

test('a dropped connection says so, then carries on at the same second', async ({ open }) => {
  const { page, link } = await playUntilCut(open, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
  await seekBar(page).fill('45');
  await expect(text(page, 'Waiting for a connection')).toBeVisible({ timeout: 40_000 });
  await expect(page.getByTestId('elapsed')).toHaveText('0:45');
  link.answer = null;
  await page.context().setOffline(false);
  await expectCarriesOnFrom(page, 45);
  await expect(page.getByText('Waiting for a connection')).toHaveCount(0);
});

test('the player works by keyboard alone', async ({ open }) => {
  const page = await openLesson(open);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await seekBar(page).focus();
  await press('ArrowRight', 'ArrowRight', 'Tab', 'Tab', 'Tab', 'Enter');
  await expectSecond(page, 12);
  await press('Shift+Tab', 'Space');
  await expectPlaysPast(page, 12.5);
  await press('Space', 'Tab', 'Tab', 'Tab', 'Tab', 'Enter');
  await expect(page.getByRole('dialog').locator('video')).toBeVisible();
  await press('Escape');
  await expect(button(page, 'Full screen')).toBeFocused();
  await press('Tab', 'Tab', 'Tab', 'Tab', 'Enter');
  await expectSecond(page, 3);
});

test('the player is accessible and clips nothing at 320 px with text doubled', async ({ open }) => {
  const page = await openLesson(
    open,
    await publishVideo(doctor, sample('mp4'), { captions: readFileSync(sample('vtt')) }),
  );
  await seekBar(page).fill('12');
  await expectAccessible(page);
  await squeeze(page);
  await expectNothingClipped(page);
  await expectAccessible(page);
  await button(page, 'Full screen').click();
  await expect(page.getByRole('dialog').getByTestId('caption')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Close full screen')).toBeInViewport({ ratio: 1 });
  await expectNothingClipped(page);
  await expectAccessible(page);
});
