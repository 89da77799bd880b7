import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

// parseISO reads a plain date as local, so it shows the same in every time zone.
export const formatDate = (iso) => format(parseISO(iso), 'd MMM yyyy');
export const formatTime = (iso) => format(parseISO(iso), 'HH:mm');
export const today = () => format(new Date(), 'yyyy-MM-dd');

export function formatDay(iso) {
  if (isToday(parseISO(iso))) return 'Today';
  return isYesterday(parseISO(iso)) ? 'Yesterday' : formatDate(iso);
}

export const formatMoment = (iso) => `${formatDay(iso)}, ${formatTime(iso)}`;
