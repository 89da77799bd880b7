import { TZDate } from '@date-fns/tz';
import { wallClock } from '../../domain/calendar.js';

export const clockIn = (timeZone) => wallClock((...parts) => new TZDate(...parts, timeZone));
