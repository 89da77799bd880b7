import { decodeHTMLStrict } from 'entities';
import { parseSync, parseTimestamps, RE_TIMESTAMP } from 'subtitle';
import { invalid } from '../../http/errors.js';

export const MAX_CAPTION_BYTES = 1024 * 1024;
const MAX_CUES = 10_000;
const MAX_LINE_LENGTH = 1000;

const MEANT_AS_TIMES = /\d:\d.*->|->.*\d:\d|^\d+:\d\d(:\d\d)?[,.]\d{3}/;
const VTT_SIDE_BLOCK = /^(WEBVTT|NOTE|STYLE|REGION)(\s|$)/;
const NUMBER = /^\d+$/;
// Only tags that caption formats define, so that "<5 g" and "<low>" stay in the text.
const MARKUP =
  /<\/?(?:[biusvc]|em|strong|font|span|lang|ruby|rt)(?:[.\s][^<>]*)?>|<[\d:]+\.\d{3}>|\{\\[^{}]*\}|\{\/?[biu]\}/gi;
const TIMES_EXAMPLE = 'Write times like 00:01:05,000 --> 00:01:08,500.';

const refusal = (problem, line) => invalid({ file: line ? `Line ${line}: ${problem}` : problem });

// Turns an SRT or WebVTT file into [{start, end, text}]: seconds, plain text, in order of time.
export function readCaptions(bytes) {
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
  return cues.sort((a, b) => a.start - b.start);
}

function decodeLines(bytes) {
  const encoding = { fffe: 'utf-16le', feff: 'utf-16be' }[
    Buffer.from(bytes.subarray(0, 2)).toString('hex')
  ];
  const lines = new TextDecoder(encoding).decode(bytes).split(/\r{0,2}\n|\r/);
  const unreadable = lines.findIndex((line) => line.includes('\uFFFD') || line.includes('\0'));
  if (unreadable >= 0) {
    throw refusal(
      'this is not Unicode text. Save the file as UTF-8 and choose it again.',
      unreadable + 1,
    );
  }
  return lines.map((line) => line.trim());
}

// The parser takes a mistyped time or a cue's name for caption text, without complaint. So each
// line is checked here, where its number is known, and only times and text are passed on.
function checkedCueLines(lines) {
  const isVtt = /^WEBVTT/.test(lines.find(Boolean));
  const kept = [];
  let inSideBlock = false;
  let awaitsText = false;
  lines.forEach((line, index) => {
    const startsBlock = !lines[index - 1];
    if (!line) return;
    if (line.length > MAX_LINE_LENGTH)
      throw refusal('this line is too long for a caption.', index + 1);
    if (startsBlock) inSideBlock = isVtt && VTT_SIDE_BLOCK.test(line);
    if (MEANT_AS_TIMES.test(line)) {
      kept.push(...(kept.length ? [''] : []), checkedTimes(line, index + 1));
      inSideBlock = false;
      awaitsText = true;
    } else if (!inSideBlock && !namesNextCue(lines, index, isVtt)) {
      if (kept.length === 0 || (startsBlock && !awaitsText && NUMBER.test(line))) {
        const faulty = NUMBER.test(line) && lines[index + 1] ? index + 2 : index + 1;
        throw refusal(`the caption's times are missing. ${TIMES_EXAMPLE}`, faulty);
      }
      // Indented, or the parser drops a caption that begins with the word NOTE.
      kept.push(` ${line}`);
      awaitsText = false;
    }
  });
  return kept;
}

function namesNextCue(lines, index, isVtt) {
  const startsBlock = !lines[index - 1];
  const timesAt = (at) => MEANT_AS_TIMES.test(lines[at]?.slice(0, MAX_LINE_LENGTH) ?? '');
  if (timesAt(index + 1)) return NUMBER.test(lines[index]) || (isVtt && startsBlock);
  return startsBlock && NUMBER.test(lines[index]) && !lines[index + 1] && timesAt(index + 2);
}

function checkedTimes(line, number) {
  const times = line
    .replace(/\s+/g, ' ')
    .replace(/ ?--> ?/, ' --> ')
    .replace(/(:\d\d?[,.])(\d\d?)\b/g, (_, head, fraction) => head + fraction.padEnd(3, '0'));
  if (!RE_TIMESTAMP.test(times) || /:[6-9]\d[:,.]/.test(times)) {
    throw refusal(`"${line.slice(0, 60)}" is not a pair of times. ${TIMES_EXAMPLE}`, number);
  }
  const { start, end } = parseTimestamps(times);
  if (end < start) throw refusal('this caption ends before it starts.', number);
  return times;
}

function plainText(text) {
  return decodeHTMLStrict(text.replace(/<br ?\/?>|\\N/g, '\n').replace(MARKUP, ''))
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
