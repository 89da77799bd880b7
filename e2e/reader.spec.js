import { publishItem } from '../testing/content.js';
import { boundPair } from '../testing/criticalValues.js';
import { expectAccessible, expectNothingClipped, squeeze } from './support/access.js';
import { answerDialog, button, choose, expect, people, test, text } from './support/app.js';
import { longBody, publishRichArticle } from './support/learn.js';

async function openRichArticle(open) {
  const { patient, doctor } = await boundPair(people);
  const page = await open(patient, `/learn/${(await publishRichArticle(doctor)).id}`);
  await text(page, 'Key points').waitFor();
  return page;
}

async function doubleText(page) {
  await button(page, 'Text size').click();
  await choose(page, '200%');
  await answerDialog(page, 'Done');
}

const gapAbove = async (page, words) =>
  (await text(page, words).boundingBox()).y - (await page.getByTestId('reader').boundingBox()).y;

async function expectAtTop(page, words) {
  await expect.poll(async () => Math.abs((await gapAbove(page, words)) - 30)).toBeLessThan(60);
}

test('the reader shows every kind of block in order, and HTML as text', async ({ open }) => {
  const page = await openRichArticle(open);
  await expect(page.getByTestId('reader')).toContainText(
    /Key points.*<b>Too much<\/b> is a danger & gives.*Small changes.*What to do.*information only.*responsible.*I understand/s,
  );
  await expect(page.getByRole('cell', { name: 'Popcorn' })).toBeVisible();
  const link = page.getByTestId('reader').getByRole('link');
  await expect(link).toHaveAttribute('href', 'https://example.org/foods');
  await expectAccessible(page);
  await button(page, 'Enlarge picture: A printed card').click();
  await expect(page.getByRole('dialog').getByText('A printed card')).toBeVisible();
});

test('the contents list and the picture work by keyboard', async ({ open }) => {
  const page = await openRichArticle(open);
  await button(page, 'Contents').press('Enter');
  await expectAccessible(page);
  await button(page, 'Foods to swap').press('Enter');
  await expect(page.getByRole('heading', { name: 'Foods to swap' })).toBeFocused();
  await expectAtTop(page, 'Foods to swap');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Larger')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('double text is remembered, and clips nothing at 320 px', async ({ open }) => {
  const page = await openRichArticle(open);
  await doubleText(page);
  await page.reload();
  await expect(text(page, 'Small changes')).toHaveCSS('font-size', '36px');
  await squeeze(page);
  await expect(text(page, 'Try: Popcorn')).toBeVisible();
  await expectNothingClipped(page);
  await expectAccessible(page);
});

test('it resumes at the same paragraph on another device at another text size', async ({
  open,
}) => {
  const { patient, doctor } = await boundPair(people);
  const { id } = await publishItem(doctor, { body: longBody });
  const progress = async () => (await patient.must.get(`/content/${id}`)).progress;
  const phone = await open(patient, `/learn/${id}`);
  await text(phone, 'Paragraph 25.').evaluate((paragraph) => paragraph.scrollIntoView());
  await expect.poll(async () => (await progress()).position).toBe(24);
  expect((await progress()).fraction).toBeLessThan(0.5);

  const tablet = await open(patient, `/learn/${id}`, { viewport: { width: 800, height: 900 } });
  await expectAtTop(tablet, 'Paragraph 25.');
  await doubleText(tablet);
  await expectAtTop(tablet, 'Paragraph 25.');
  await tablet.reload();
  await expectAtTop(tablet, 'Paragraph 25.');
  await button(tablet, 'Start again').click();
  await expect.poll(async () => (await progress()).position).toBe(0);
});

test('read aloud marks the paragraph, pauses and changes speed', async ({ open }) => {
  const page = await openRichArticle(open);
  // Headless Chromium has no voice, so the test ends each sentence itself.
  await page.evaluate(() => {
    window.spoken = [];
    window.speechSynthesis.speak = (utterance) => window.spoken.push(utterance);
  });
  const lastSpoken = () =>
    expect.poll(() => page.evaluate(() => window.spoken.map((u) => `${u.rate} ${u.text}`).at(-1)));
  const endSentence = () =>
    page.evaluate(() => window.spoken.at(-1).dispatchEvent(new Event('end')));

  await button(page, 'Read aloud').click();
  await lastSpoken().toBe('1 Key points');
  await endSentence();
  await expect(page.getByTestId('spoken')).toContainText('Boil vegetables.');
  await button(page, 'Pause').click();
  await endSentence();
  await button(page, 'Speed 1×').click();
  await button(page, 'Resume').click();
  await lastSpoken().toBe('0.75 Boil vegetables.');
  await button(page, 'Stop').click();
  await expect(page.getByTestId('spoken')).toHaveCount(0);
});
