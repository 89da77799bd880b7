import { readdirSync } from 'node:fs';
import { visitSignIn } from '../testing/signInVisit.js';
import { expect, test } from './support/app.js';

test('sign-in needs only its own script, with Brotli, and a repeat visit is cached', async ({
  context,
  baseURL,
}) => {
  const first = await visitSignIn(context, baseURL);
  const scripts = first.filter(({ type }) => type === 'Script');
  expect(new Set(scripts.map(({ encoding }) => encoding))).toEqual(new Set(['br']));
  expect(scripts.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThanOrEqual(330_000);
  expect(first.filter(({ type }) => type === 'Font')).toHaveLength(1);

  const repeat = await visitSignIn(context, baseURL);
  expect(repeat.filter(({ type }) => type === 'Script')).toHaveLength(scripts.length);
  // The page is checked each time, so that a new version is seen at once.
  const sent = repeat.filter(({ bytes }) => bytes > 0);
  expect(sent.filter(({ type }) => ['Script', 'Font', 'Image'].includes(type))).toEqual([]);
  expect(sent.map(({ type }) => type)).toContain('Document');
});

test('the whole build holds one font', () => {
  const files = readdirSync(new URL('../web', import.meta.url), { recursive: true });
  expect(files.filter((name) => /\.(ttf|otf|woff2?)$/.test(name))).toHaveLength(1);
});
