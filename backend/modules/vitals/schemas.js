import { z } from 'zod';
import { MAX_NOTE_LENGTH, VITAL_TYPES } from '../../../domain/vitals.js';
import { flag, id, instant, listQuery, optionalText, page, text } from '../../http/schemas.js';

const type = z.enum(VITAL_TYPES);
const given = z.number().nullish();

export const newReading = z.object({
  id: id.optional(),
  type,
  systolic: given,
  diastolic: given,
  value: given,
  measuredAt: instant,
  note: text(MAX_NOTE_LENGTH).nullish(),
});
export const wholeReading = newReading.omit({ id: true });
export const readingChanges = wholeReading.partial();

export const patientQuery = z.object({ patientId: id.optional() });
export const readingsQuery = listQuery.extend({ ...patientQuery.shape, type: type.optional() });
export const trendQuery = patientQuery.extend({
  type,
  days: z.coerce.number().int().min(1).max(3660).optional(),
});

const stored = z.number().nullable();

export const reading = z.object({
  id: z.string(),
  patientId: z.string(),
  type,
  systolic: stored,
  diastolic: stored,
  value: stored,
  unit: z.string(),
  measuredAt: z.string(),
  note: optionalText,
  critical: flag,
});
export const repeatedReading = reading.extend({ deleted: z.boolean().optional() });
export const readingsPage = page(reading);

const figure = z.number();

export const trend = z.object({
  count: figure,
  statistics: z.array(z.object({ count: figure, min: figure, max: figure, mean: figure })),
  points: z.array(
    z.object({ id: z.string(), time: figure, values: z.array(figure), critical: z.boolean() }),
  ),
});
