import { describe, beforeEach } from 'node:test';
import fc from 'fast-check';
import { clockIn } from '../backend/services/clock.js';
import { deviceClock } from '../domain/calendar.js';

export const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];

/** Declares the tests for each zone twice: on a phone set to it, and on a server that is not. */
export function inEveryZone(declare) {
  for (const zone of ZONES) {
    const sides = [
      ['phone', zone, deviceClock],
      ['server', 'America/Sao_Paulo', clockIn(zone)],
    ];
    for (const [side, systemZone, clock] of sides) {
      describe(`${zone}, on the ${side}`, () => {
        beforeEach(() => {
          process.env.TZ = systemZone;
        });
        declare(clock, zone);
      });
    }
  }
}

const anyTime = fc
  .nat(24 * 60 - 1)
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
export const anyTimes = fc
  .uniqueArray(anyTime, { minLength: 1, maxLength: 4 })
  .map((times) => times.toSorted());

/** A medication as the server returns it. */
export const listed = (overrides) => ({
  id: 'one',
  frequency: 'qd',
  times: ['08:00'],
  startDate: '2026-01-05',
  endDate: null,
  stoppedAt: null,
  reminderOn: true,
  replacesIds: [],
  createdAt: '2026-01-01T00:00:00.000Z',
  ...overrides,
});
