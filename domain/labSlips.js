// A slip is a question for the patient before saving. The server never refuses one.
import { labTest } from './labCatalog.js';
import { crossedLimit } from './labLimits.js';
import { defaultBand } from './labRanges.js';
import { findUnit, toDefaultUnit, unitsOf } from './labUnits.js';

// Illness seldom doubles or halves these, so a unit that makes the number ordinary deserves a
// question. Creatinine, PTH or platelets really do move tenfold: offering the unit that makes
// them look normal would invite a tap that silences a true alert.
const NARROW_TESTS = [
  'calcium',
  'calcium_ionised',
  'phosphate',
  'magnesium',
  'glucose',
  'hemoglobin',
];

const isWithin = (value, [low, high]) => value >= low && value <= high;

/** `{ betterUnit }` (which may be null) when the value or its unit looks mistyped; else null. */
export function findSlip({ code, value, sign, unit }) {
  const test = labTest(code);
  if (!test) return null;
  const standardValue = toDefaultUnit(test, value, unit);
  const otherUnitWithin = (band) =>
    unitsOf(test).find(
      (other) =>
        other !== findUnit(test, unit) && isWithin(toDefaultUnit(test, value, other), band),
    );

  if (!isWithin(standardValue, test.plausible)) {
    return { betterUnit: otherUnitWithin(test.plausible) ?? null };
  }
  if (!NARROW_TESTS.includes(code)) return null;
  const [low, high] = defaultBand(test);
  const isFarOut =
    !isWithin(standardValue, [low / 2, high * 2]) ||
    crossedLimit({ standardValue, sign }, test.critical);
  const betterUnit = isFarOut && otherUnitWithin([low, high]);
  return betterUnit ? { betterUnit } : null;
}
