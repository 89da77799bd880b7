// The parser takes a mistyped time or a cue's name for caption text, without complaint. So each
// line is checked here, where its number is known, and only times and text are passed on.
import { parseTimestamps } from 'subtitle';
import { invalid } from '../../http/errors.js';

const MAX_LINE_LENGTH = 1000;

const ARROW = /[-–—]>|→/;
const EXACT_TIME = /\d:\d\d?[:,.]\d/;
const STARTS_AS_TIMES = /^\d+:\d\d(\s*-->|(:\d\d)?[,.]\d{3})/;
const TIME = String.raw`((?:\d{1,2}:)?[0-5]?\d:[0-5]?\d|[6-9]\d:[0-5]\d)(?:[,.] ?(\d+)|:(\d{3}))?`;
// Settings, such as "line:90%" or "X1:40", may follow. Words may not, or they would be lost.
const TIMES = new RegExp(String.raw`^${TIME} ?(?:(?:--|[–—])>|→) ?${TIME}(?: \w+: ?\S+)*$`);
const VTT_SIDE_BLOCK = /^(WEBVTT|NOTE|STYLE|REGION)(\s|$)/;
const NUMBER = /^\d+$/;
const DRESSED_NUMBER = /^#\d+$|^\d+\.$/;
const TIMES_EXAMPLE = 'Write times like 00:01:05,000 --> 00:01:08,500.';
const NOT_CAPTIONS = `this is not how an SRT or WebVTT file starts. Save the captions as one of those. ${TIMES_EXAMPLE}`;

export const captionRefusal = (problem, line) =>
  invalid({ file: line ? `Line ${line}: ${problem}` : problem });

// "Take it 8:00 -> 20:00" is a caption.
const isMeantAsTimes = (line) =>
  STARTS_AS_TIMES.test(line) || (ARROW.test(line) && EXACT_TIME.test(line));

function checkedTimes(line, number) {
  const parts = TIMES.exec(line.normalize('NFKC').replace(/\s+/g, ' '));
  if (!parts) {
    const shown = line.slice(0, 60).toWellFormed();
    throw captionRefusal(`"${shown}" is not a pair of times. ${TIMES_EXAMPLE}`, number);
  }
  const times = [parts.slice(1, 4), parts.slice(4, 7)]
    .map(([clock, fraction, ms]) => `${clock},${(fraction ?? ms ?? '').padEnd(3, '0').slice(0, 3)}`)
    .join(' --> ');
  const { start, end } = parseTimestamps(times);
  if (end < start) throw captionRefusal('this caption ends before it starts.', number);
  return times;
}

export function checkedCueLines(lines) {
  const tooLong = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (tooLong >= 0) throw captionRefusal('this line is too long for a caption.', tooLong + 1);
  const isVtt = /^WEBVTT/.test(lines.find(Boolean));
  const hasTimes = lines.map((line) => isMeantAsTimes(line.normalize('NFKC')));
  const isNumbered = NUMBER.test(lines.slice(0, hasTimes.indexOf(true)).findLast(Boolean));

  function namesNextCue(index) {
    const line = lines[index];
    if (lines[index - 1]) return isNumbered && hasTimes[index + 1] && NUMBER.test(line);
    if (hasTimes[index + 1]) return isVtt || NUMBER.test(line) || DRESSED_NUMBER.test(line);
    return isNumbered && NUMBER.test(line) && !lines[index + 1] && hasTimes[index + 2];
  }

  const kept = [];
  let inSideBlock = false;
  let awaitsText = false;
  lines.forEach((line, index) => {
    const startsBlock = !lines[index - 1];
    if (!line) return;
    if (startsBlock) inSideBlock = isVtt && VTT_SIDE_BLOCK.test(line);
    if (inSideBlock && !line.includes('-->')) return;
    if (hasTimes[index]) {
      kept.push(...(kept.length ? [''] : []), checkedTimes(line, index + 1));
      inSideBlock = false;
      awaitsText = true;
    } else if (!inSideBlock && !namesNextCue(index)) {
      if (NUMBER.test(line) && (kept.length === 0 || (startsBlock && !awaitsText))) {
        const faulty = lines[index + 1] ? index + 2 : index + 1;
        throw captionRefusal(`the caption's times are missing. ${TIMES_EXAMPLE}`, faulty);
      }
      if (kept.length === 0) throw captionRefusal(NOT_CAPTIONS, index + 1);
      // Indented, or the parser drops a caption that begins with the word NOTE.
      kept.push(` ${line}`);
      awaitsText = false;
    }
  });
  return kept;
}
