// What happens to a critical alert, where it sorts and what is said about it.
// Whether a value is critical is decided in vitals.js and the lab rules.
import { DAY_MS } from './calendar.js';

const PAST_RESULT_DAYS = 7;

export const REMINDER_DELAY_MS = 15 * 60 * 1000;
export const SEEK_CARE = 'Seek care promptly; this app is not an emergency service.';
export const EMERGENCY = 'Go to emergency care now';

export const DELIVERY = {
  unsent: 'Your doctor has not been told yet',
  sent: 'Sent to your doctor. Do not wait for a reply',
  seen: 'Seen by your doctor',
  noDoctor: 'No doctor is linked to you. Contact your clinic yourself',
  closedAlone: 'No doctor was linked to you at the time',
};

export const isPlainDate = (measuredAt) => !measuredAt.includes('T');

/** A reading's instant is compared with `now`; a report's plain date with the patient's `today`. */
export function isPastResult(measuredAt, now, today) {
  const reference = isPlainDate(measuredAt) ? Date.parse(today) : now.getTime();
  return reference - Date.parse(measuredAt) > PAST_RESULT_DAYS * DAY_MS;
}

/**
 * What a saved, edited or deleted value does to the newest alert of its source (if it has one):
 * 'create', 'reopen', 'reword', 'correct', 'markDeleted', or null for nothing.
 */
export function alertChange(alert, finding) {
  if (finding.deleted) return alert && !alert.sourceDeleted ? 'markDeleted' : null;
  if (!alert || alert.sourceDeleted) return finding.critical ? 'create' : null;
  if (!finding.critical) return alert.correctedValue === finding.valueText ? null : 'correct';
  if (alert.valueCorrected) return 'create';
  const changed =
    ['tag', 'valueText', 'measuredAt'].some((key) => alert[key] !== finding[key]) ||
    Boolean(finding.change && !alert.summary.includes(finding.change)) ||
    Boolean(finding.emergency && !alert.emergency && !alert.pastResult);
  if (changed) return 'reopen';
  // The same value can read differently once its baseline or the profile changes.
  return alert.summary === finding.summary ? null : 'reword';
}

/** The columns that an acknowledgement sets. The first one's time is kept. */
export function acknowledgement(alert, { role, hasAdviser }, at) {
  if (role === 'doctor') return { doctorAckAt: alert.doctorAckAt ?? at, state: 'acknowledged' };
  return {
    patientAckAt: alert.patientAckAt ?? at,
    state: hasAdviser ? alert.state : 'acknowledged',
  };
}

const URGENCIES = ['withdrawn', 'past', 'haemodialysis', 'critical', 'emergency'];

export function urgencyOf(alert) {
  if (alert.valueCorrected || alert.sourceDeleted) return 'withdrawn';
  if (alert.pastResult) return 'past';
  if (alert.emergency) return 'emergency';
  return alert.routineHaemodialysis ? 'haemodialysis' : 'critical';
}

/** Lists sort by this, highest first, and then by newest. An acknowledged alert has 0. */
export const priorityOf = (alert) =>
  alert.state === 'open' ? URGENCIES.indexOf(urgencyOf(alert)) + 1 : 0;

export const urgencyAt = (priority) => URGENCIES[priority - 1] ?? null;

export const needsEmergencyCare = (alert) => urgencyOf(alert) === 'emergency';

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

/** What the patient may truthfully be told about their doctor. `unsent` alerts are on the phone. */
export function deliveryStatus(alert, hasAdviser) {
  if (alert.doctorAckAt) return DELIVERY.seen;
  if (!hasAdviser) return DELIVERY.noDoctor;
  if (alert.unsent) return DELIVERY.unsent;
  return alert.state === 'open' ? DELIVERY.sent : DELIVERY.closedAlone;
}

/**
 * The banner's alert and how many others wait behind it. `unsent` is oldest first, as queued, and
 * comes before anything stored because only the patient knows of it. `stored` is newest first.
 */
export function bannerOf({ unsent, stored, storedTotal }) {
  const alert = unsent.at(-1) ?? stored[0];
  return alert ? { alert, others: unsent.length + storedTotal - 1 } : null;
}

export const otherAlertsText = (count) => `${count} more ${count === 1 ? 'alert' : 'alerts'}`;
