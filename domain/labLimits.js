// A result is { standardValue, sign }. `<x` says nothing about how high a value is, nor `>x` how low.

/** 'low', 'high' or null, against limits of the form { atMost, below, atLeast, above }. */
export function crossedLimit({ standardValue, sign }, limits = {}) {
  const { atMost, below, atLeast, above } = limits;
  const isLow =
    standardValue <= atMost || standardValue < below || (sign === '<' && standardValue === below);
  const isHigh =
    standardValue >= atLeast || standardValue > above || (sign === '>' && standardValue === above);
  if (isLow && sign !== '>') return 'low';
  return isHigh && sign !== '<' ? 'high' : null;
}
