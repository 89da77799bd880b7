import { Lexer, Tokenizer } from 'marked';

const ARTICLE_LIMITS = { characters: 50000, paragraph: 5000, columns: 8, nesting: 8 };

const WASTED_SEARCH_LIMIT = 200_000;
const OPENS_EMPHASIS = /^[*_]\S/;

export const paragraphsOf = (source) => source.split(/\n[^\S\n]*\n/);

/**
 * Why this text is not parsed as Markdown, or null. Some of marked's rules cost the square of a
 * paragraph's length, so bounding each paragraph keeps the cost of the whole linear.
 */
export function shapeProblem(source) {
  const { characters, paragraph, columns } = ARTICLE_LIMITS;
  if (source.length > characters) return `Keep the text within ${characters} characters.`;
  if (paragraphsOf(source).some((text) => text.length > paragraph)) {
    return `One paragraph is over ${paragraph} characters. Split it with an empty line.`;
  }
  if (source.split('\n').some((line) => line.split('|').length > columns + 2)) {
    return `A table can have at most ${columns} columns.`;
  }
  return null;
}

// A rule that matches nothing leaves its syntax as text. "5~10 g" is a range, not a deletion.
class TextOnlyTokenizer extends Tokenizer {
  html() {}
  tag() {}
  def() {}
  del() {}

  // A mark with no partner costs a search of the rest of its paragraph, and a page of them took
  // seconds. Once those searches have used up their allowance, the remaining marks stay as text.
  emStrong(source, ...rest) {
    if (this.wasted > WASTED_SEARCH_LIMIT) return undefined;
    const token = super.emStrong(source, ...rest);
    if (!token && OPENS_EMPHASIS.test(source)) this.wasted = (this.wasted ?? 0) + source.length;
    return token;
  }
}

// marked recurses once per level of nesting, and overflows the stack on a long run of ">".
class ShallowLexer extends Lexer {
  descend(source, tokens, lex) {
    if (this.depth >= ARTICLE_LIMITS.nesting) {
      tokens.push({ type: 'text', raw: source, text: source });
      return tokens;
    }
    this.depth += 1;
    const result = lex();
    this.depth -= 1;
    return result;
  }

  blockTokens(source, tokens = [], ...rest) {
    return this.descend(source, tokens, () => super.blockTokens(source, tokens, ...rest));
  }

  inlineTokens(source, tokens = []) {
    return this.descend(source, tokens, () => super.inlineTokens(source, tokens));
  }

  lex(source) {
    this.depth = 0;
    return super.lex(source);
  }
}

export function lexArticle(source) {
  return new ShallowLexer({ gfm: true, tokenizer: new TextOnlyTokenizer() }).lex(source);
}
