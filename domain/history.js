import { isDate } from './calendar.js';
import { textProblem, withoutBlanks } from './fields.js';

export const HISTORY_KINDS = [
  { value: 'diagnosis', label: 'Diagnosis' },
  { value: 'hospitalization', label: 'Hospital stay' },
  { value: 'dialysisStart', label: 'Dialysis start' },
  { value: 'surgery', label: 'Surgery' },
  { value: 'transplant', label: 'Transplant' },
  { value: 'biopsy', label: 'Biopsy' },
  { value: 'other', label: 'Other' },
];

export const HISTORY_LIMITS = { title: 120, notes: 2000 };

export const historyKindOf = (value) => HISTORY_KINDS.find((kind) => kind.value === value);

function dateProblem(date, today) {
  if (!isDate(date)) return 'Enter a real date.';
  return date > today && 'The date cannot be in the future.';
}

export function validateHistoryEvent({ kind, date, title, notes }, today) {
  return withoutBlanks({
    kind: !historyKindOf(kind) && 'Choose what happened.',
    date: dateProblem(date, today),
    title: textProblem(title, HISTORY_LIMITS.title, 'Enter a short title.'),
    notes: textProblem(notes, HISTORY_LIMITS.notes),
  });
}
