import { HttpError } from './errors.js';

const MAX_DEPTH = 10;
const MAX_VALUES = 20_000;

/**
 * Refuses JSON that is too deep or too crowded, before it is parsed. A megabyte can hold half a
 * million values, and finding each one's fault would stall the server for most of a second.
 */
export function checkJsonLimits(json) {
  let [depth, values, inText] = [0, 1, false];
  for (let at = 0; at < json.length; at += 1) {
    const character = json[at];
    if (character === '"') inText = !inText;
    else if (inText) at += character === '\\' ? 1 : 0;
    else if (character === ',') values += 1;
    else if (character === '[' || character === '{') depth += 1;
    else if (character === ']' || character === '}') depth -= 1;

    if (depth > MAX_DEPTH) {
      return new HttpError(400, 'bad_request', `Nest JSON at most ${MAX_DEPTH} levels deep.`);
    }
    if (values > MAX_VALUES) {
      return new HttpError(413, 'too_large', `Send at most ${MAX_VALUES} values at a time.`);
    }
  }
  return null;
}
