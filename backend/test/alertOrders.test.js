// Random orders of what patients and doctors do, checked against a record of what was done and of
// what the SMS relay really took.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { statusLine } from '../../domain/alertWords.js';
import { dateDaysAgo, labItem } from '../../testing/labs.js';
import { bannerFor } from './support/banner.js';
import { clinic, passMinutes, sendWhatIsDue } from './support/clinic.js';

const RUNS = 12;
const value = fc.constantFrom(4.5, 6.1, 6.3, 7.2);
const pick = fc.nat(20);
const step = (name, details) => fc.record({ name: fc.constant(name), ...details });
const saving = step('save', { value, days: fc.constantFrom(0, 0, 0, 30, 400) });
const steps = fc.array(
  fc.oneof(
    { arbitrary: saving, weight: 3 },
    step('edit', { pick, value }),
    step('remove', { pick }),
    step('acknowledge', { pick, byDoctor: fc.boolean() }),
    { arbitrary: step('bind', { pick }), weight: 2 },
    step('unbind'),
    step('wait', { minutes: fc.constantFrom(1, 1, 16) }),
    step('setRelay', { refuses: fc.boolean() }),
  ),
  { minLength: 25, maxLength: 30 },
);

const oneOf = (list, index) => list[index % list.length];
const alertsOf = async (person) => (await person.must.get('/alerts?limit=1000')).items;
const itemsOf = (potassium) => [labItem('potassium', potassium)];

const ACTIONS = {
  async save({ patient, reports }, { value, days }) {
    const saved = await patient.must.post('/labs', {
      date: dateDaysAgo(days),
      items: itemsOf(value),
    });
    reports.push({ id: saved.id, sourceId: saved.items[0].id, value, days });
  },
  async edit({ patient, reports }, { pick, value }) {
    const report = oneOf(reports, pick);
    if (!report || report.value === value) return;
    await patient.must.patch(`/labs/${report.id}`, { items: itemsOf(value) });
    Object.assign(report, { value, read: false, seenBy: null, closed: false, messaged: false });
  },
  async remove({ patient, reports }, { pick }) {
    const [report] = reports.splice(pick % reports.length, 1);
    if (report) await patient.must.delete(`/labs/${report.id}`);
  },
  async acknowledge({ patient, adviser, reports }, { pick, byDoctor }) {
    const alert = oneOf(await alertsOf(patient), pick);
    if (!alert || (byDoctor && !adviser)) return;
    await (byDoctor ? adviser : patient).must.post(`/alerts/${alert.id}/acknowledge`);
    const report = reports.find(({ sourceId }) => sourceId === alert.sourceId);
    if (!report || alert.valueCorrected) return;
    if (byDoctor) report.seenBy ??= adviser.displayName;
    else report.read = true;
    report.closed ||= byDoctor || !adviser;
  },
  async bind(world, { pick }) {
    if (world.adviser) return;
    world.adviser = oneOf(world.doctors, pick);
    world.binding = await world.server.people.bind(world.patient, world.adviser);
    for (const report of world.reports) report.messaged = false;
  },
  async unbind(world) {
    if (world.adviser)
      await world.patient.must.post(`/adviser-applications/${world.binding.id}/end`);
    world.adviser = null;
  },
  wait: ({ server }, { minutes }) => passMinutes(server, minutes),
  setRelay({ sms }, { refuses }) {
    sms.answer = () => refuses && sms.noSuchAddress;
  },
};

const isCurrentAndCritical = ({ value, days }) => value >= 6 && days === 0;

function expectedStatus(report, alert, { adviser, sms }) {
  if (report.seenBy) return 'seen';
  if (!adviser) return 'noDoctor';
  if (report.closed) return 'closedAlone';
  const lastTry = sms.tried.findLast(({ to }) => to === adviser.identity);
  if (!report.messaged && lastTry && !sms.received.includes(lastTry)) return 'undeliverable';
  if (Date.now() - Date.parse(alert.raisedAt) >= 15 * 60_000) return 'overdue';
  return report.messaged ? 'sent' : 'inApp';
}

async function check(world, statuses) {
  const { server, patient, adviser, reports } = world;
  const alerts = await alertsOf(patient);
  const owing = server.db.selectFrom('alerts').selectAll().where('messageDueAt', 'is not', null);
  const owed = await owing.where('patientId', '=', patient.id).execute();
  const current = reports.filter(isCurrentAndCritical);
  const waiting = current.filter(({ closed }) => adviser && !closed);
  assert.deepEqual(
    owed.map((row) => [row.sourceId, row.adviserDoctorId]).sort(),
    waiting.map(({ sourceId }) => [sourceId, adviser.id]).sort(),
  );
  for (const { messageStep, messageDueAt } of owed)
    if (messageStep === 0) assert.ok(Date.parse(messageDueAt) <= Date.now());

  for (const report of current) {
    const alert = alerts.find((each) => each.sourceId === report.sourceId && !each.valueCorrected);
    const { status, text } = statusLine(alert, adviser, Date.now());
    assert.equal(status, expectedStatus(report, alert, world));
    if (report.seenBy) assert.equal(text, `Seen by ${report.seenBy}`);
    statuses.add(status);
  }

  const unread = current.filter(({ read }) => !read);
  const emergencies = unread.filter(({ value }) => value >= 6.5);
  const mostUrgent = emergencies.length > 0 ? emergencies : unread;
  const banner = await bannerFor(patient);
  if (unread.length === 0) return;
  assert.ok(mostUrgent.some(({ sourceId }) => sourceId === banner.sourceId));
  assert.deepEqual([banner.valueCorrected, banner.emergency], [false, emergencies.length > 0]);
}

test('In any order, a message is sent or owed, the status is true and the worst is on top', async (t) => {
  const { sms, start, casts } = await clinic(t, async (people) => {
    const casts = [];
    for (let run = 10; run < 10 + RUNS; run += 1) {
      const doctor = (n) => people.doctor({ identity: `+447400123${n}${run}` });
      casts.push([await people.patient(), await doctor(1), await doctor(2)]);
    }
    return { casts };
  });
  const server = await start();
  const statuses = new Set();

  for (const [run, order] of fc.sample(steps, { seed: 7, numRuns: RUNS }).entries()) {
    const [patient, ...doctors] = casts[run].map(server.as);
    const world = { server, sms, patient, doctors, adviser: null, reports: [] };
    for (const [index, next] of order.entries()) {
      const takenBefore = sms.received.length;
      await ACTIONS[next.name](world, next);
      await sendWhatIsDue(server);
      const taken = sms.received.slice(takenBefore);
      if (taken.some(({ to }) => to === world.adviser?.identity))
        for (const report of world.reports) report.messaged = true;
      await check(world, statuses).catch((error) => {
        error.message += `\nafter ${JSON.stringify(order.slice(0, index + 1))}`;
        throw error;
      });
    }
    await ACTIONS.unbind(world);
  }
  assert.equal(statuses.size, 7, `The orders met only ${[...statuses]}.`);
});
