// Request bodies for medications, history and clinic sessions.
import { addDays, deviceClock } from '../domain/calendar.js';

export const daysFromNow = (days) => addDays(deviceClock.dateAt(Date.now()), days);

/** The HH:mm that it is in this process's time zone, `minutes` from now. */
export const timeIn = (minutes) =>
  new Date(Date.now() + minutes * 60_000).toTimeString().slice(0, 5);

export const tacrolimus = (overrides) => ({
  name: 'Tacrolimus',
  dose: 2,
  unit: 'mg',
  frequency: 'bid',
  times: ['08:00', '20:00'],
  startDate: daysFromNow(-30),
  ...overrides,
});

export const biopsy = (overrides) => ({
  kind: 'biopsy',
  date: '2021-03-09',
  title: 'Kidney biopsy',
  ...overrides,
});

export const clinicSession = (overrides) => ({
  date: daysFromNow(7),
  period: 'am',
  location: 'Kidney clinic, room 4',
  ...overrides,
});
