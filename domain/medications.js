import { dateInWords, isDate, isTime, weekdayName } from './calendar.js';
import { textProblem, withoutBlanks } from './fields.js';
import { formatNumber } from './numbers.js';

export const FREQUENCIES = [
  { value: 'qd', label: 'Once daily', usualTimes: ['08:00'] },
  { value: 'bid', label: 'Twice daily', usualTimes: ['08:00', '20:00'] },
  { value: 'tid', label: 'Three times daily', usualTimes: ['08:00', '13:00', '19:00'] },
  { value: 'qid', label: 'Four times daily', usualTimes: ['08:00', '12:00', '16:00', '20:00'] },
  { value: 'weekly', label: 'Once a week', usualTimes: ['08:00'] },
  { value: 'asNeeded', label: 'As needed', usualTimes: [] },
];

export const MEDICATION_LIMITS = { name: 100, unit: 20, dose: 1_000_000, active: 60 };
const SMALLEST_DOSE = 0.0001;

export const frequencyOf = (value) => FREQUENCIES.find((frequency) => frequency.value === value);

function doseProblem(dose) {
  if (!(dose >= SMALLEST_DOSE)) return 'Enter a dose above zero.';
  return dose > MEDICATION_LIMITS.dose && 'This dose is too large. Check the unit.';
}

function timesProblem({ frequency, times }) {
  if (!times.every(isTime)) return 'Enter each time between 00:00 and 23:59.';
  if (new Set(times).size < times.length) return 'Each dose needs a different time.';
  const { label, usualTimes } = frequencyOf(frequency) ?? { usualTimes: times };
  const count = usualTimes.length;
  if (times.length === count) return null;
  if (count === 0) return 'A medicine taken as needed has no set times.';
  return `${label} needs ${count} ${count === 1 ? 'time' : 'times'}.`;
}

function endProblem({ startDate, endDate }) {
  if (!endDate) return null;
  if (!isDate(endDate)) return 'Enter a real date.';
  return endDate < startDate && 'The last day cannot be before the first day.';
}

export function validateMedication(medication) {
  const { name, genericName, dose, unit, frequency, startDate } = medication;
  return withoutBlanks({
    name: textProblem(name, MEDICATION_LIMITS.name, 'Enter the name of the medicine.'),
    genericName: textProblem(genericName, MEDICATION_LIMITS.name),
    dose: doseProblem(dose),
    unit: textProblem(unit, MEDICATION_LIMITS.unit, 'Enter the unit, such as mg.'),
    frequency: !frequencyOf(frequency) && 'Choose how often.',
    times: timesProblem(medication),
    startDate: !isDate(startDate) && 'Enter a real date.',
    endDate: endProblem(medication),
  });
}

/** On the current list, which includes an item that has yet to start. */
export const isActive = ({ stoppedAt, endDate }, today) =>
  !stoppedAt && !(endDate && endDate < today);

/** Whether `user`, who may see the record, may edit or stop this item. */
export function mayEdit({ role, hasAdviser }, { source }) {
  return role === 'doctor' ? source === 'doctor' : source === 'self' || !hasAdviser;
}

const namesOf = ({ name, genericName }) =>
  [name, genericName].map((text) => (text ?? '').trim().toLowerCase()).filter(Boolean);

/** "Tacrolimus" matches "tacrolimus 1 mg", and a brand whose generic name it is. */
export function isSameDrug(one, other) {
  const leads = (start, whole) => `${whole} `.startsWith(`${start} `);
  return namesOf(one).some((a) => namesOf(other).some((b) => leads(a, b) || leads(b, a)));
}

export const describeAmount = ({ dose, unit }) => `${formatNumber(dose)} ${unit}`;

export function describeTiming({ frequency, times, startDate }) {
  const day = frequency === 'weekly' ? `, on ${weekdayName(startDate)}` : '';
  const at = times.length > 0 ? ` at ${times.join(', ')}` : '';
  return `${frequencyOf(frequency).label}${day}${at}`;
}

const ASPECTS = {
  Name: ({ name }) => name,
  'Generic name': ({ genericName }) => genericName || 'none',
  Dose: describeAmount,
  When: describeTiming,
  'First day': ({ startDate }) => dateInWords(startDate),
  'Last day': ({ endDate }) => (endDate ? dateInWords(endDate) : 'none'),
  Reminder: ({ reminderOn }) => (reminderOn ? 'on' : 'off'),
};

/** One line for each thing that a change altered. `before` is null for a new item. */
export function describeChange({ before, after }) {
  if (!before) return [`Added: ${describeAmount(after)}. ${describeTiming(after)}`];
  if (after.stoppedAt && !before.stoppedAt) return ['Stopped'];
  return Object.entries(ASPECTS)
    .filter(([, read]) => read(before) !== read(after))
    .map(([aspect, read]) => `${aspect}: now ${read(after)} (was ${read(before)})`);
}
