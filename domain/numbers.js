// Numbers as people type them. Each reader returns { value } or { error }, a sentence for the field.

const MAX_LENGTH = 16;
// The zeros of the full-width, Arabic, Persian and Devanagari digits that phone keypads produce.
const ZEROS = [0xff10, 0x0660, 0x06f0, 0x0966];
const MARKS = { '．': '.', '。': '.', '٫': '.', '，': ',', '＜': '<', '＞': '>' };

const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const EITHER_WAY = /^[1-9]\d{0,2},\d{3}$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

function toAscii(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero ? String(code - zero) : (MARKS[character] ?? character);
}

function tidy(typed) {
  return Array.from(String(typed ?? ''), toAscii)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

function findProblem(text) {
  if (text === '') return 'Enter a number.';
  if (text.length > MAX_LENGTH) return 'This number is too long.';
  if (/^[-−－]/.test(text)) return 'Enter a number that is not below zero.';
  if (/[^\d., ]/.test(text)) return 'Use digits only, with no letters or signs.';
  return null;
}

/** For counts such as mL or mmHg, where `1,500` and `1.500` can only mean 1500. */
export function readWholeNumber(typed) {
  const text = tidy(typed);
  const error = findProblem(text);
  if (error) return { error };
  if (/^\d+$/.test(text) || GROUPED.test(text)) return { value: Number(text.replace(/\D/g, '')) };
  return { error: 'Enter a whole number, with no decimal point.' };
}

/** For weights and doses. `1,200` gives an error with `choices: [1.2, 1200]`, to ask the user. */
export function readDecimal(typed) {
  const text = tidy(typed);
  const error = findProblem(text);
  if (error) return { error };
  if (EITHER_WAY.test(text)) {
    const choices = [Number(text.replace(',', '.')), Number(text.replace(',', ''))];
    return { error: `Do you mean ${choices[0]} or ${choices[1]}? Type it that way.`, choices };
  }
  if (DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };
  if (COMMA_GROUPED.test(text)) return { value: Number(text.replace(/,/g, '')) };
  if (POINT_GROUPED.test(text)) return { value: Number(text.replace(/\./g, '').replace(',', '.')) };
  if (text.includes(' ')) return { error: 'Enter one number, with no spaces in it.' };
  return { error: 'Enter one number, with one decimal point at most.' };
}

/** As `readDecimal`, plus `sign`: '<', '>' or null. */
export function readLabValue(typed) {
  const text = tidy(typed);
  const sign = /^[<>]/.test(text) ? text[0] : null;
  return { ...readDecimal(sign ? text.slice(1) : text), sign };
}

export function roundTo(value, decimals) {
  return Number(value.toFixed(decimals));
}

/** No trailing zeros and no thousands mark, so the text reads back as the same number anywhere. */
export function formatNumber(value, maxDecimals = 6) {
  return String(roundTo(value, maxDecimals));
}
