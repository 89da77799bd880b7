// Every write to a medication. The caller holds the patient's lock.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { addDays } from '../../../domain/calendar.js';
import {
  describeChange,
  isActive,
  mayEdit,
  MEDICATION_LIMITS,
  validateMedication,
} from '../../../domain/medications.js';
import { nowIso } from '../../database/queries.js';
import { assertValid, conflict, forbidden, invalid } from '../../http/errors.js';
import { publish } from '../../services/liveFeed.js';
import { notify } from '../notifications/notify.js';
import { checkDosesSoon } from './doseChecks.js';
import { activeMedications, toRow } from './queries.js';
import { snapshot } from './schemas.js';

const refresh = ['medications'];

async function save({ trx, user, patient }, before, values) {
  const version = (before?.version ?? 0) + 1;
  const after = { ...values, version, updatedBy: user.id, updatedAt: nowIso() };
  const row = toRow(after);
  if (before) await trx.updateTable('medications').set(row).where('id', '=', row.id).execute();
  else await trx.insertInto('medications').values(row).execute();

  await trx
    .insertInto('medicationChanges')
    .values({
      id: randomUUID(),
      medicationId: after.id,
      version,
      changedBy: user.id,
      before: JSON.stringify(before && snapshot.parse(before)),
      after: JSON.stringify(snapshot.parse(after)),
      at: after.updatedAt,
    })
    .execute();
  await checkDosesSoon(trx, patient);
  publish(trx, [patient.id, patient.adviserDoctorId], { type: 'changed', refresh });
  return { ...after, active: isActive(after, patient.today) };
}

async function tellPatient({ trx, user, patient }, before, after) {
  if (user.id === patient.id) return;
  const replaced = !before && after.replacesIds.length > 0 ? ['It replaces your own entry'] : [];
  await notify(trx, [patient.id], {
    kind: 'medication',
    title: 'Your doctor changed your medicines',
    body: `${[after.name, ...describeChange({ before, after }), ...replaced].join('. ')}.`,
    link: `/medications/${after.id}`,
    refresh,
  });
}

function checked(medication) {
  assertValid(validateMedication(medication));
  const { times, genericName } = medication;
  return { ...medication, times: times.toSorted(), genericName: genericName || null };
}

async function assertRoom({ trx, patient }) {
  if ((await activeMedications(trx, patient)).length < MEDICATION_LIMITS.active) return;
  throw conflict(`A list holds ${MEDICATION_LIMITS.active} medicines at most. Stop one first.`);
}

function assertMayEdit({ user, patient }, medication) {
  if (mayEdit({ role: user.role, hasAdviser: Boolean(patient.adviserDoctorId) }, medication))
    return;
  throw forbidden(
    user.role === 'doctor'
      ? 'The patient added this. Replace it with an order to change it.'
      : 'Only your doctor can change this order. You can turn its reminder on or off.',
  );
}

function assertCurrent(medication, version) {
  if (medication.stoppedAt) throw conflict('This medicine has been stopped.');
  if (medication.version !== version) {
    throw conflict('This medicine has just been changed. Check it, then try again.');
  }
}

// An order that starts later lets the old item run until the day before, so that there is no gap.
function endingBefore(order, item, today) {
  const eve = addDays(order.startDate, -1);
  if (eve < today || eve < item.startDate) return { stoppedAt: nowIso() };
  return { endDate: item.endDate && item.endDate < eve ? item.endDate : eve };
}

async function endReplacedItems(edit, order) {
  if (order.replacesIds.length === 0) return;
  if (order.source !== 'doctor') throw forbidden('Only a doctor’s order can replace a medicine.');
  const current = await activeMedications(edit.trx, edit.patient);
  for (const id of new Set(order.replacesIds)) {
    const item = current.find((one) => one.id === id && one.source === 'self');
    if (!item) throw invalid({ replacesIds: 'The patient no longer lists the entry to replace.' });
    await save(edit, item, { ...item, ...endingBefore(order, item, edit.patient.today) });
  }
}

/** The last day that an item would have if no order had replaced it. */
async function ownEndDate(trx, { id, patientId }) {
  const changes = trx.selectFrom('medicationChanges').selectAll().where('medicationId', '=', id);
  for (const change of await changes.orderBy('version', 'desc').execute()) {
    const [before, after] = [JSON.parse(change.before), JSON.parse(change.after)];
    const byOwner = change.changedBy === patientId || after.source === 'doctor';
    if (!before || (byOwner && before.endDate !== after.endDate)) return after.endDate;
  }
}

/** An order that is moved or stopped before it starts must leave neither overlap nor gap. */
async function moveHandover(edit, { replacesIds }) {
  if (replacesIds.length === 0) return;
  const current = await activeMedications(edit.trx, edit.patient);
  for (const item of current.filter(({ id }) => replacesIds.includes(id))) {
    const [first] = current
      .filter((order) => order.replacesIds.includes(item.id))
      .sort((a, b) => a.startDate.localeCompare(b.startDate));
    const uncut = { ...item, endDate: await ownEndDate(edit.trx, item) };
    const wanted = first ? { ...item, ...endingBefore(first, uncut, edit.patient.today) } : uncut;
    if (!isDeepStrictEqual(wanted, item)) await save(edit, item, wanted);
  }
}

export async function addMedication(edit, body) {
  const medication = checked({
    times: [],
    endDate: null,
    reminderOn: true,
    ...body,
    patientId: edit.patient.id,
    source: edit.user.role === 'doctor' ? 'doctor' : 'self',
    stoppedAt: null,
    createdAt: nowIso(),
  });
  await endReplacedItems(edit, medication);
  await assertRoom(edit);
  const added = await save(edit, null, medication);
  await tellPatient(edit, null, added);
  return added;
}

export async function editMedication(edit, before, { version, ...changes }) {
  const wanted = checked({ ...before, ...changes });
  const altersOrder = !isDeepStrictEqual({ ...wanted, reminderOn: before.reminderOn }, before);
  if (altersOrder || edit.user.role === 'doctor') assertMayEdit(edit, before);
  assertCurrent(before, version);
  if (isDeepStrictEqual(wanted, before)) return before;
  if (!before.active && isActive(wanted, edit.patient.today)) await assertRoom(edit);

  // Once a patient has altered a former doctor's order, it is no longer that doctor's.
  const source = altersOrder && edit.user.role === 'patient' ? 'self' : before.source;
  const after = await save(edit, before, { ...wanted, source });
  if (after.startDate !== before.startDate) await moveHandover(edit, after);
  await tellPatient(edit, before, after);
  return after;
}

export async function stopMedication(edit, before, { version }) {
  assertMayEdit(edit, before);
  if (before.stoppedAt) return before;
  assertCurrent(before, version);
  const after = await save(edit, before, { ...before, stoppedAt: nowIso() });
  await moveHandover(edit, after);
  await tellPatient(edit, before, after);
  return after;
}
