// Odd values for a JSON Schema. Most fit its type, so that they reach the handler and the database.
import fc from 'fast-check';
import { DAY_MS } from '../../../domain/calendar.js';
import { nowIso } from '../../database/queries.js';
import { KNOWN_IDS } from './knownIds.js';

/** What JSON.stringify cannot write, or would make a failure unreadable. `expand` fills these in. */
const WRITTEN_OUT = {
  minusZero: '-0',
  infinity: '1e999',
  pastInt64: '9223372036854775809',
  deepList: `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  deepObject: `${'{"a":'.repeat(8000)}1${'}'.repeat(8000)}`,
  longList: `[${'0,'.repeat(9000)}0]`,
  longText: `"${'盐 '.repeat(60_000)}"`,
  protoKey: '{"__proto__":{"role":"moderator"}}',
  constructorKey: '{"constructor":{"prototype":{"role":"moderator"}}}',
};
const writtenOut = (...names) => names.map((name) => `@raw:${name}`);
export const expand = (json) => json.replace(/"@raw:(\w+)"/g, (_, name) => WRITTEN_OUT[name]);

export const ODD_NAMES = ['__proto__', 'constructor', 'toString', 'length', '', '\0', 'a.b', 'a[]'];
const TEXTS = [
  ...ODD_NAMES,
  ...[
    ' ',
    '\n\n',
    'a\0b',
    '\ud83d',
    'a\udc00',
    '👩🏽‍⚕️',
    '肌酐',
    '\u202eمرحبا',
    '\ufeff',
    '\uffff',
    'İß',
  ],
  ...["'; --", '"', '\\', '%', '_!', '$1 ?', '{}', '<script>', '../..', 'null', 'true', 'NaN'],
  ...['&#0;', '&#xD800;', '![a](/files/00000000)', '# \n> - |', '㎒ﷺ', 'a@b.c', '+4420794600'],
  ...[
    '0',
    '-1',
    '1e308',
    '<0',
    '>999999999',
    '1,200',
    '.000000000000001',
    '２４',
    '00:00',
    '24:00',
  ],
  ...['creatinine', 'potassium', 'mg/dL', 'dialysis', 'postTransplant', 'hemo'],
  ...['Pacific/Kiritimati', 'Etc/GMT+12', 'utc', '+05:30', 'Antarctica/Troll'],
];
const NUMBERS = [
  ...[
    0,
    1,
    -1,
    0.5,
    2,
    60,
    120.5,
    250,
    1e6,
    1e9,
    2 ** 31 - 1,
    2 ** 31,
    -(2 ** 31) - 1,
    2 ** 53 - 1,
  ],
  ...[1e21, 1e308, -1e308, 1e-7, 5e-324, ...writtenOut('minusZero', 'infinity', 'pastInt64')],
];
const DATES = [
  ...['0000-01-01', '0099-12-31', '1899-12-31', '1900-01-01', '1950-01-01', '1969-12-31'],
  ...['2024-02-29', '2025-02-29', '2025-13-01', '2999-12-31', '9999-12-31', '+275760-09-13'],
  ...['-000001-01-01', ...[-400, -1, 0, 1, 700].map((days) => nowIso(days * DAY_MS).slice(0, 10))],
];
const TIMES = ['00:00:00Z', '23:59:59.999999999-23:59', '00:00:00+23:59', '24:00:00Z', '23:59:60Z'];

const oneOf = (values) => fc.constantFrom(...values);
const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const instant = fc.tuple(oneOf(DATES), oneOf(TIMES)).map((parts) => parts.join('T'));

// Lengths sit on the limits that fields have. Random text does not compress, so it fills an index.
const longText = fc
  .tuple(
    fc.oneof(oneOf(['x', '😀', 'ﷺ', 'a ']), fc.string({ unit: 'grapheme', minLength: 500 })),
    oneOf([20, 24, 40, 80, 100, 120, 150, 200, 500, 1000, 2000, 4000, 5001]),
  )
  .map(([unit, length]) => ''.padEnd(length, unit));

export const oddText = weighted(
  [6, oneOf(TEXTS)],
  [2, longText],
  [1, oneOf(DATES)],
  [1, fc.string({ unit: 'binary' })],
);

const anything = weighted(
  [3, oneOf([undefined, null, true, [], {}, [null], [[]], { toString: 1 }, { length: 1e9 }])],
  [2, oneOf(writtenOut(...Object.keys(WRITTEN_OUT)))],
  [2, oneOf(NUMBERS)],
  [2, oddText],
);

const cursor = fc
  .tuple(
    fc.array(fc.oneof(oneOf(NUMBERS), oneOf(TEXTS), instant, fc.uuid()), { minLength: 4 }),
    oneOf([1, 2, 2, 2, 3, 3, 4]),
  )
  .map(([keys, count]) => expand(JSON.stringify(keys.slice(0, count))))
  .map((json) => Buffer.from(json).toString('base64url'));

function idFor(name) {
  const known = (key) => `@known:${key}`;
  const fitting = fc.constant(known(name in KNOWN_IDS ? name : 'id'));
  return weighted([3, fitting], [2, oneOf(Object.keys(KNOWN_IDS).map(known))], [1, fc.uuid()]);
}

function listOf({ items, prefixItems }, name) {
  if (prefixItems) return fc.tuple(...prefixItems.map((item) => fitting(item, name)));
  const item = fitting(items, name);
  const repeated = fc.tuple(item, oneOf([2, 2, 9, 10, 60, 501]));
  return fc.oneof(
    fc.array(item, { maxLength: 3 }),
    repeated.map(([value, count]) => Array(count).fill(value)),
  );
}

function fitting(schema, name) {
  const { type, format, anyOf, properties, required = [] } = schema;
  if (anyOf) return fc.oneof(...anyOf.map((choice) => fitting(choice, name)));
  if (Array.isArray(type)) return fitting({ ...schema, type: type[0] }, name);
  if (schema.enum) return oneOf(schema.enum);
  if (name === 'cursor') return cursor;
  if (format === 'uuid' || (type === 'string' && name in KNOWN_IDS)) return idFor(name);
  if (format === 'date-time') return instant;
  if (format === 'date' || (type === 'string' && /date$/i.test(name))) return oneOf(DATES);
  if (type === 'number' || type === 'integer') return oneOf(NUMBERS);
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  if (type === 'array') return listOf(schema, name);
  if (type !== 'object') return oddText;
  const fields = Object.entries(properties).map(([key, field]) => [key, fitting(field, key)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

// A body past the size limit has its connection closed, which the sender may see before the reply.
const isSendable = (value) => (JSON.stringify(value) ?? '').length < 100_000;

export const oddValue = (schema, name) =>
  weighted([3, fitting(schema, name).filter(isSendable)], [1, anything]);

const WORST = {
  string: ['a\0b', '\ud83d', '__proto__'],
  number: [0, 5e-324, 0.5, 2 ** 31, 1e308],
  integer: [2 ** 31],
};

/** The values that most often break a database, so that no field is left to chance. */
export const worstValues = (schema) =>
  (schema.anyOf ?? [schema])
    .filter((choice) => !choice.enum && !choice.format)
    .flatMap(({ type }) => [type].flat().flatMap((name) => WORST[name] ?? []));
