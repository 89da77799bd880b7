import { FINISHED_FRACTION } from './progress.js';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 2];
export const SKIP_SECONDS = 10;
const CLOCK_SLACK_SECONDS = 0.75;
const PARAGRAPH_CHARACTERS = 200;

/** A video left at its end starts over. One being watched again resumes like any other. */
export function resumeSecond({ position, finished }, duration) {
  const atEnd = position >= (finished ? duration * FINISHED_FRACTION : duration - 1);
  return atEnd ? 0 : position;
}

/** Whether playing alone can have moved the video that far in that time. A jump is not watching. */
export const wasPlayed = ({ from, to, elapsedSeconds, speed }) =>
  to >= from && to - from <= elapsedSeconds * speed + CLOCK_SLACK_SECONDS;

/** The last cue that has begun, or -1. */
export function cueIndexAt(cues, second) {
  // A player lands up to a frame before the second that it was sent to.
  const next = cues.findIndex((cue) => cue.start > second + 0.05);
  return (next === -1 ? cues.length : next) - 1;
}

export const oneLine = (text) => text.replace(/\n/g, ' ');

/** Cues may overlap, as when two people speak. */
export const captionAt = (cues, second) =>
  cues
    .slice(0, cueIndexAt(cues, second) + 1)
    .filter((cue) => second < cue.end)
    .map((cue) => oneLine(cue.text))
    .join('\n');

/** The cues as prose, broken where a sentence ends. Captions with no full stops break by length. */
export function transcriptParagraphs(cues) {
  const paragraphs = [];
  let open = '';
  for (const { text } of cues) {
    open = `${open} ${oneLine(text)}`.trim();
    if (open.length >= PARAGRAPH_CHARACTERS * (/[.!?。！？]$/.test(open) ? 1 : 3)) {
      paragraphs.push(open);
      open = '';
    }
  }
  return open ? [...paragraphs, open] : paragraphs;
}

const clockParts = (seconds) => [seconds / 3600, (seconds / 60) % 60, seconds % 60].map(Math.floor);

export function clockTime(seconds) {
  const [hours, ...rest] = clockParts(seconds);
  const [first, ...others] = hours ? [hours, ...rest] : rest;
  return [first, ...others.map((part) => String(part).padStart(2, '0'))].join(':');
}

export function spokenTime(seconds) {
  const words = clockParts(seconds).flatMap((count, at) =>
    count ? `${count} ${['hour', 'minute', 'second'][at]}${count === 1 ? '' : 's'}` : [],
  );
  return words.join(' ') || '0 seconds';
}
