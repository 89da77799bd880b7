import Fuse from 'fuse.js';
import { CALCULATED_EGFR } from '../../../domain/egfr.js';
import { LAB_TESTS, labTestNamed } from '../../../domain/labCatalog.js';

const MOST_MATCHES = 6;
const index = new Fuse(LAB_TESTS, {
  keys: ['name', 'synonyms'],
  threshold: 0.35,
  ignoreFieldNorm: true,
});

/** An exact synonym comes first: fuzzy matching alone ranks `K` or `P` anywhere. */
export function searchTests(typed) {
  const near = index.search(typed.normalize('NFKC').trim()).map(({ item }) => item);
  return [...new Set([labTestNamed(typed), ...near])].filter(Boolean).slice(0, MOST_MATCHES);
}

const ORDER = LAB_TESTS.flatMap(({ code }) =>
  code === 'egfr' ? [CALCULATED_EGFR.code, code] : code,
);
const placeOf = ({ testKey }) => (ORDER.includes(testKey) ? ORDER.indexOf(testKey) : ORDER.length);

export const inCatalogOrder = (tests) => [...tests].sort((a, b) => placeOf(a) - placeOf(b));
