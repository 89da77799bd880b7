import { z } from 'zod';
import { dateInWords } from '../../../domain/calendar.js';
import { flag, id, instant, listQuery, optionalText, page, queryFlag } from '../../http/schemas.js';

export const alert = z.object({
  id: z.string(),
  patientId: z.string(),
  patientName: optionalText,
  sourceType: z.string(),
  sourceId: z.string(),
  tag: z.string(),
  summary: z.string(),
  valueText: z.string(),
  correctedValue: optionalText,
  measuredAt: z.string(),
  emergency: flag,
  routineHaemodialysis: flag,
  pastResult: flag,
  history: flag,
  valueCorrected: flag,
  sourceDeleted: flag,
  state: z.string(),
  patientAckAt: optionalText,
  doctorAckAt: optionalText,
  doctorName: optionalText,
  messagedAt: optionalText,
  undeliverable: flag,
  raisedAt: z.string(),
  createdAt: z.string(),
});

/** A past result leads with its date, so that nobody takes it for today's. */
function summaryOf({ summary, pastResult, measuredOn, measuredAt }) {
  return pastResult ? `${dateInWords(measuredOn ?? measuredAt)}: ${summary}` : summary;
}

export const presentAlert = (row) => ({
  doctorName: null,
  ...row,
  summary: summaryOf(row),
  undeliverable: Boolean(row.unreachableSince && row.messageDueAt && !row.messagedAt),
});

export const alertPage = page(alert).extend({
  total: z.number().optional(),
  calm: z.number().optional(),
});

export const alertsQuery = listQuery.extend({
  patientId: id.optional(),
  state: z.enum(['open', 'acknowledged']).optional(),
  unseen: queryFlag.optional(),
  order: z.enum(['urgency', 'latest']).default('urgency'),
});

export const acknowledgeBody = z
  .object({ raisedAt: instant.optional(), withEarlierHistory: z.boolean().optional() })
  .nullish();
