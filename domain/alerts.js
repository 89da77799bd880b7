// What happens to a critical alert, and where it sorts.
// Whether a value is critical is decided in vitals.js and the lab rules.
import { DAY_MS } from './calendar.js';

const PAST_RESULT_DAYS = 7;
export const HISTORY_DAYS = 90;

export const isPlainDate = (measuredAt) => !measuredAt.includes('T');

/**
 * Gives `{pastResult, history}`. A reading's instant is compared with `now`, and a report's plain
 * date with the patient's `today`. `latestAt` is when their latest result of that test was taken.
 */
export function ageOf({ measuredAt, latestAt }, { now, today }) {
  const reference = isPlainDate(measuredAt) ? Date.parse(today) : Number(now);
  const days = (reference - Date.parse(measuredAt)) / DAY_MS;
  const pastResult = days > PAST_RESULT_DAYS;
  return { pastResult, history: pastResult && (days > HISTORY_DAYS || latestAt > measuredAt) };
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

/** The columns that an acknowledgement sets. The first one's time and doctor are kept. */
export function acknowledgement(alert, { id, role, hasAdviser }, at) {
  if (role === 'doctor') {
    return alert.doctorAckAt ? {} : { doctorAckAt: at, doctorAckBy: id, state: 'acknowledged' };
  }
  return {
    patientAckAt: alert.patientAckAt ?? at,
    state: hasAdviser ? alert.state : 'acknowledged',
  };
}

// A place in this list is stored, so a change needs a migration.
const URGENCIES = ['history', 'withdrawn', 'past', 'haemodialysis', 'critical', 'emergency'];

export const isWithdrawn = (alert) => Boolean(alert.valueCorrected || alert.sourceDeleted);

export function urgencyOf(alert) {
  if (alert.history) return 'history';
  if (isWithdrawn(alert)) return 'withdrawn';
  if (alert.pastResult) return 'past';
  if (alert.emergency) return 'emergency';
  return alert.routineHaemodialysis ? 'haemodialysis' : 'critical';
}

/** The patient's banner goes by this, highest first, whatever the doctor has done. */
export const rankOf = (alert) => URGENCIES.indexOf(urgencyOf(alert));

/** Lists sort by this, highest first, and then by newest. A closed alert has 0. */
export const priorityOf = (alert) => (alert.state === 'open' ? rankOf(alert) : 0);

export const urgencyAt = (priority) => (priority > 0 ? URGENCIES[priority] : null);

export const needsEmergencyCare = (alert) => urgencyOf(alert) === 'emergency';

/** It asks for no care now, so the patient gets a note in place of the warning. */
export const isCalm = (alert) => Boolean(alert.history) || isWithdrawn(alert);

/** The adviser is sent messages about it until this stops being true. */
export const awaitsAdviser = (alert) =>
  alert.state === 'open' && !alert.pastResult && !isWithdrawn(alert);

/**
 * The banner's alert, the most urgent of `alerts` (which are newest first among equals), and how
 * many others there are. `unlisted` counts those beyond the list, as `{warnings, notes}`.
 * Beside a warning, only warnings count.
 */
export function bannerOf(alerts, unlisted) {
  if (alerts.length === 0) return null;
  const alert = alerts.reduce((top, each) => (rankOf(each) > rankOf(top) ? each : top));
  const alike = alerts.filter((each) => isCalm(each) === isCalm(alert));
  return { alert, others: alike.length - 1 + unlisted[isCalm(alert) ? 'notes' : 'warnings'] };
}
