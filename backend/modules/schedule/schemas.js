import { z } from 'zod';
import { LOCATION_LIMIT, PERIODS } from '../../../domain/schedule.js';
import { date, id, listQuery, optionalText, text } from '../../http/schemas.js';

const fields = z.object({
  date,
  period: z.enum(PERIODS.map(({ value }) => value)),
  location: text(LOCATION_LIMIT),
});

export const newSession = fields.extend({ id: id.optional() });
export const sessionEdit = fields.partial();
export const scheduleQuery = listQuery.extend({ doctorId: id.optional() });

export const session = z.object({
  id: z.string(),
  doctorId: z.string(),
  doctorName: z.string(),
  date: z.string(),
  period: z.string(),
  location: z.string(),
  state: z.string(),
  changedAt: optionalText,
  // In words, what it was before its latest change.
  previous: optionalText,
});
