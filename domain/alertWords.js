// What is said about an alert. Each sentence states only what has happened.
import { FIRST_REMINDER_MS } from './alertMessages.js';
import { isWithdrawn } from './alerts.js';

export const SEEK_CARE = 'Seek care promptly; this app is not an emergency service.';
export const EMERGENCY = 'Go to emergency care now';
export const CRITICAL_THEN =
  'This was critical at the time. Contact your clinic if nobody acted on it.';

const NOT_SEEN = 'Not seen yet, call your clinic.';

const STATUS_LINES = {
  history: () => CRITICAL_THEN,
  changeUnsent: (doctor) => `${doctor} has not been told of this change yet`,
  withdrawn: (doctor) => (doctor ? `${doctor} can see this change` : null),
  seen: (doctor) => `Seen by ${doctor}`,
  noDoctor: () => 'No doctor is linked to you. Contact your clinic yourself',
  unsent: (doctor) => `${doctor} has not been told yet`,
  closedAlone: () => 'No doctor was linked to you at the time',
  undeliverable: (doctor) => `${NOT_SEEN} We could not reach ${doctor}`,
  overdue: (doctor) => `${NOT_SEEN} ${doctor} has not acknowledged it`,
  sent: (doctor) => `Sent to ${doctor}. Do not wait for a reply`,
  inApp: (doctor) => `Sent to ${doctor} in the app. Do not wait for a reply`,
};

function statusOf(alert, adviser, now) {
  if (isWithdrawn(alert)) return alert.unsent && adviser ? 'changeUnsent' : 'withdrawn';
  if (alert.history) return 'history';
  if (alert.doctorAckAt) return 'seen';
  if (!adviser) return 'noDoctor';
  if (alert.unsent) return 'unsent';
  if (alert.state !== 'open') return 'closedAlone';
  if (alert.undeliverable) return 'undeliverable';
  if (now - Date.parse(alert.raisedAt) >= FIRST_REMINDER_MS) return 'overdue';
  return alert.messagedAt ? 'sent' : 'inApp';
}

/** The line under the value, for the patient: `{status, text}`. `unsent` alerts are on the phone. */
export function statusLine(alert, adviser, now) {
  const status = statusOf(alert, adviser, now);
  const doctor = status === 'seen' ? (alert.doctorName ?? 'a former doctor') : adviser?.displayName;
  return { status, text: STATUS_LINES[status](doctor) };
}

export function alertMarks(alert) {
  return [
    alert.pastResult && 'past result',
    alert.valueCorrected && 'value corrected',
    alert.sourceDeleted && 'reading deleted',
  ].filter(Boolean);
}

export function correctionText({ valueCorrected, valueText, correctedValue }) {
  if (!valueCorrected) return null;
  return correctedValue === valueText
    ? `${valueText} is no longer critical, because a related entry changed`
    : `Entered as ${valueText}, corrected to ${correctedValue}`;
}

/** `1 more alert`, `2 more alerts` */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
