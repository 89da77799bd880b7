import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seeded } from '../../testing/fuzzing.js';
import { isStorable } from '../http/schemas.js';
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
  'with no numbers and no blank rows': Buffer.from(SRT.replace(/^\n?[12]\n/gm, '')),
  'with dressed numbers': Buffer.from(SRT.replace(/^1$/m, '1.').replace(/^2$/m, '#2')),
  'with no hours, or no fraction': Buffer.from(
    SRT.replaceAll('00:00:', '00:').replaceAll(',000', ''),
  ),
  'with a colon, or many digits, for the fraction': Buffer.from(
    SRT.replace('03,500', '03:500').replace('04,000', '04.0000000'),
  ),
  'with the arrows that Word makes': Buffer.from(SRT.replace('-->', '→').replace('-->', '—>')),
  'with a Chinese keyboard’s colons': Buffer.from(
    SRT.replace('2\n00:00:04,000 --> 00:00:06,000', '00：00：04，000 --> 00：00：06，000'),
  ),
  'with screen coordinates': Buffer.from(SRT.replace('03,500', '03,500  X1:40 X2:600 Y1:20 Y2:50')),
  'with direction marks and a closing Ctrl-Z': Buffer.from(
    `${SRT.replace(/^(00|2)/gm, '\u202b$1')}\n\x1a`,
  ),
  'as two files joined': Buffer.from(`\uFEFF${SRT.replace(/^2$/m, '\uFEFF1')}`),
  'as WebVTT with names, notes, styles and settings': Buffer.from(
    'WEBVTT - lesson\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nNOTE checked\n00:01.000 is right\n\n' +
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
  assert.equal(textOf(`&#${'9'.repeat(400)};`), `&#${'9'.repeat(400)};`);
});

test('the styling of other formats is dropped too', () => {
  assert.equal(textOf('{y:i}5\\hg<BR>a day\\N<ruby>肾<rt>shèn</rt></ruby>'), '5 g\na day\n肾');
  assert.equal(textOf('Keep A <b and c> d'), 'Keep A <b and c> d');
});

test('a caption may begin a line with NOTE or hold an arrow', () => {
  assert.equal(textOf('Salt --> thirst\nNOTE the time'), 'Salt --> thirst\nNOTE the time');
  assert.equal(textOf('Move it from 8:00 -> 20:00'), 'Move it from 8:00 -> 20:00');
});

const faults = {
  'a mistyped time': [SRT.replace('00:00:04,000', '00:0O:04,000'), 6],
  'a short arrow': [SRT.replace('04,000 -->', '04,000 ->'), 6],
  'a seventieth second': [SRT.replace('00:00:06', '00:00:70'), 6],
  'an end before its start': [SRT.replace('00:00:06', '00:00:02'), 6],
  'missing times': [SRT.replace('00:00:04,000 --> 00:00:06,000\n', ''), 6],
  'words on the line of times': [SRT.replace('06,000\n', '06,000 '), 6],
  'frames in place of milliseconds': [SRT.replace('04,000', '04:12'), 6],
  'more hours than a number can hold': [SRT.replace('00:00:06', `${'9'.repeat(400)}:00:06`), 6],
  'SubStation styles': ['[Script Info]\nTitle: Lesson', 1],
  'UTF-16 text and no BOM': [Buffer.from(SRT, 'utf16le'), 1],
  'GBK text': [Buffer.concat([Buffer.from(SRT), Buffer.from('b2e2c1bf', 'hex')]), 9],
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
  assert.throws(() => read(SRT + '\n'.repeat(100_000)), /up to 100,000 lines/);
});

test('captions on a timeline that starts at one hour are refused for a short video', () => {
  const late = Buffer.from(SRT.replaceAll('00:00:', '01:00:'));
  assert.throws(() => readCaptions(late, 60), /start after the video ends/);
  assert.equal(readCaptions(late, 4000)[0].start, 3601);
});

test('any damage to a file gives cues that can be stored, or a refusal', () => {
  const piece = fc.constantFrom(
    ...['\n', '\n\n', '\r', '-->', ' ', '1', '9'.repeat(320), ':', ',', 'WEBVTT\n', 'NOTE ', '😀'],
    ...[
      '<i>',
      '<v ',
      '>',
      '{\\',
      '}',
      '&#0;',
      '&#xD800;',
      '\u2028',
      '\0',
      '00:07.000 --> 00:08.000',
    ],
  );
  const edit = fc.tuple(fc.nat(SRT.length), fc.nat(4), piece);
  const property = fc.property(fc.array(edit, { maxLength: 5 }), (edits) => {
    const file = edits.reduce(
      (text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut),
      SRT,
    );
    let cues = [];
    try {
      cues = read(file);
    } catch (error) {
      assert.ok(error.details?.fields.file, error.stack);
    }
    for (const { start, end, text } of cues) {
      assert.ok(start >= 0 && start <= end && end < 1e6 && isStorable(text));
    }
  });
  fc.assert(property, seeded(3000));
});
