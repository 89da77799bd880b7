import { textProblem, withoutBlanks } from './fields.js';
import { MAX_ATTACHMENTS } from './files.js';

export const ADVICE_LABEL = 'Online advice does not replace an in-person visit';
export const CONSULTATION_STATES = ['open', 'answered', 'closed'];
export const CONSULTATION_LIMITS = { text: 4000, labReports: 10, requestsPerHour: 30 };

const { text: longestText, labReports: mostReports } = CONSULTATION_LIMITS;

const filesProblem = (keys) =>
  keys.length > MAX_ATTACHMENTS && `Add at most ${MAX_ATTACHMENTS} files.`;

export function validateConsultation(request) {
  const { doctorId, question, labReportIds = [], attachmentKeys = [] } = request;
  return withoutBlanks({
    doctorId: !doctorId && 'Choose a doctor.',
    question: textProblem(question, longestText, 'Write your question.'),
    labReportIds: labReportIds.length > mostReports && `Choose at most ${mostReports} reports.`,
    attachmentKeys: filesProblem(attachmentKeys),
  });
}

/** A message needs words or a file. */
export function validateMessage({ body, attachmentKeys = [] }) {
  return withoutBlanks({
    body: textProblem(body, longestText, attachmentKeys.length === 0 && 'Write a message.'),
    attachmentKeys: filesProblem(attachmentKeys),
  });
}

/** "Open" means that it is the doctor's turn, so a patient's follow-up goes back to the inbox. */
export const stateAfterMessage = ({ doctorId }, senderId) =>
  senderId === doctorId ? 'answered' : 'open';
