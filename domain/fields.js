// Pieces of the validators, which return `{field: sentence}`.

export const withoutBlanks = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, sentence]) => sentence));

export const isOneOf = (choices, value) => choices.some((choice) => choice.value === value);

export function textProblem(text, limit, whenMissing) {
  const length = (text ?? '').trim().length;
  if (length === 0) return whenMissing;
  return length > limit ? `Use at most ${limit} characters.` : undefined;
}
