// An item is { code, name, value, sign, unit, refLow, refHigh }; free text has no code.
import { assessCreatinine } from './creatinine.js';
import { labTest } from './labCatalog.js';
import { crossedLimit } from './labLimits.js';
import { toDefaultUnit } from './labUnits.js';
import { formatNumber } from './numbers.js';

const EMERGENCY_POTASSIUM = { atLeast: 6.5 };
const ADVICE = 'Tell your care team. Your doctor was not alerted.';

/** `<60 g/L` */
export function formatLabValue({ sign, value, unit }) {
  return `${sign ?? ''}${formatNumber(value)} ${unit}`;
}

/** The value in the test's default unit; null for free text. */
export function standardValueOf({ code, value, unit }) {
  return code ? toDefaultUnit(labTest(code), value, unit) : null;
}

function assessFixedLimits(test, result) {
  const critical = crossedLimit(result, test.critical);
  if (critical) return { level: 'critical', wording: `very ${critical}` };
  const advisory = crossedLimit(result, test.advisory);
  return advisory && { level: 'advisory', wording: advisory };
}

function noteFor({ level, wording, detail }) {
  const sentence = `This result is ${wording ?? detail}.`;
  return level === 'advisory' ? `${sentence} ${ADVICE}` : sentence;
}

/**
 * Gives `{ level: 'critical' | 'advisory' | 'none', summary, note, emergency }`. `summary` names
 * the result, for an alert; `note` is shown beside the value. Only creatinine uses the context:
 * the report's `date`, the patient's `profile` and the `earlierCreatinine` results, oldest first.
 */
export function assessLabItem(item, { date, profile = {}, earlierCreatinine = [] } = {}) {
  const test = labTest(item.code);
  const named = `${test?.name ?? item.name} ${formatLabValue(item)}`;
  const result = { date, sign: item.sign, standardValue: standardValueOf(item) };
  const finding =
    item.code === 'creatinine'
      ? assessCreatinine(result, earlierCreatinine, profile)
      : test && assessFixedLimits(test, result);
  return {
    level: finding?.level ?? 'none',
    summary: finding?.detail ? `${named}, ${finding.detail}` : named,
    note: finding ? noteFor(finding) : null,
    emergency: item.code === 'potassium' && crossedLimit(result, EMERGENCY_POTASSIUM) === 'high',
  };
}

/** Assesses a report on the phone, against the other reports' creatinine that it holds. */
export function assessLabItems({ date, items }, profile, creatinineHistory) {
  const earlierCreatinine = creatinineHistory.filter((result) => result.date <= date);
  return items.map((item) => {
    const assessment = assessLabItem(item, { date, profile, earlierCreatinine });
    if (item.code === 'creatinine') {
      earlierCreatinine.push({ date, sign: item.sign, standardValue: standardValueOf(item) });
    }
    return assessment;
  });
}
