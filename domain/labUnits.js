import { roundTo } from './numbers.js';

const DECIMALS = 6;

/** Equal for two spellings of one unit. NFKC folds `µ` into `μ`, and `m²` into `m2`. */
export function unitKey(unit) {
  return unit.normalize('NFKC').toLowerCase().replace(/μ/g, 'u').replace(/[\s^]/g, '');
}

/** The default unit first, then the others from most to least common. */
export function unitsOf(test) {
  return [test.defaultUnit, ...Object.keys(test.factors)];
}

/** The catalog's spelling of a typed unit, if the test takes it. */
export function findUnit(test, typed) {
  return unitsOf(test).find((unit) => unitKey(unit) === unitKey(typed));
}

function conversion(test, typed) {
  const unit = findUnit(test, typed);
  return {
    factor: unit === test.defaultUnit ? 1 : test.factors[unit],
    offset: test.offsets?.[unit] ?? 0,
  };
}

export function toDefaultUnit(test, value, unit) {
  const { factor, offset } = conversion(test, unit);
  return roundTo(value * factor + offset, DECIMALS);
}

export function fromDefaultUnit(test, value, unit) {
  const { factor, offset } = conversion(test, unit);
  return roundTo((value - offset) / factor, DECIMALS);
}
