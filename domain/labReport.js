// The rules for a lab report, for the form and the server. Numbers may arrive as typed text.
import { withoutBlanks } from './fields.js';
import { MAX_ATTACHMENTS } from './files.js';
import { labTest } from './labCatalog.js';
import { findUnit, unitsOf } from './labUnits.js';
import { readDecimal, readLabValue } from './numbers.js';

export const LAB_LIMITS = { items: 60, hospital: 120, name: 80, unit: 24 };
const LARGEST_VALUE = 1e9;
const EARLIEST_DATE = '1950-01-01';

const tooLong = (text, limit) => text?.length > limit && `Use at most ${limit} characters.`;

function readNumber(typed, readText) {
  const read = typeof typed === 'number' ? { value: typed } : readText(typed);
  if (read.value < 0) return { error: 'Enter a number that is not below zero.' };
  return read.value > LARGEST_VALUE ? { error: 'This number is too large.' } : read;
}

const readRangeEnd = (typed) =>
  String(typed ?? '').trim() === '' ? { value: null } : readNumber(typed, readDecimal);

function readUnit(test, typed) {
  const unit = typed?.trim();
  if (!unit) return { error: 'Enter the unit printed on the report.' };
  if (!test) return { value: unit, error: tooLong(unit, LAB_LIMITS.unit) };
  const known = findUnit(test, unit);
  return known ? { value: known } : { error: `Use one of: ${unitsOf(test).join(', ')}.` };
}

/** Gives `{ item, fields }`; the item is valid when `fields` is empty. */
export function readLabItem(typed) {
  const test = labTest(typed.code);
  const name = test?.name ?? typed.name?.trim();
  const result = readNumber(typed.value, readLabValue);
  const unit = readUnit(test, typed.unit);
  const [low, high] = [typed.refLow, typed.refHigh].map(readRangeEnd);
  const isSwapped = low.value != null && high.value != null && low.value > high.value;
  return {
    item: {
      id: typed.id,
      code: test?.code ?? null,
      name,
      value: result.value,
      sign: result.sign ?? typed.sign ?? null,
      unit: unit.value,
      refLow: low.value,
      refHigh: high.value,
    },
    fields: withoutBlanks({
      code: typed.code && !test && 'This test is not in the list. Enter it by name instead.',
      name: name ? tooLong(name, LAB_LIMITS.name) : !typed.code && 'Enter the name of the test.',
      value: result.error,
      unit: unit.error,
      refLow: low.error,
      refHigh: high.error ?? (isSwapped && 'The top of the range must not be below the bottom.'),
    }),
  };
}

function dateProblem(date, latestDate) {
  const midnight = new Date(`${date}T00:00:00Z`);
  if (Number.isNaN(+midnight) || midnight.toISOString().slice(0, 10) !== date) {
    return 'Enter the date of the test.';
  }
  if (date < EARLIEST_DATE) return 'This date is too long ago. Check the year.';
  return date > latestDate && 'This date is in the future. Check it.';
}

function itemCountProblem(items, attachmentKeys) {
  if (items.length > LAB_LIMITS.items) return `A report holds at most ${LAB_LIMITS.items} results.`;
  return items.length + attachmentKeys.length === 0 && 'Add a result, or a photo of the report.';
}

/** Gives `{ report, fields }`. An item's problems are named like `items.2.value`. */
export function readLabReport(typed, latestDate) {
  const attachmentKeys = [...new Set(typed.attachmentKeys)];
  const hospital = typed.hospital?.trim() || null;
  const results = (typed.items ?? []).map(readLabItem);
  const fields = withoutBlanks({
    date: dateProblem(typed.date, latestDate),
    hospital: tooLong(hospital, LAB_LIMITS.hospital),
    attachmentKeys:
      attachmentKeys.length > MAX_ATTACHMENTS && `A report holds at most ${MAX_ATTACHMENTS} files.`,
    items: itemCountProblem(results, attachmentKeys),
  });
  results.forEach((result, index) => {
    for (const [name, sentence] of Object.entries(result.fields)) {
      fields[`items.${index}.${name}`] = sentence;
    }
  });
  const items = results.map(({ item }) => item);
  return { report: { date: typed.date, hospital, attachmentKeys, items }, fields };
}
