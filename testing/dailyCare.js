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

// A medicine whose dose is due at once, whatever the time of the test.
export function dueNow(overrides) {
  const time = new Date().toTimeString().slice(0, 5);
  return tacrolimus({ frequency: 'qd', times: [time], startDate: daysFromNow(0), ...overrides });
}
