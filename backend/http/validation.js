import { invalid } from './errors.js';

const EXPECTED = {
  number: 'a number',
  int: 'a whole number',
  string: 'text',
  boolean: 'yes or no',
};
const COUNTED = { string: ' characters', array: ' items' };
const MOST_FIELDS = 50;

function sentenceFor(issue) {
  if (issue.input == null) return 'This is required.';
  const unit = COUNTED[issue.origin] ?? '';
  switch (issue.code) {
    case 'invalid_type':
      return EXPECTED[issue.expected] ? `Enter ${EXPECTED[issue.expected]}.` : 'This is not valid.';
    case 'too_big':
      return `Use ${issue.inclusive ? 'at most' : 'less than'} ${issue.maximum}${unit}.`;
    case 'too_small':
      if (unit && issue.minimum === 1) return 'This cannot be empty.';
      return `Use ${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}${unit}.`;
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    default:
      return 'This is not valid.';
  }
}

/** Returns `{value}`, or `{error}` with a sentence for each field. */
export function check(schema, input) {
  const { data, error } = schema.safeParse(input, { error: sentenceFor });
  if (!error) return { value: data };
  const fields = {};
  for (const { path, message } of error.issues.slice(0, MOST_FIELDS)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  return { error: invalid(fields) };
}
