// Reference ranges describe a result. They never decide an alert.
import { labTest } from './labCatalog.js';
import { crossedLimit } from './labLimits.js';
import { fromDefaultUnit, toDefaultUnit } from './labUnits.js';
import { formatNumber } from './numbers.js';

const SOURCE_LABELS = { report: 'Range on the report', default: 'Healthy adults' };

/** `[low, high]` in the default unit. For sex "other" it spans both bands. */
export function defaultBand({ reference }, sex) {
  if (Array.isArray(reference)) return reference;
  const { male, female } = reference;
  return reference[sex] ?? [Math.min(male[0], female[0]), Math.max(male[1], female[1])];
}

function toRange(ends, source, convert = (end) => end) {
  if (ends.every((end) => end == null)) return null;
  const [low, high] = ends.map((end) => (end == null ? null : convert(end)));
  return { low, high, source };
}

/** `{ low, high, source }` or null, in the unit that the item's curve is drawn in. */
export function standardRange(item, sex) {
  const test = labTest(item.code);
  const printed = [item.refLow, item.refHigh];
  if (!test) return toRange(printed, 'report');
  return (
    toRange(printed, 'report', (end) => toDefaultUnit(test, end, item.unit)) ??
    toRange(defaultBand(test, sex), 'default')
  );
}

/** The same range in the item's own unit, to print beside it. */
export function typedRange(item, sex) {
  const test = labTest(item.code);
  const printed = toRange([item.refLow, item.refHigh], 'report');
  if (printed || !test) return printed;
  return toRange(defaultBand(test, sex), 'default', (end) =>
    Number(fromDefaultUnit(test, end, item.unit).toPrecision(3)),
  );
}

/** 'low', 'within' or 'high'; null with no range, or when a `<` or `>` value could be either. */
export function placeInRange({ value, sign }, range) {
  if (!range) return null;
  const limits = { below: range.low ?? undefined, above: range.high ?? undefined };
  const outside = crossedLimit({ standardValue: value, sign }, limits);
  if (outside) return outside;
  if (sign === '<') return !range.low && value <= (range.high ?? Infinity) ? 'within' : null;
  if (sign === '>') return range.high == null && value >= range.low ? 'within' : null;
  return 'within';
}

/** `Healthy adults: 3.5 to 5.2 mmol/L` */
export function formatRange({ low, high, source }, unit) {
  const label = SOURCE_LABELS[source];
  if (low == null) return `${label}: up to ${formatNumber(high)} ${unit}`;
  if (high == null) return `${label}: ${formatNumber(low)} ${unit} or more`;
  return `${label}: ${formatNumber(low)} to ${formatNumber(high)} ${unit}`;
}
