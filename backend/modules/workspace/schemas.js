import { z } from 'zod';
import { listQuery, optionalText, page, text } from '../../http/schemas.js';

const patient = z.object({
  id: z.string(),
  displayName: z.string(),
  birthYear: z.number(),
  sex: z.string(),
  stage: z.string(),
  dialysisType: optionalText,
  transplantDate: optionalText,
  critical: z.boolean(),
  openAlerts: z.number(),
  urgency: optionalText,
});

export const patientPage = page(patient);
export const patientDetail = patient.extend({ applicationId: z.string(), boundAt: optionalText });
export const patientsQuery = listQuery.extend({ q: text(100).optional() });
