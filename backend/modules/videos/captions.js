import { parseSync } from 'subtitle';
import { decodeEntities } from '../../../domain/entities.js';
import { captionRefusal as refusal, checkedCueLines } from './captionLines.js';

export const MAX_CAPTION_BYTES = 1024 * 1024;
const MAX_CUES = 10_000;
const HOUR_SECONDS = 3600;
const MAX_LINES = 100_000;

// Only tags that caption formats define, so that "<5 g" and "<low>" stay in the text.
const MARKUP = new RegExp(
  [
    /<rt>[^<>]*<\/rt>/,
    /<\/?(?:[biusc]|em|strong|ruby|rt)(?:\.[^<>\s]*)?>/,
    /<\/?(?:v|font|span|lang)(?:[.\s][^<>]*)?>/,
    /<[\d:]+\.\d{3}>/,
    /\{\\[^{}]*\}|\{\/?[biu]\}|\{y:[bius,]+\}/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);
// DOS editors end a file with Ctrl-Z, and editors for Arabic and Hebrew wrap lines in direction marks.
const INVISIBLE = /[^\P{Cc}\s]|^[\u200e\u200f\u202a-\u202e]+(?=\d)/gu;

// Turns an SRT or WebVTT file into [{start, end, text}]: seconds, plain text, in order of time.
export function readCaptions(bytes, videoSeconds = Infinity) {
  if (bytes.length > MAX_CAPTION_BYTES) throw refusal('A caption file can be up to 1 MB.');
  const cues = parseSync(checkedCueLines(decodeLines(bytes)).join('\n'))
    .map(({ data }) => ({
      start: data.start / 1000,
      end: data.end / 1000,
      text: plainText(data.text),
    }))
    .filter((cue) => cue.text);
  if (cues.length === 0)
    throw refusal('This file holds no captions. Choose an SRT or WebVTT file.');
  if (cues.length > MAX_CUES) throw refusal('A video can have up to 10,000 captions.');
  cues.sort((a, b) => a.start - b.start);
  // Film editors start their timeline at 01:00:00, and such captions would never be seen.
  if (cues[0].start >= Math.max(HOUR_SECONDS, videoSeconds)) {
    throw refusal('These captions start after the video ends. Export them from 00:00:00.');
  }
  return cues;
}

function decodeLines(bytes) {
  const encoding = { fffe: 'utf-16le', feff: 'utf-16be' }[
    Buffer.from(bytes.subarray(0, 2)).toString('hex')
  ];
  const lines = new TextDecoder(encoding).decode(bytes).split(/\r{0,2}\n|\r/, MAX_LINES + 1);
  const unreadable = lines.findIndex((line) => line.includes('\uFFFD') || line.includes('\0'));
  if (unreadable >= 0) {
    throw refusal(
      'this is not Unicode text. Save the file as UTF-8 and choose it again.',
      unreadable + 1,
    );
  }
  if (lines.length > MAX_LINES) throw refusal('A caption file can have up to 100,000 lines.');
  return lines.map((line) => line.replace(INVISIBLE, '').trim());
}

function plainText(text) {
  const spaced = text.replace(/<br ?\/?>|\\n/gi, '\n').replaceAll('\\h', ' ');
  return decodeEntities(spaced.replace(MARKUP, ''))
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
