// Request bodies for medications, history and clinic sessions.
import { addDays, deviceClock } from '../domain/calendar.js';

export const daysFromNow = (days) => addDays(deviceClock.dateAt(Date.now()), days);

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
