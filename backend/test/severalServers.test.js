import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { clientFor, TINY_PNG } from '../../testing/client.js';
import { boundPair } from '../../testing/criticalValues.js';
import { freshDatabase } from '../../testing/database.js';
import { newIdentity, peopleOn } from '../../testing/people.js';
import { bp } from '../../testing/readings.js';
import { startServerProcess, tempFolder, TEST_ENV } from '../../testing/serverProcess.js';
import { buildApp } from '../app.js';
import { nowIso } from '../database/queries.js';
import { publish } from '../services/liveFeed.js';
import { readSettings } from '../settings.js';
import { eventually, needsPostgres } from './support/server.js';

const pressure = (systolic) => ({ id: randomUUID(), ...bp(systolic, 85) });

describe('two server processes on one PostgreSQL', { skip: needsPostgres }, () => {
  let database, env, first, second, people;
  const onSecond = (person) => clientFor(second.url, person.token);
  const logs = () => [first, second].map(({ logFile }) => readFileSync(logFile, 'utf8')).join('');

  before(async () => {
    database = await freshDatabase();
    env = { DATABASE_URL: database.url, DATA_DIR: tempFolder() };
    // Together, so that they race to migrate and to make the secret key.
    [first, second] = await Promise.all([startServerProcess({ env }), startServerProcess({ env })]);
    people = peopleOn(first);
  });

  after(async () => {
    assert.deepEqual(await Promise.all([first.stop(), second.stop()]), [0, 0]);
    await database.drop();
    rmSync(env.DATA_DIR, { recursive: true });
  });

  async function anotherApp(context) {
    const app = await buildApp(readSettings({ ...TEST_ENV, ...env }));
    context.after(() => app.close());
    return app;
  }

  test('readings sent to one reach a doctor on the other, and each doctor is messaged once', async () => {
    const { patient, doctor } = await boundPair(people);
    const feed = await onSecond(doctor).connect();
    await patient.must.post('/vitals', pressure(130));
    await feed.next((frame) => frame.refresh?.includes('vitals'));
    await patient.must.post('/vitals', pressure(190));
    assert.equal((await feed.next('alert')).notification.kind, 'alert');

    const other = await boundPair(people);
    await onSecond(other.patient).must.post('/vitals', pressure(190));
    const messagesTo = ({ identity }) => logs().split(`message for ${identity}`).length - 1;
    await eventually(() => messagesTo(doctor) && messagesTo(other.doctor));
    assert.deepEqual([messagesTo(doctor), messagesTo(other.doctor)], [1, 1]);
  });

  test('one reading sent to both at once makes one reading and one alert', async () => {
    const { patient } = await boundPair(people);
    const reading = pressure(200);
    const replies = await Promise.all(
      [patient, onSecond(patient)].map((via) => via.post('/vitals', reading)),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 201]);
    assert.equal((await patient.must.get('/alerts')).items.length, 1);
  });

  test('an event far larger than a NOTIFY payload arrives whole', async (t) => {
    const patient = await people.patient();
    const feed = await onSecond(patient).connect();
    const frame = { type: 'long', body: '肾'.repeat(20_000) };
    await (await anotherApp(t)).write(async (trx) => publish(trx, [patient.id], frame));
    assert.deepEqual(await feed.next('long'), frame);
  });

  test('signing out on one ends the session, socket and tickets on the other', async () => {
    const patient = await people.patient();
    const { key } = await patient.must.upload();
    const { ticket } = await patient.must.post(`/files/${key}/ticket`);
    const openFile = () => clientFor(second.url).get(`/files/${key}?ticket=${ticket}`);
    assert.deepEqual((await openFile()).body, TINY_PNG);
    const feed = await onSecond(patient).connect();

    await patient.must.post('/auth/sign-out');
    assert.equal((await onSecond(patient).get('/me')).status, 401);
    assert.equal((await openFile()).status, 401);
    assert.equal(await feed.closed, 4401);
  });

  test('a binding ended on one removes access and alerts on the other', async () => {
    const { patient, doctor, binding } = await boundPair(people);
    const feed = await onSecond(doctor).connect();
    const read = () => onSecond(doctor).get(`/vitals?patientId=${patient.id}`);
    assert.equal((await read()).status, 200);

    await patient.must.post(`/adviser-applications/${binding.id}/end`);
    assert.equal((await read()).status, 403);
    await feed.next((frame) => frame.forgetPatient === patient.id);
    await onSecond(patient).must.post('/vitals', pressure(190));
    feed.send({ type: 'ping' });
    await feed.next('pong');
    assert.ok(!feed.frames.some(({ type }) => type === 'alert'));
  });

  test('a code asked for on one signs in on the other, once', async () => {
    const identity = newIdentity();
    await people.anonymous.must.post('/auth/request-code', { identity });
    const body = { identity, code: await people.codeFor(identity) };
    const { token } = await clientFor(second.url).must.post('/auth/verify-code', body);
    assert.equal((await clientFor(first.url, token).get('/me')).status, 200);
    assert.equal((await people.anonymous.post('/auth/verify-code', body)).status, 400);
  });

  test('sign-in limits count across both', async () => {
    const identity = newIdentity();
    const post = (n, path, body) =>
      clientFor([first, second][n % 2].url).post(path, { identity, ...body });
    const asked = [];
    for (const n of [1, 1, 1, 0, 0, 0, 1]) asked.push((await post(n, '/auth/request-code')).status);
    assert.deepEqual(asked, [200, 200, 200, 200, 200, 429, 429]);

    const code = await people.codeFor(identity);
    const wrong = code === '000000' ? '000001' : '000000';
    await Promise.all([0, 1, 2, 3, 4].map((n) => post(n, '/auth/verify-code', { code: wrong })));
    assert.match((await post(0, '/auth/verify-code', { code })).body.error.message, /too many/);
  });

  test('a timed job runs once in its period, and in one server at a time', async (t) => {
    const apps = [await anotherApp(t), await anotherApp(t)];
    const runs = [];
    let finish;
    const held = new Promise((resolve) => (finish = resolve));
    for (const app of apps)
      app.jobs.every('yearly', 365 * 86_400_000, () => runs.push(app) && held);
    await Promise.all(apps.map((app) => app.ready()));
    await eventually(() => runs.length);
    await apps.find((app) => app !== runs[0]).jobs.run('yearly');
    finish();
    await runs[0].close();

    const restarted = await anotherApp(t);
    restarted.jobs.every('yearly', 365 * 86_400_000, () => runs.push(restarted));
    await restarted.ready();
    await restarted.close();
    assert.equal(runs.length, 1);
  });

  test('a job held by a server that died is taken over once the hold runs out', async (t) => {
    const app = await anotherApp(t);
    let runs = 0;
    app.jobs.every('orphan', 3_600_000, () => (runs += 1));
    const held = { name: 'orphan', dueAt: '', heldUntil: nowIso(3_600_000) };
    await app.write((trx) => trx.insertInto('jobs').values(held).execute());
    await app.ready();
    await app.jobs.run('orphan');
    assert.equal(runs, 0);

    await app.write((trx) =>
      trx.updateTable('jobs').set('heldUntil', nowIso(-1)).where('name', '=', 'orphan').execute(),
    );
    await app.jobs.run('orphan');
    assert.equal(runs, 1);
  });
});
