import { unitKey } from './labUnits.js';
import { roundTo } from './numbers.js';
import { summarise } from './series.js';

/** Names an item's curve. Free text cannot be converted, so it shares one only within a unit. */
export function testKeyOf({ code, name, unit }) {
  return code ?? `own:${name.normalize('NFKC').toLowerCase()}:${unitKey(unit)}`;
}

/** Null when either result is only a bound (`<` or `>`), or there is no earlier one. */
export function changeBetween(previous, latest) {
  if (!previous || previous.sign || latest.sign) return null;
  return { amount: roundTo(latest.value - previous.value, 6), since: previous.date };
}

export function summariseResults(results) {
  return summarise(results.filter(({ sign }) => !sign).map(({ value }) => value));
}

/** Converted values carry six decimals, which no laboratory measured. */
export function roundForDisplay(value) {
  return Math.abs(value) >= 100 ? roundTo(value, 1) : Number(value.toPrecision(3));
}
