const FIRST_MS = 500;
const LONGEST_MS = 15_000;

// Jittered, so that a restarted server is not met by every phone at once.
export const backoffDelay = (failures) =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
