import { z } from 'zod';
import { isTime } from '../../../domain/calendar.js';
import { FREQUENCIES, MEDICATION_LIMITS } from '../../../domain/medications.js';
import {
  date,
  flag,
  id,
  instant,
  listQuery,
  optionalText,
  queryFlag,
  text,
} from '../../http/schemas.js';

const fields = z.object({
  name: text(MEDICATION_LIMITS.name),
  genericName: text(MEDICATION_LIMITS.name).nullish(),
  dose: z.number(),
  unit: text(MEDICATION_LIMITS.unit),
  frequency: z.enum(FREQUENCIES.map(({ value }) => value)),
  times: z.array(text(20)).max(24).optional(),
  startDate: date,
  endDate: date.nullish(),
  reminderOn: z.boolean().optional(),
});

export const newMedication = fields.extend({
  id: id.optional(),
  patientId: id.optional(),
  replacesIds: z.array(id).max(MEDICATION_LIMITS.active).default([]),
});
export const versionBody = z.object({ version: z.number().int() });
export const medicationEdit = fields.partial().extend(versionBody.shape);
export const medicationsQuery = listQuery.extend({
  patientId: id.optional(),
  active: queryFlag.optional(),
});

/** What a change records of a medication. */
export const snapshot = z.object({
  name: z.string(),
  genericName: optionalText,
  dose: z.number(),
  unit: z.string(),
  frequency: z.string(),
  times: z.array(z.string()),
  startDate: z.string(),
  endDate: optionalText,
  stoppedAt: optionalText,
  source: z.string(),
  reminderOn: flag,
});

export const medication = snapshot.extend({
  id: z.string(),
  patientId: z.string(),
  active: z.boolean(),
  replacesIds: z.array(z.string()),
  version: z.number(),
  createdAt: z.string(),
  updatedBy: z.string(),
  updatedAt: z.string(),
});

export const medicationChange = z.object({
  id: z.string(),
  medicationId: z.string(),
  changedBy: z.string(),
  changedByName: optionalText,
  byDoctor: z.boolean(),
  before: snapshot.nullable(),
  after: snapshot,
  at: z.string(),
});

export const doseParams = z.object({
  medicationId: id,
  date,
  slot: z.string().refine(isTime, 'Enter a time between 00:00 and 23:59.'),
});
export const doseBody = z.object({
  state: z.enum(['taken', 'skipped']),
  loggedAt: instant.optional(),
});
export const dosesQuery = listQuery.extend({ patientId: id.optional(), from: date.optional() });

export const doseLog = z.object({
  id: z.string(),
  medicationId: z.string(),
  date: z.string(),
  slot: z.string(),
  scheduledAt: z.string(),
  state: z.string(),
  loggedAt: z.string(),
});

export const labelQuery = z.object({ name: text(MEDICATION_LIMITS.name).min(1) });
export const labelReply = z.object({
  notice: z.string(),
  labels: z.array(
    z.object({
      name: z.string(),
      warnings: z.array(z.string()),
      label: z.string(),
      sections: z.string(),
      setId: z.string(),
    }),
  ),
});
