// Relays that refuse, hang, answer late and limit their rate.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { boundPair, highPressure, potassiumReport } from '../../testing/criticalValues.js';
import { bannerFor } from './support/banner.js';
import { clinic, passMinutes, sendWhatIsDue } from './support/clinic.js';
import { eventually } from './support/server.js';

const ADDRESSES = {
  mail: (n) => `doctor${n}@example.org`,
  sms: (n) => `+4474001234${String(n).padStart(2, '0')}`,
};

const titlesFor = async (person) =>
  (await person.must.get('/notifications')).items.map(({ title }) => title);

for (const [kind, addressOf] of Object.entries(ADDRESSES)) {
  /** `count` doctors with a patient each, the first of whom are also `doctor` and `patient`. */
  async function running(context, count, settings) {
    const made = await clinic(context, async (people) => {
      const pairs = [];
      for (let n = 0; n < count; n += 1)
        pairs.push(await boundPair(people, {}, { identity: addressOf(n), displayName: `Dr ${n}` }));
      return { pairs, moderator: await people.moderator() };
    });
    const server = await made.start(settings);
    const patients = made.pairs.map(({ patient }) => server.as(patient));
    const [doctor, moderator] = [made.pairs[0].doctor, made.moderator].map(server.as);
    return { relay: made[kind], server, patients, patient: patients[0], doctor, moderator };
  }

  describe(`By ${kind}`, () => {
    test('an emergency passes 300 alerts for 30 doctors, of whom some hang', async (t) => {
      const { relay, patients } = await running(t, 31);
      const hanging = [1, 2, 3, 4, 5, 6].map(addressOf);
      relay.answer = ({ to }) => hanging.includes(to) && relay.hang();
      const [last, ...others] = patients;
      for (let round = 0; round < 10; round += 1)
        await Promise.all(others.map((each) => each.must.post('/vitals', highPressure())));
      await last.must.post('/labs', potassiumReport(7));
      // The hung ones would keep it for a minute.
      await eventually(() => relay.received.some(({ to }) => to === addressOf(0)), 5000);
      const peopleIn = (messages) => new Set(messages.map(({ to }) => to)).size;
      await eventually(() => peopleIn(relay.tried) === 31 && peopleIn(relay.received) === 25);
      assert.equal(relay.tried.filter(({ to }) => hanging.includes(to)).length, 6);
    });

    test('an emergency passes the same doctor’s hanging message', async (t) => {
      const { relay, patient } = await running(t, 1);
      relay.answer = ({ text }) => !text.includes('emergency') && relay.hang();
      await patient.must.post('/vitals', highPressure());
      await eventually(() => relay.tried.length);
      await patient.must.post('/labs', potassiumReport(7));
      assert.match((await eventually(() => relay.received[0], 5000)).text, /emergency/);
    });

    test('a relay that answers after 11 seconds is given one copy', async (t) => {
      const { relay, server, patient } = await running(t, 1);
      relay.answer = () => sleep(11_000);
      await patient.must.post('/vitals', highPressure());
      await passMinutes(server, 3);
      assert.deepEqual([relay.tried.length, (await bannerFor(patient)).status], [1, 'sent']);
    });

    test('a relay that never answers gets no copy before the reminder', async (t) => {
      const { relay, server, patient } = await running(t, 1, { RELAY_TIMEOUT_SECONDS: '3' });
      relay.answer = relay.hang;
      await patient.must.post('/vitals', highPressure());
      await passMinutes(server, 14);
      assert.equal(relay.tried.length, 1);
      assert.equal((await bannerFor(patient)).status, 'undeliverable');
      relay.release();
      await passMinutes(server, 1);
      assert.equal(relay.tried.length, 2);
    });

    test('a permanent refusal is not hammered, and everyone concerned sees it', async (t) => {
      const { relay, server, patient, doctor, moderator } = await running(t, 1);
      const unreachable = async () =>
        (await moderator.must.get('/moderation/doctors?state=unreachable')).items.length;
      relay.answer = () => relay.noSuchAddress;
      await patient.must.post('/vitals', highPressure());
      await sendWhatIsDue(server);
      const { line } = await bannerFor(patient);
      assert.equal(line, 'Not seen yet, call your clinic. We could not reach Dr 0');
      assert.ok((await doctor.must.get('/me')).doctorProfile.unreachableSince);
      assert.equal(await unreachable(), 1);

      for (let passed = 0; passed < 180; passed += 5) await passMinutes(server, 5);
      assert.equal(relay.tried.length, 3);
      const told = [...(await titlesFor(doctor)), ...(await titlesFor(moderator))];
      assert.deepEqual(
        told.filter((title) => /reach/.test(title)),
        ['Alert messages are not reaching you', 'A doctor cannot be reached'],
      );

      assert.deepEqual(await doctor.must.post('/alerts/test-message'), { sent: false });
      relay.answer = () => {};
      assert.deepEqual(await doctor.must.post('/alerts/test-message'), { sent: true });
      assert.equal(await unreachable(), 0);
    });

    test('at a limited rate, a sign-in code and an emergency pass the backlog', async (t) => {
      const { relay, server, patients } = await running(t, 21);
      let window = { count: 0, endsAt: 0 };
      relay.answer = () => {
        if (Date.now() > window.endsAt) window = { count: 0, endsAt: Date.now() + 900 };
        return (window.count += 1) > 2 && relay.busy;
      };
      const [last, ...others] = patients;
      await Promise.all(others.map((each) => each.must.post('/vitals', highPressure())));
      await eventually(() => relay.tried.length > relay.received.length);
      const before = relay.received.length;
      await Promise.all([
        last.must.post('/labs', potassiumReport(7)),
        server.people.anonymous.must.post('/auth/request-code', { identity: addressOf(99) }),
      ]);
      await eventually(() => relay.received.length === 22, 60_000);
      const order = relay.received.map(({ to }) => to);
      assert.equal(new Set(order).size, 22);
      for (const n of [99, 0])
        assert.ok(order.slice(0, before + 10).includes(addressOf(n)), `${order}`);
    });
  });
}

test('A doctor for whose kind of address no relay is set cannot be reached', async (t) => {
  const made = await clinic(t, (people) => boundPair(people, {}, { identity: ADDRESSES.sms(0) }));
  const server = await made.start({ SMS_GATEWAY_URL: '' });
  const patient = server.as(made.patient);
  await patient.must.post('/vitals', highPressure());
  await sendWhatIsDue(server);
  assert.equal((await bannerFor(patient)).status, 'undeliverable');
});
