const { FUZZ_SEED = 20270106, FUZZ_TIMES = 1 } = process.env;

/** fast-check's settings. FUZZ_SEED and FUZZ_TIMES explore beyond the cases that CI runs. */
export const seeded = (runs, salt = 0) => ({
  seed: Number(FUZZ_SEED) + salt,
  numRuns: Math.ceil(runs * FUZZ_TIMES),
});

/** A server remembers earlier cases, so a failure is reported as found and not shrunk. */
export const ON_A_SERVER = { endOnFailure: true, unbiased: true, timeout: 60_000 };
