export const WHO_ANSWERS = {
  specialist: 'Verified kidney doctors answer, for free.',
  community: 'Other patients answer. It is not medical advice.',
};

export function answerCountLabel(count) {
  if (count === 0) return 'No answers yet';
  return count === 1 ? '1 answer' : `${count} answers`;
}

export function emptyListMessage({ filtered, isDoctor }) {
  if (isDoctor) return filtered ? 'Every question has an answer.' : 'No questions yet.';
  return filtered
    ? 'You have not asked anything here yet.'
    : 'No questions yet. Be the first to ask.';
}
