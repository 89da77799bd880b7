import { z } from 'zod';
import { APPLICATION_MESSAGE_LIMIT } from '../../../domain/accounts.js';
import { flag, id, listQuery, optionalText, queryFlag, text } from '../../http/schemas.js';
import { doctorSummary } from '../accounts/schemas.js';

export const application = z.object({
  id: z.string(),
  patientId: z.string(),
  doctorId: z.string(),
  patientName: optionalText,
  doctorName: optionalText,
  message: z.string(),
  state: z.string(),
  createdAt: z.string(),
  decidedAt: optionalText,
});

export const applicationBody = z.object({
  id: id.optional(),
  doctorId: id,
  message: text(APPLICATION_MESSAGE_LIMIT).nullish(),
});

export const applicationsQuery = listQuery.extend({
  state: z.enum(['open', 'pending', 'accepted', 'declined', 'withdrawn', 'ended']).optional(),
  patientId: id.optional(),
});

export const doctorsQuery = listQuery.extend({
  q: text(100).optional(),
  following: queryFlag.optional(),
});

export const doctor = doctorSummary.extend({ bio: z.string(), following: flag, isAdviser: flag });
export const doctorDetail = doctor.extend({ canApply: flag, application: application.nullable() });
