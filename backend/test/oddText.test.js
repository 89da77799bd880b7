// The small readers of typed text, which need no server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LAB_TESTS } from '../../domain/labCatalog.js';
import { readLabItem } from '../../domain/labReport.js';
import { toDefaultUnit, unitsOf } from '../../domain/labUnits.js';
import { seeded } from '../../testing/fuzzing.js';
import { checkJsonLimits } from '../http/jsonLimits.js';
import { normaliseIdentity } from '../modules/accounts/identity.js';
import { oddText } from './odd/values.js';

test('any identity gives a sentence, or one spelling that reads back as itself', () => {
  const piece = fc.constantFrom(
    ...[
      '+44',
      '00',
      '(',
      ')',
      ' ',
      '-',
      '7400',
      '123456',
      '138',
      '８６',
      '٣',
      'x1',
      ';ext=',
      '#',
      'tel:',
    ],
    ...['Ann', '@', '＠', 'example', '.', 'org', '@a.b', 'İ', 'K', '\u200e', '\0', '\ud83d'],
  );
  const typed = fc.oneof(
    oddText,
    fc.array(piece, { maxLength: 6 }).map((parts) => parts.join('')),
  );
  const property = fc.property(typed, fc.constantFrom(undefined, 'GB', 'CN'), (text, country) => {
    const { identity, problem } = normaliseIdentity(text, country);
    if (problem) return assert.equal(identity, undefined);
    assert.match(identity, /^[!-~]+$/);
    assert.deepEqual(normaliseIdentity(identity, country), { identity });
  });
  fc.assert(property, seeded(3000));
});

test('any lab value and unit give sentences, or a finite value in the default unit', () => {
  const typed = fc.constantFrom(...LAB_TESTS).chain((labTest) =>
    fc.record({
      labTest: fc.constant(labTest),
      value: fc.oneof(oddText, fc.double({ noNaN: true }), fc.nat().map(String)),
      unit: fc.oneof(oddText, fc.mixedCase(fc.constantFrom(...unitsOf(labTest)))),
    }),
  );
  const property = fc.property(typed, ({ labTest, ...rest }) => {
    const { item, fields } = readLabItem({ code: labTest.code, ...rest });
    const isRefused = Object.keys(fields).length > 0;
    return isRefused || Number.isFinite(toDefaultUnit(labTest, item.value, item.unit));
  });
  fc.assert(property, seeded(2000));
});

test('JSON is refused for its depth exactly when it is over ten levels deep', () => {
  const depthOf = (value) =>
    value && typeof value === 'object' ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0;
  const property = fc.property(fc.jsonValue(), fc.nat(11), (inner, levels) => {
    const json = '['.repeat(levels) + JSON.stringify(inner) + ']'.repeat(levels);
    return Boolean(checkJsonLimits(json)) === levels + depthOf(inner) > 10;
  });
  fc.assert(property, seeded(500));
});
