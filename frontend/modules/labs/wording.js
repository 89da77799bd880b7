import { formatLabValue } from '../../../domain/labAssessment.js';
import { roundForDisplay } from '../../../domain/labTrend.js';
import { formatDate } from '../../services/dates';

export const NOT_CHECKED = 'Not checked for critical values';

/** A value on a curve, which may have been converted. */
export const formatRounded = ({ value, sign }, unit) =>
  formatLabValue({ value: roundForDisplay(value), sign, unit });

export function describeChange({ amount, since }, unit) {
  const size = formatRounded({ value: Math.abs(amount) }, unit);
  const change = amount === 0 ? 'No change' : `${amount > 0 ? 'Up' : 'Down'} ${size}`;
  return `${change} since ${formatDate(since)}`;
}

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
