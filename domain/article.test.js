import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seeded } from '../testing/fuzzing.js';
import { parseArticle, pictureMarkdown, picturesOf, readingBlocks } from './article.js';
import { blockText, contentsOf, readingMinutes, speechOf } from './articleText.js';

const KEY = '0b9f6a52-6a0e-4d0c-9d55-1f2a3b4c5d6e';
const textOf = (markdown) => parseArticle(markdown).map(blockText).join('\n');
const linksOf = (blocks) =>
  [...JSON.stringify(blocks).matchAll(/"href":"(.*?)"/g)].map((m) => m[1]);

test('headings, lists, quotes, tables and pictures become blocks', () => {
  const blocks = parseArticle(
    `## Salt\n\n3. One\n   - Inner\n4. Two\n\n> Quote\n\n|Food|mg|\n|-|-|\n|Rice|1|\n\nSee ![A plate](/files/${KEY}) here`,
  );
  assert.deepEqual(
    blocks.map((block) => block.type),
    ['heading', 'list', 'quote', 'table', 'paragraph', 'picture', 'paragraph'],
  );
  const items = blocks[1].items.map(({ marker, depth }) => `${depth}${marker}`);
  assert.deepEqual(items, ['03.', '1•', '04.']);
  assert.equal(blockText(blocks[3]), 'Food: Rice, mg: 1');
});

test('HTML stays text, and entities are decoded once', () => {
  const html = '<script>alert(1)</script> <img src=x onerror=y>';
  assert.equal(textOf(html), html);
  assert.equal(textOf('K &lt; 5 &amp; Na &#8805; 1 &amp;lt; &#38;lt;'), 'K < 5 & Na ≥ 1 &lt; &lt;');
});

test('an entity whose number is too long to read stays as text', () => {
  const entity = `&#${'9'.repeat(400)};`;
  assert.equal(textOf(`${entity} [a](http://a.example/${entity})`), `${entity} a`);
});

test('ranges with a tilde and Chinese bold read as they were meant', () => {
  assert.equal(textOf('每天3~5克，或1~2勺'), '每天3~5克，或1~2勺');
  assert.deepEqual(parseArticle('**注意：**不要')[0].spans, [
    { bold: true, text: '注意：' },
    { text: '不要' },
  ]);
});

test('only web links and our own pictures survive', () => {
  const blocks = parseArticle(
    '[a](javascript:alert(1)) [b](https://a.example/?x=1&amp;y) [c](tel:1) ![d](https://a.example/d.png) ![e](/files/../../me)',
  );
  assert.deepEqual(linksOf(blocks), ['https://a.example/?x=1&y']);
  assert.deepEqual(picturesOf(blocks), []);
  assert.equal(blockText(blocks[0]), 'a b c d e');
});

test('a description with brackets survives the trip through Markdown', () => {
  const description = 'Salt [1 tsp] *a day*';
  assert.deepEqual(parseArticle(pictureMarkdown(KEY, description)), [
    { type: 'picture', key: KEY, description },
  ]);
});

test('key points come first and what to do last; a patient story is plain text', () => {
  const item = { keyPoints: ['Less salt', ' '], body: '# Why\n\nText', whatToDo: 'Weigh daily' };
  assert.deepEqual(contentsOf(readingBlocks({ ...item, kind: 'article' })), [
    { index: 0, level: 2, title: 'Key points' },
    { index: 2, level: 2, title: 'Why' },
    { index: 4, level: 2, title: 'What to do' },
  ]);
  assert.deepEqual(readingBlocks({ ...item, kind: 'experience' }).map(blockText), [
    '# Why',
    'Text',
  ]);
});

test('minutes count English words and Chinese characters', () => {
  assert.equal(readingMinutes(parseArticle('word '.repeat(540))), 3);
  assert.equal(readingMinutes(parseArticle('少吃盐，'.repeat(220))), 3);
});

test('speech goes a sentence at a time, in the language of each block', () => {
  assert.deepEqual(speechOf(parseArticle('Keep under 5.5. Ask us.\n\n少吃盐。多休息。')), [
    { index: 0, language: 'en-GB', text: 'Keep under 5.5.' },
    { index: 0, language: 'en-GB', text: 'Ask us.' },
    { index: 1, language: 'zh-CN', text: '少吃盐。' },
    { index: 1, language: 'zh-CN', text: '多休息。' },
  ]);
});

test('deep nesting and oversized text are kept as text', () => {
  const deep = ['>'.repeat(4000), '- '.repeat(2000), '*'.repeat(2000), 'a'.repeat(60000)];
  for (const prefix of deep) assert.match(textOf(`${prefix}kept${'*'.repeat(900)}`), /kept/);
});

test('marks stop being paired after a flood of lone ones, but not after a few', () => {
  const lastSpan = (before) => parseArticle(`${before}\n\n*kept*`).at(-1).spans.at(-1);
  assert.deepEqual(lastSpan('Take 2 *a day. '.repeat(50)), { italic: true, text: 'kept' });
  assert.deepEqual(lastSpan('[*a'.repeat(1600)), { text: '*kept*' });
});

test('any mix of syntax parses, links only to the web and is spoken without losing a character', () => {
  const piece = fc.constantFrom(
    ...['\n', '\n\n', '> ', '- ', '1. ', '# ', '**', '_', '`', '```', '|', '|-|', '    ', '[ ] '],
    ...['[', '](', ')', '![', '<b>', '&amp;', 'javascript:x', 'http://a.b', `/files/${KEY}`],
    ...['word', '盐', '. ', 'x'.repeat(150), '> > > > > '],
    ...[
      '*',
      '\\',
      '\t',
      '<',
      '>',
      '=',
      '---',
      '\r',
      '&#0;',
      '&#10;',
      '😀',
      '\u00a0',
      'a|b\n-|-\n',
      '- [x] ',
    ],
  );
  const squeeze = (text) => text.replace(/Picture:|\s/g, '');
  const property = fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
    const blocks = parseArticle(pieces.join(''));
    for (const href of linksOf(blocks)) assert.match(href, /^https?:\/\//);
    const spoken = speechOf(blocks).map((utterance) => utterance.text);
    assert.ok(spoken.every((text) => text.length <= 200));
    assert.equal(squeeze(spoken.join('')), squeeze(blocks.map(blockText).join('')));
  });
  fc.assert(property, seeded(1000));
});
