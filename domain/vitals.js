// A reading is { type, systolic, diastolic, value, measuredAt, note }: blood pressure uses the
// first two numbers, the other types use `value`.
import { HOUR_MS } from './calendar.js';
import { withoutBlanks } from './fields.js';
import { formatNumber, readDecimal, readWholeNumber } from './numbers.js';

const WEIGHT_WINDOW_MS = 24 * HOUR_MS;
export const FAST_CLOCK_ALLOWANCE_MS = 24 * HOUR_MS;
export const MAX_NOTE_LENGTH = 500;
const EARLIEST_TIME = Date.UTC(1950, 0, 1);
const WEIGHT_LIMIT_GRAMS = 2000;

export const VITALS = {
  bp: {
    label: 'Blood pressure',
    unit: 'mmHg',
    decimals: 0,
    fields: [
      { name: 'systolic', label: 'Systolic', min: 50, max: 260 },
      { name: 'diastolic', label: 'Diastolic', min: 30, max: 160 },
    ],
  },
  heartRate: {
    label: 'Heart rate',
    unit: 'bpm',
    decimals: 0,
    fields: [{ name: 'value', label: 'Heart rate', min: 20, max: 250 }],
  },
  weight: {
    label: 'Weight',
    unit: 'kg',
    decimals: 3,
    fields: [{ name: 'value', label: 'Weight', min: 20, max: 250 }],
  },
  urineOutput: {
    label: 'Urine output',
    unit: 'mL',
    decimals: 0,
    fields: [{ name: 'value', label: 'Urine output', min: 0, max: 6000 }],
  },
};

export const VITAL_TYPES = Object.keys(VITALS);

/** `128/82` or `62.4` */
export function formatVitalValue(reading) {
  const { fields, decimals } = VITALS[reading.type];
  return fields.map(({ name }) => formatNumber(reading[name], decimals)).join('/');
}

/** `128/82 mmHg` */
export function formatVital(reading) {
  return `${formatVitalValue(reading)} ${VITALS[reading.type].unit}`;
}

function checkValue(type, { label, min, max }, value) {
  const { unit, decimals } = VITALS[type];
  if (!Number.isFinite(value)) return 'Enter a number.';
  if (decimals === 0 && !Number.isInteger(value)) return 'Enter a whole number.';
  if (value >= min && value <= max) return null;
  const range = `${label} must be between ${min} and ${max} ${unit}.`;
  const couldBeAnEmergency = type === 'bp' || type === 'heartRate';
  return couldBeAnEmergency
    ? `${range} Measure again, and if it is right, get emergency help now.`
    : range;
}

function checkTime(measuredAt, latest) {
  const time = Date.parse(measuredAt);
  if (Number.isNaN(time)) return 'Enter the date and time of the reading.';
  if (time < EARLIEST_TIME) return 'This date is too long ago. Check the year.';
  return time > latest ? 'This time is in the future. Check the date and time.' : null;
}

/** `latest` is the last allowed time (Date or ms): now in the form, a day ahead on the server. */
export function validateVital(reading, latest) {
  if (!VITAL_TYPES.includes(reading.type)) return { type: 'Choose what you measured.' };
  const problems = {};
  for (const field of VITALS[reading.type].fields) {
    problems[field.name] = checkValue(reading.type, field, reading[field.name]);
  }
  const isPair = reading.type === 'bp' && !problems.systolic && !problems.diastolic;
  if (isPair && reading.systolic <= reading.diastolic) {
    problems.diastolic = 'Diastolic must be lower than systolic. Are the two swapped?';
  }
  problems.measuredAt = checkTime(reading.measuredAt, Number(latest));
  if (reading.note?.length > MAX_NOTE_LENGTH) {
    problems.note = `Keep the note to ${MAX_NOTE_LENGTH} characters.`;
  }
  return withoutBlanks(problems);
}

/** Turns a form's text into `{ reading, fields }`; the reading is valid when `fields` is empty. */
export function readVitalForm(form, now) {
  const { fields: inputs, decimals } = VITALS[form.type];
  const reading = { type: form.type, measuredAt: form.measuredAt, note: form.note?.trim() || null };
  const unreadable = {};
  for (const { name } of inputs) {
    const { value, error } = (decimals ? readDecimal : readWholeNumber)(form[name]);
    reading[name] = value;
    if (error) unreadable[name] = error;
  }
  return { reading, fields: { ...validateVital(reading, now), ...unreadable } };
}

function weightChangeGrams(reading, previous) {
  if (!previous) return 0;
  const gap = Date.parse(reading.measuredAt) - Date.parse(previous.measuredAt);
  if (gap < 0 || gap > WEIGHT_WINDOW_MS) return 0;
  return Math.round(reading.value * 1000) - Math.round(previous.value * 1000);
}

const critical = (note) => ({ level: 'critical', note });

const RULES = {
  bp({ systolic, diastolic }) {
    if (systolic >= 180 || diastolic >= 110) return critical('This blood pressure is very high.');
    if (systolic > 90) return null;
    return {
      level: 'advisory',
      note: 'This blood pressure is low. Seek care if you feel faint or unwell. Your doctor was not alerted.',
    };
  },
  heartRate({ value }) {
    if (value < 40) return critical('This heart rate is very slow.');
    return value > 130 ? critical('This heart rate is very fast.') : null;
  },
  weight(reading, previous, profile) {
    const grams = weightChangeGrams(reading, previous);
    if (Math.abs(grams) <= WEIGHT_LIMIT_GRAMS) return null;
    const change = `${grams > 0 ? 'up' : 'down'} ${Math.abs(grams) / 1000} kg within 24 hours`;
    const onHaemodialysis = profile?.dialysisType === 'hemo';
    return {
      ...critical(`This weight is ${change}.`),
      detail: onHaemodialysis ? `${change}, on haemodialysis` : change,
      change,
      onHaemodialysis,
    };
  },
  urineOutput: () => null,
};

/**
 * Gives `{ level: 'critical' | 'advisory' | 'none', summary, note, change, onHaemodialysis }`.
 * `summary` names the reading, for an alert; `note` is the sentence shown beside the value.
 * Only weight uses `previous` (the weight before it by `measuredAt`) and the patient's `profile`.
 * `change` is the part of a weight's summary that says how far it moved.
 * `onHaemodialysis` marks a change that an ordinary session can cause, which sorts lower.
 */
export function assessVital(reading, previous, profile) {
  const finding = RULES[reading.type](reading, previous, profile);
  const named = `${VITALS[reading.type].label} ${formatVital(reading)}`;
  return {
    level: finding?.level ?? 'none',
    summary: finding?.detail ? `${named}, ${finding.detail}` : named,
    note: finding?.note ?? null,
    change: finding?.change ?? null,
    onHaemodialysis: finding?.onHaemodialysis ?? false,
  };
}

/** The latest other reading of the same type that was measured no later than this one. */
export function findPreviousReading(reading, readings) {
  const time = Date.parse(reading.measuredAt);
  let previous;
  for (const other of readings) {
    if (other.type !== reading.type || (other.id && other.id === reading.id)) continue;
    const otherTime = Date.parse(other.measuredAt);
    if (otherTime > time) continue;
    if (!previous || otherTime > Date.parse(previous.measuredAt)) previous = other;
  }
  return previous;
}
