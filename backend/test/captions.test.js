import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCaptions } from '../modules/videos/captions.js';

const SRT = `1
00:00:01,000 --> 00:00:03,500
Sit down and rest.

2
00:00:04,000 --> 00:00:06,000
测量血压
120
`;
const CUES = [
  { start: 1, end: 3.5, text: 'Sit down and rest.' },
  { start: 4, end: 6, text: '测量血压\n120' },
];
const read = (text) => readCaptions(Buffer.from(text));
const textOf = (caption) => read(`1\n00:00:01,000 --> 00:00:02,000\n${caption}\n`)[0].text;

const savedForms = {
  'as UTF-8': Buffer.from(SRT),
  'by Notepad, with a BOM and CRLF': Buffer.from(`\uFEFF${SRT.replaceAll('\n', '\r\n')}`),
  'as UTF-16': Buffer.from(`\uFEFF${SRT}`, 'utf16le'),
  'as big-endian UTF-16': Buffer.from(`\uFEFF${SRT}`, 'utf16le').swap16(),
  'with old Mac line ends': Buffer.from(SRT.replaceAll('\n', '\r')),
  'with extra blank rows and spaces': Buffer.from(`\n\n${SRT.replaceAll('\n\n', ' \n \n\n')}\n\n`),
  'with no blank rows': Buffer.from(SRT.replaceAll('\n\n', '\n')),
  'with loose times': Buffer.from(
    SRT.replace('00:00:01,000 --> 00:00:03,500', '0:00:01.0-->0:00:03.5'),
  ),
  'as WebVTT with names, notes, styles and settings': Buffer.from(
    'WEBVTT - lesson\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nNOTE checked\ntwice\n\n' +
      'second part\n00:04.000 --> 00:06.000 align:start line:90%\n<v Dr Li>测量血压</v>\n120\n\n' +
      '00:01.000 --> 00:03.500\nSit <00:02.000><c.loud>down</c> and rest.',
  ),
};
for (const [form, bytes] of Object.entries(savedForms)) {
  test(`captions saved ${form} give the same cues`, () => {
    assert.deepEqual(readCaptions(bytes), CUES);
  });
}

test('tags are dropped and entities decoded, while comparisons stay', () => {
  assert.equal(textOf('{\\an8}<font color="#fff"><i>Salt</i> &amp; water</font>'), 'Salt & water');
  assert.equal(textOf('Salt <5 g, urine >500 mL, &lt;b&gt;'), 'Salt <5 g, urine >500 mL, <b>');
});

test('a caption may begin a line with NOTE or hold an arrow', () => {
  assert.equal(textOf('Salt --> thirst\nNOTE the time'), 'Salt --> thirst\nNOTE the time');
});

const faults = {
  'a mistyped time': [SRT.replace('00:00:04,000', '00:0O:04,000'), 6],
  'a short arrow': [SRT.replace('04,000 -->', '04,000 ->'), 6],
  'a seventieth second': [SRT.replace('00:00:06', '00:00:70'), 6],
  'an end before its start': [SRT.replace('00:00:06', '00:00:02'), 6],
  'missing times': [SRT.replace('00:00:04,000 --> 00:00:06,000\n', ''), 6],
  'prose in place of captions': ['\nDear patient,\nplease rest.', 2],
  'Windows-1252 text': [Buffer.from(SRT.replace('rest', 'café'), 'latin1'), 3],
};
for (const [fault, [file, line]] of Object.entries(faults)) {
  test(`a file with ${fault} is refused with the line`, () => {
    assert.throws(() => read(file), { statusCode: 400, message: new RegExp(`^Line ${line}: `) });
  });
}

test('an empty file and an oversize file are refused', () => {
  assert.throws(() => read('WEBVTT\n\n'), /holds no captions/);
  assert.throws(() => read(SRT.repeat(20_000)), /up to 1 MB/);
});
