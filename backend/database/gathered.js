import DataLoader from 'dataloader';

/**
 * Gives a function of one input. The calls of one turn of the event loop become one call of
 * `work(inputs)`, which returns a result or an Error for each. Nothing is remembered.
 */
export function gathered(work, maxBatchSize) {
  const loader = new DataLoader(work, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
