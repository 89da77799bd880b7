// A gram is a short piece of a word. A text can hold a word only if it holds the word's grams.
// The index stores these, so a change here needs a migration that calls `rebuildSearchIndex`.

const RUNS = /([a-z0-9]+)|[^a-z0-9\s]+/g;
// Two characters say much in Chinese. In English, most long texts share their short pieces.
const LATIN_SIZES = [1, 2, 3, 4, 6];
const OTHER_SIZES = [1, 2];

function collectGrams(text, chooseSizes) {
  const grams = new Set();
  const seen = new Set();
  for (const [run, isLatin] of text.toWellFormed().matchAll(RUNS)) {
    if (seen.has(run)) continue;
    seen.add(run);
    const letters = [...run];
    const sizes = (isLatin ? LATIN_SIZES : OTHER_SIZES).filter((size) => size <= letters.length);
    for (const size of chooseSizes(sizes)) {
      for (let end = size; end <= letters.length; end += 1) {
        grams.add(isLatin ? run.slice(end - size, end) : letters.slice(end - size, end).join(''));
      }
    }
  }
  return grams;
}

/** Texts and searches are compared in this form. */
export const searchForm = (text) => text.normalize('NFKC').toLowerCase();

export const gramsOfText = (text) => collectGrams(text, (sizes) => sizes);

/** Only the longest grams, since they imply the shorter ones. */
export const gramsOfSearch = (search) => collectGrams(search, (sizes) => sizes.slice(-1));
