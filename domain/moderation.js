import { textProblem, withoutBlanks } from './fields.js';

export const TARGET_TYPES = { question: 'Question', answer: 'Answer', content: 'Learn post' };
export const REPORTS_THAT_HIDE = 3;
const REASON_LIMIT = 500;
export const REPORTS_PER_HOUR = 30;

export const USUAL_REASONS = [
  'Unsafe or wrong advice',
  'Advert or spam',
  'Rude or hurtful',
  'Shows private details',
];

export const validateReport = ({ reason }) =>
  withoutBlanks({ reason: textProblem(reason, REASON_LIMIT, 'Say what is wrong with it.') });
