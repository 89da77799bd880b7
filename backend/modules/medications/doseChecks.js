// Devices ring their own reminders. This keeps the record: each one in Notifications, and each
// missed dose in the log. A row in `doseChecks` says when a patient's doses next need a look.
import { randomUUID } from 'node:crypto';
import { addDays, HOUR_MS } from '../../../domain/calendar.js';
import {
  dosesAround,
  latestReminderDue,
  MISSED_AFTER_MS,
  nextTurn,
} from '../../../domain/doses.js';
import { REMINDER_MESSAGE } from '../../../domain/reminders.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { notify } from '../notifications/notify.js';
import { activeMedications, doseLogsSince, patientWithClock } from './queries.js';

// Shorter than the day that `dosesAround` looks ahead.
const LONGEST_WAIT_MS = 12 * HOUR_MS;

const iso = (ms) => new Date(ms).toISOString();

export function checkDosesSoon(trx, { id, timeZone }) {
  const now = nowIso();
  return trx
    .insertInto('doseChecks')
    .values({ patientId: id, timeZone, checkedAt: now, nextAt: now })
    .onConflict((clash) => clash.column('patientId').doUpdateSet({ nextAt: now }))
    .execute();
}

// What the last check saw, it judged by the item as it was then. An edit asks for nothing earlier.
const isBeforeEdit = ({ dueAt, medication }, { checkedAt }) =>
  [checkedAt, medication.updatedAt].every((time) => iso(dueAt + MISSED_AFTER_MS) < time);

async function logMissed(trx, patientId, doses, now) {
  const rows = doses
    .filter(({ state }) => state === 'missed')
    .map(({ medicationId, date, slot, dueAt, state }) => ({
      ...{ id: randomUUID(), patientId, medicationId, date, slot, state },
      scheduledAt: iso(dueAt),
      loggedAt: iso(now),
    }));
  if (rows.length === 0) return;
  await trx
    .insertInto('doseLogs')
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

async function checkPatient(trx, patientId, now) {
  await lock(trx, patientId);
  const check = await trx
    .selectFrom('doseChecks')
    .select('checkedAt')
    .where('patientId', '=', patientId)
    .executeTakeFirst();
  // The account was deleted while this waited its turn.
  if (!check) return;

  const patient = await patientWithClock(trx, patientId, now);
  const logs = await doseLogsSince(trx, patientId, addDays(patient.today, -1)).execute();
  const doses = dosesAround(await activeMedications(trx, patient), logs, now, patient.clock);
  const sinceEdit = doses.filter((dose) => !isBeforeEdit(dose, check));
  await logMissed(trx, patientId, sinceEdit, now);
  if (latestReminderDue(doses) > Date.parse(check.checkedAt)) {
    await notify(trx, [patientId], { kind: 'dose', ...REMINDER_MESSAGE });
  }

  const nextAt = iso(Math.min(nextTurn(doses), now + LONGEST_WAIT_MS));
  await trx
    .updateTable('doseChecks')
    .set({ timeZone: patient.timeZone, checkedAt: iso(now), nextAt })
    .where('patientId', '=', patientId)
    .execute();
}

export async function checkDoses(app, now, signal) {
  const waiting = await app.db
    .selectFrom('doseChecks')
    .innerJoin('patientProfiles', 'patientProfiles.userId', 'patientId')
    .select('patientId')
    .where((eb) =>
      eb('nextAt', '<=', iso(now)).or(
        'doseChecks.timeZone',
        '!=',
        eb.ref('patientProfiles.timeZone'),
      ),
    )
    .execute();
  for (const { patientId } of waiting) {
    if (signal?.aborted) return;
    await app.write((trx) => checkPatient(trx, patientId, now));
  }
}
