import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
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
  valueCorrected: flag,
  sourceDeleted: flag,
  state: z.string(),
  patientAckAt: optionalText,
  doctorAckAt: optionalText,
  raisedAt: z.string(),
  createdAt: z.string(),
});

/** A past result leads with its date, so that nobody takes it for today's. */
export function presentAlert(row) {
  if (!row.pastResult) return row;
  const day = format(parseISO(row.measuredOn ?? row.measuredAt), 'd MMM yyyy');
  return { ...row, summary: `${day}: ${row.summary}` };
}

export const alertPage = page(alert).extend({ total: z.number().optional() });

export const alertsQuery = listQuery.extend({
  patientId: id.optional(),
  state: z.enum(['open', 'acknowledged']).optional(),
  unseen: queryFlag.optional(),
  order: z.enum(['urgency', 'latest']).default('urgency'),
});

export const acknowledgeBody = z.object({ raisedAt: instant.optional() }).nullish();
