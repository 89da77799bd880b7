import { lexArticle, paragraphsOf, shapeProblem } from './articleLexer.js';
import { spanText, toSpans } from './articleSpans.js';

export const pictureMarkdown = (key, description) =>
  `![${description.replace(/\s+/g, ' ').replace(/[\\[\]*_`]/g, '\\$&')}](/files/${key})`;

/** A picture inside a sentence becomes a block of its own, between the two halves. */
function splitAtPictures(type, spans) {
  const blocks = [{ type, spans: [] }];
  for (const span of spans) {
    if (span.pictureKey) {
      const picture = { type: 'picture', key: span.pictureKey, description: span.text.trim() };
      blocks.push(picture, { type, spans: [] });
    } else blocks[blocks.length - 1].spans.push(span);
  }
  return blocks.filter((block) => !block.spans || spanText(block.spans).trim() !== '');
}

// Lists, tables and headings hold only text, so their pictures are shown after them.
function withPicturesAfter(block, spans) {
  const pictures = spans.filter((span) => span.pictureKey);
  return [block, ...splitAtPictures('paragraph', pictures)];
}

function listItems(list, depth) {
  return list.items.flatMap((item, index) => {
    const own = item.tokens.filter((token) => !['list', 'space'].includes(token.type));
    const spans = own.flatMap((token, at) => {
      const startsLine = at > 0 && own[at - 1].type !== 'checkbox';
      return [...(startsLine ? [{ text: '\n' }] : []), ...toSpans([token])];
    });
    const nested = item.tokens.filter((token) => token.type === 'list');
    return [
      { marker: list.ordered ? `${list.start + index}.` : '•', depth, spans },
      ...nested.flatMap((inner) => listItems(inner, depth + 1)),
    ];
  });
}

function tokenBlocks(token, textType) {
  switch (token.type) {
    case 'space':
    case 'hr':
      return [];
    case 'heading': {
      const spans = toSpans(token.tokens);
      if (spanText(spans).trim() === '') return splitAtPictures(textType, spans);
      return withPicturesAfter({ type: 'heading', level: token.depth <= 2 ? 2 : 3, spans }, spans);
    }
    case 'blockquote':
      return token.tokens.flatMap((inner) => tokenBlocks(inner, 'quote'));
    case 'list': {
      const items = listItems(token, 0);
      const spans = items.flatMap((item) => item.spans);
      return withPicturesAfter({ type: 'list', items }, spans);
    }
    case 'table': {
      const cells = (row) => row.map((cell) => toSpans(cell.tokens));
      const table = { type: 'table', header: cells(token.header), rows: token.rows.map(cells) };
      return withPicturesAfter(table, [table.header, ...table.rows].flat(2));
    }
    case 'code':
      return splitAtPictures(textType, [{ text: token.text }]);
    default:
      return splitAtPictures(textType, toSpans([token]));
  }
}

const plainBlocks = (source) =>
  paragraphsOf(source).flatMap((text) => splitAtPictures('paragraph', [{ text: text.trim() }]));

/** Markdown to a flat list of blocks. Text past the limits is kept, as plain paragraphs. */
export function parseArticle(markdown) {
  const source = (markdown ?? '').replace(/\r\n?/g, '\n');
  if (shapeProblem(source)) return plainBlocks(source);
  return lexArticle(source).flatMap((token) => tokenBlocks(token, 'paragraph'));
}

function section(name, title, blocks) {
  if (blocks.length === 0) return [];
  const heading = { type: 'heading', level: 2, spans: [{ text: title }] };
  return [heading, ...blocks].map((block) => ({ ...block, section: name }));
}

/**
 * Everything that the reader shows, in order. A place in an article is an index into this list,
 * so it is the same on every device and at every text size.
 */
export function readingBlocks({ kind, keyPoints, body, whatToDo }) {
  if (kind === 'experience') return plainBlocks(body ?? '');
  const items = (keyPoints ?? [])
    .filter((point) => point.trim() !== '')
    .map((text) => ({ marker: '•', depth: 0, spans: [{ text }] }));
  return [
    ...section('keyPoints', 'Key points', items.length > 0 ? [{ type: 'list', items }] : []),
    ...parseArticle(body),
    ...section('whatToDo', 'What to do', parseArticle(whatToDo)),
  ];
}

export const picturesOf = (blocks) => blocks.filter((block) => block.type === 'picture');
