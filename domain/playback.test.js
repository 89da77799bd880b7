import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  captionAt,
  clockTime,
  cueIndexAt,
  resumeSecond,
  spokenTime,
  transcriptParagraphs,
  wasPlayed,
} from './playback.js';
import { sizeInWords } from './videos.js';

const SEEDED = { seed: 8, numRuns: 200 };

test('a video resumes where it was left, and a finished one starts over', () => {
  assert.equal(resumeSecond({ position: 42.5, finished: false }, 60), 42.5);
  assert.equal(resumeSecond({ position: 56, finished: false }, 60), 56);
  assert.equal(resumeSecond({ position: 60, finished: false }, 60), 0);
  assert.equal(resumeSecond({ position: 56, finished: true }, 60), 0);
  assert.equal(resumeSecond({ position: 20, finished: true }, 60), 20);
});

test('playing counts as watching at any speed, and a jump does not', () => {
  assert.ok(wasPlayed({ from: 5, to: 11, elapsedSeconds: 3, speed: 2 }));
  assert.ok(!wasPlayed({ from: 5, to: 15, elapsedSeconds: 0.25, speed: 2 }));
  assert.ok(!wasPlayed({ from: 5, to: 4, elapsedSeconds: 0.25, speed: 1 }));
});

test('captions show during their cue only, and the transcript keeps its place between cues', () => {
  const cues = [
    { start: 1, end: 3, text: 'Sit\ndown' },
    { start: 2, end: 4, text: 'Yes' },
  ];
  const seconds = [0, 1, 2.5, 3, 9];
  assert.deepEqual(
    seconds.map((second) => captionAt(cues, second)),
    ['', 'Sit down', 'Sit down\nYes', 'Yes', ''],
  );
  assert.deepEqual(
    seconds.map((second) => cueIndexAt(cues, second)),
    [-1, 0, 1, 1, 1],
  );
});

test('the transcript as prose keeps every word in order', () => {
  const captions = fc.array(fc.lorem({ mode: 'sentences', maxCount: 2 }), { maxLength: 40 });
  const keepsWords = (texts) =>
    transcriptParagraphs(texts.map((text) => ({ text }))).join(' ') === texts.join(' ');
  fc.assert(fc.property(captions, keepsWords), SEEDED);
});

test('a clock time reads back as its whole seconds', () => {
  const readBack = (text) => text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  const seconds = fc.double({ min: 0, max: 14_400, noNaN: true });
  fc.assert(
    fc.property(seconds, (at) => readBack(clockTime(at)) === Math.floor(at)),
    SEEDED,
  );
  assert.deepEqual([5, 65, 3605].map(clockTime), ['0:05', '1:05', '1:00:05']);
  assert.deepEqual([0, 61, 7200].map(spokenTime), ['0 seconds', '1 minute 1 second', '2 hours']);
});

test('sizes are short and never zero', () => {
  assert.deepEqual([900, 650_000, 48e6, 2 ** 31].map(sizeInWords), [
    '0.1 MB',
    '0.6 MB',
    '46 MB',
    '2 GB',
  ]);
});
