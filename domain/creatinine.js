// A fixed limit would fire on every dialysis result and miss a failing graft, so creatinine is
// judged against the patient's stage and earlier results.
// A result is { date, standardValue (µmol/L), sign, onDialysis }.
import { onDialysis } from './accounts.js';
import { DAY_MS } from './calendar.js';
import { labTest } from './labCatalog.js';
import { crossedLimit } from './labLimits.js';
import { formatNumber, roundTo } from './numbers.js';

const RECENT_DAYS = 7;
const BASELINE_DAYS = 365;
const CRITICAL_RISE = 2;
const ADVISORY_RISE = 1.5;
const ADVISORY_RISE_AFTER_TRANSPLANT = 1.2;
const STAGES_EXPECTED_ABOVE_LIMIT = ['ckd5', 'awaitingTransplant'];

const { critical: FIXED_LIMIT, defaultUnit: UNIT } = labTest('creatinine');

const lowestOf = (numbers) => (numbers.length > 0 ? Math.min(...numbers) : null);

function median(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The lower of the last 7 days' lowest result and the median of days 8 to 365, or null. */
export function creatinineBaseline(date, earlier) {
  const [recent, older] = [[], []];
  const day = Date.parse(date);
  for (const result of earlier.slice().reverse()) {
    const age = (day - Date.parse(result.date)) / DAY_MS;
    if (age > BASELINE_DAYS) break;
    // Zero can only be a slip, and every later result would be "twice" it.
    if (result.sign || result.standardValue === 0) continue;
    (age <= RECENT_DAYS ? recent : older).push(result.standardValue);
  }
  return lowestOf(older.length > 0 ? [...recent, median(older)] : recent);
}

/** Results from before a graft would hold the median so high that its doubling passed unseen. */
function lowestBaseline(date, earlier, { transplantDate }) {
  const since = earlier.filter(
    (result) => !result.onDialysis && result.date > (transplantDate ?? ''),
  );
  return lowestOf([earlier, since].flatMap((results) => creatinineBaseline(date, results) ?? []));
}

function firstReachesLimit(result, previous, profile) {
  if (STAGES_EXPECTED_ABOVE_LIMIT.includes(profile.stage)) return false;
  return crossedLimit(result, FIXED_LIMIT) && !(previous && crossedLimit(previous, FIXED_LIMIT));
}

/** `{ level, detail }` or null. `earlier` holds the results before this one, oldest first. */
export function assessCreatinine(result, earlier, profile) {
  // A result from before the graft says nothing about the kidney that the patient has now.
  if (onDialysis(profile) || result.date <= (profile.transplantDate ?? '')) return null;
  const baseline = lowestBaseline(result.date, earlier, profile);
  const hasRisen = (times) =>
    baseline !== null && crossedLimit(result, { atLeast: roundTo(times * baseline, 6) });
  const rise = () => {
    // Rounded down, so that 1.96 times never reads as the critical 2.
    const times = Math.floor(roundTo((result.standardValue / baseline) * 10, 4)) / 10;
    return `${times} times the baseline of ${formatNumber(baseline, 0)} ${UNIT}`;
  };

  if (hasRisen(CRITICAL_RISE)) return { level: 'critical', detail: rise() };
  if (firstReachesLimit(result, earlier.at(-1), profile)) {
    return { level: 'critical', detail: `newly at or above ${FIXED_LIMIT.atLeast} ${UNIT}` };
  }
  const advisoryRise =
    profile.stage === 'postTransplant' ? ADVISORY_RISE_AFTER_TRANSPLANT : ADVISORY_RISE;
  return hasRisen(advisoryRise) ? { level: 'advisory', detail: rise() } : null;
}
