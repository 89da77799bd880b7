import { z } from 'zod';
import { LAB_LIMITS } from '../../../domain/labReport.js';
import { attachment, id, listQuery, optionalText, text } from '../../http/schemas.js';

// Only shapes are checked here. The rules, and their sentences, are in domain/labReport.js.
const typedText = text(500);
const typedNumber = z.union([z.number(), typedText], 'Enter a number.');

const itemBody = z.object({
  id: id.optional(),
  code: typedText.nullish(),
  name: typedText.nullish(),
  value: typedNumber,
  sign: z.enum(['<', '>']).nullish(),
  unit: typedText.nullish(),
  refLow: typedNumber.nullish(),
  refHigh: typedNumber.nullish(),
});

export const reportChanges = z
  .object({
    date: typedText,
    hospital: typedText.nullable(),
    attachmentKeys: z.array(typedText),
    items: z.array(itemBody).max(LAB_LIMITS.items),
  })
  .partial();

export const reportBody = reportChanges.required({ date: true }).extend({ id: id.optional() });

const ofPatient = { patientId: id.optional() };
export const patientListQuery = listQuery.extend(ofPatient);
export const seriesQuery = z.object({ ...ofPatient, test: text(2000).min(1) });
export const resultsQuery = listQuery.extend(seriesQuery.shape);

const optionalNumber = z.number().nullable();
const range = z
  .object({ low: optionalNumber, high: optionalNumber, source: z.enum(['report', 'default']) })
  .nullable();
const verdict = {
  critical: z.boolean(),
  level: z.enum(['critical', 'advisory', 'none']),
  note: optionalText,
  place: z.enum(['low', 'within', 'high']).nullable(),
};

const item = z.object({
  id: z.string(),
  reportId: z.string(),
  patientId: z.string(),
  testKey: z.string(),
  code: optionalText,
  name: z.string(),
  value: z.number(),
  sign: optionalText,
  unit: z.string(),
  standardValue: optionalNumber,
  refLow: optionalNumber,
  refHigh: optionalNumber,
  onDialysis: z.boolean(),
  range,
  egfr: z.object({ value: z.number(), category: z.string() }).nullable(),
  ...verdict,
});

export const labReport = z.object({
  id: z.string(),
  patientId: z.string(),
  date: z.string(),
  hospital: optionalText,
  attachmentKeys: z.array(z.string()),
  attachments: z.array(attachment),
  items: z.array(item),
  createdAt: z.string(),
});

/** `value` is in the curve's unit; `typed` is what the patient entered. */
export const result = z.object({
  id: z.string(),
  reportId: z.string(),
  date: z.string(),
  value: z.number(),
  sign: optionalText,
  typed: z.object({ value: z.number(), unit: z.string() }).nullable(),
  category: optionalText,
  ...verdict,
});

export const testSummary = z.object({
  testKey: z.string(),
  name: z.string(),
  unit: z.string(),
  checked: z.boolean(),
  latest: result.nullable(),
  change: z.object({ amount: z.number(), since: z.string() }).nullable(),
});

export const series = testSummary.extend({
  range,
  count: z.number(),
  statistics: z
    .object({ count: z.number(), min: z.number(), max: z.number(), mean: z.number() })
    .nullable(),
  points: z.array(result.pick({ date: true, value: true, sign: true, critical: true })),
});
