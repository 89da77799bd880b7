import { addDays, dateInWords, isDate, weekdayName } from './calendar.js';
import { textProblem, withoutBlanks } from './fields.js';

export const PERIODS = [
  { value: 'am', label: 'Morning' },
  { value: 'pm', label: 'Afternoon' },
  { value: 'evening', label: 'Evening' },
];

export const LOCATION_LIMIT = 160;
const MOST_DAYS_AHEAD = 731;

const periodOf = (value) => PERIODS.find((period) => period.value === value);
export const periodOrder = (value) => PERIODS.indexOf(periodOf(value));

function dateProblem(date, today) {
  if (!isDate(date)) return 'Enter a real date.';
  if (date < today) return 'This day has passed.';
  return date > addDays(today, MOST_DAYS_AHEAD) && 'Choose a day in the next two years.';
}

export function validateClinicSession({ date, period, location }, today) {
  return withoutBlanks({
    date: dateProblem(date, today),
    period: !periodOf(period) && 'Choose the part of the day.',
    location: textProblem(location, LOCATION_LIMIT, 'Enter where the clinic is held.'),
  });
}

export const describeWhen = ({ date, period }) =>
  `${weekdayName(date)} ${dateInWords(date)}, ${periodOf(period).label.toLowerCase()}`;

export const describeSession = (session) => `${describeWhen(session)}, ${session.location}`;
