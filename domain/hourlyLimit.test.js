import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from './calendar.js';
import { waitBeforeNext } from './hourlyLimit.js';

const iso = (ms) => new Date(ms).toISOString();

test('no hour holds more than the limit, and the stated wait is exact', () => {
  const gaps = fc.array(fc.integer({ min: 0, max: HOUR_MS / 8 }), { minLength: 15, maxLength: 60 });
  fc.assert(
    fc.property(gaps, (pauses) => {
      const asked = [];
      const waitAt = (time) => waitBeforeNext(asked.map(iso), 10, time);
      let now = 0;
      for (const pause of pauses) {
        now += pause;
        const wait = waitAt(now);
        assert.equal(wait > 0, asked.filter((time) => time > now - HOUR_MS).length >= 10);
        if (wait > 0) assert.deepEqual([waitAt(now + wait - 1), waitAt(now + wait)], [1, 0]);
        else asked.push(now);
      }
    }),
    { seed: 1 },
  );
});
