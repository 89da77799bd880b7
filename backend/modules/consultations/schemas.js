import { z } from 'zod';
import { CONSULTATION_STATES } from '../../../domain/consultations.js';
import { attachment, flag, id, listQuery, optionalText, typed } from '../../http/schemas.js';
import { labReport } from '../labs/schemas.js';

const ids = z.array(id).default([]);

export const requestBody = z.object({
  id: id.optional(),
  doctorId: id.optional(),
  question: typed,
  labReportIds: ids,
  attachmentKeys: ids,
  contentId: id.optional(),
  contentPosition: z.number().min(0).default(0),
});

export const sendFrame = z.object({
  id: id.optional(),
  consultationId: id,
  body: typed,
  attachmentKeys: ids,
});

export const consultationsQuery = listQuery.extend({
  state: z.enum(CONSULTATION_STATES).optional(),
});

const files = { attachmentKeys: z.array(z.string()), attachments: z.array(attachment) };

export const summary = z.object({
  id: z.string(),
  patientId: z.string(),
  patientName: z.string(),
  doctorId: z.string(),
  doctorName: z.string(),
  question: z.string(),
  state: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const consultation = summary.extend({
  ...files,
  doctorAvailable: flag,
  labReportIds: z.array(z.string()),
  labReports: z.array(labReport),
  contentId: optionalText,
  contentKind: optionalText,
  contentTitle: optionalText,
  contentPosition: z.number().nullable(),
  contentQuote: optionalText,
});

export const message = z.object({
  id: z.string(),
  consultationId: z.string(),
  senderId: z.string(),
  body: z.string(),
  sentAt: z.string(),
  disclaimer: optionalText,
  ...files,
});
