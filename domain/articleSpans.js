import { decodeEntities } from './entities.js';

const WEB_ADDRESS = /^https?:\/\/[^\s/]\S*$/i;
const OWN_PICTURE = /^\/files\/([\w-][\w.-]{7,99})$/;
// CommonMark leaves **注意：**不要 unmarked, because Chinese puts no space after punctuation.
const UNSPACED_BOLD = /\*\*([^*\s][^*]*)\*\*/;

export const spanText = (spans) => spans.map((span) => span.text).join('');

function textSpans(text, style) {
  return decodeEntities(text)
    .split(UNSPACED_BOLD)
    .map((part, index) => ({ ...style, ...(index % 2 === 1 && { bold: true }), text: part }))
    .filter((span) => span.text !== '');
}

function tokenSpans(token, style) {
  switch (token.type) {
    case 'strong':
      return toSpans(token.tokens, { ...style, bold: true });
    case 'em':
      return toSpans(token.tokens, { ...style, italic: true });
    case 'link': {
      const href = decodeEntities(token.href);
      return toSpans(token.tokens, WEB_ADDRESS.test(href) ? { ...style, href } : style);
    }
    case 'image': {
      const pictureKey = OWN_PICTURE.exec(token.href)?.[1];
      const text = spanText(toSpans(token.tokens));
      return [pictureKey ? { pictureKey, text } : { ...style, text }];
    }
    case 'br':
      return [{ text: '\n' }];
    case 'escape':
    case 'codespan':
      return [{ ...style, text: token.text }];
    default:
      return token.tokens ? toSpans(token.tokens, style) : textSpans(token.raw, style);
  }
}

/** Flattens marked's inline tokens to `{text, bold?, italic?, href?, pictureKey?}`. */
export function toSpans(tokens, style = {}) {
  return tokens.flatMap((token) => tokenSpans(token, style));
}
