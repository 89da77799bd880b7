// Plain dates (YYYY-MM-DD) and wall-clock times (HH:mm). Dates compare as text.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const midnightOf = (date) => Date.parse(`${date}T00:00:00Z`);
const utcDate = (ms) => new Date(ms).toISOString().slice(0, 10);
const twoDigits = (number) => String(number).padStart(2, '0');

export const isDate = (date) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(date) &&
  !Number.isNaN(midnightOf(date)) &&
  utcDate(midnightOf(date)) === date;
export const isTime = (time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time);

export const addDays = (date, days) => utcDate(midnightOf(date) + days * DAY_MS);
/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(midnightOf(date)).getUTCDay();
export const weekdayName = (date) => WEEKDAYS[weekdayOf(date)];
export const hourAndMinute = (time) => time.split(':').map(Number);

export function dateInWords(date) {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

/** The first and last dates that are "today" somewhere, for when the time zone is not known. */
export const earliestToday = (now) => utcDate(now - 12 * HOUR_MS);
export const latestToday = (now) => utcDate(now + 14 * HOUR_MS);

/** Converts between instants and one time zone. `makeDate` takes the arguments of `new Date`. */
export function wallClock(makeDate) {
  return {
    dateAt(ms) {
      const at = makeDate(ms);
      return `${at.getFullYear()}-${twoDigits(at.getMonth() + 1)}-${twoDigits(at.getDate())}`;
    },
    instantOf(date, time) {
      const [year, month, day] = date.split('-').map(Number);
      return makeDate(year, month - 1, day, ...hourAndMinute(time)).getTime();
    },
  };
}

export const deviceClock = wallClock((...parts) => new Date(...parts));
