import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { clientFor } from '../../testing/client.js';
import { boundPair, daysAgo, highPressure } from '../../testing/criticalValues.js';
import { freshDatabase } from '../../testing/database.js';
import { startServerProcess, tempFolder } from '../../testing/serverProcess.js';
import { nowIso } from '../database/queries.js';
import { ESCALATION_JOB } from '../modules/alerts/escalation.js';
import { startMailRelay, startSmsRelay } from './support/relays.js';
import { eventually, startServer } from './support/server.js';
import { upgradedServer } from './support/upgrade.js';

const PHONE = '+447400123456';

/** People sign in while codes are printed. `start` then serves their data with the relays set. */
async function clinic(context, doctorProfile) {
  const [mail, sms] = [await startMailRelay(context), await startSmsRelay(context)];
  const database = await freshDatabase();
  const storage = { DATA_DIR: tempFolder(), DATABASE_URL: database.url };
  const first = await startServer(storage);
  const pair = await boundPair(first.people, { displayName: 'Mei Chen' }, doctorProfile);
  await first.stop();

  const env = { ...storage, SMTP_URL: mail.url, SMS_GATEWAY_URL: sms.url };
  const servers = [];
  context.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
    rmSync(storage.DATA_DIR, { recursive: true });
  });

  async function start(launch = startServer, settings) {
    const server = await launch({ ...env, ...settings });
    servers.push(server);
    const as = (person) => clientFor(server.url, person.token);
    return { ...server, patient: as(pair.patient), doctor: as(pair.doctor) };
  }
  return { mail, sms, start, binding: pair.binding, address: pair.doctor.identity };
}

async function passMinutes({ app }, minutes) {
  await app.jobs.run(ESCALATION_JOB);
  await app.write(async (trx) => {
    const due = trx.updateTable('alertMessages').where('dueAt', '<=', nowIso(minutes * 60_000));
    await due.set({ dueAt: nowIso() }).execute();
  });
  await app.jobs.run(ESCALATION_JOB);
}

test('An absent adviser gets one mail and one reminder, with no name or value', async (context) => {
  const { mail, start, address } = await clinic(context);
  const server = await start();
  await server.patient.must.post('/vitals', highPressure());
  await eventually(() => mail.received.length === 1);
  await passMinutes(server, 14);
  assert.equal(mail.received.length, 1);
  await passMinutes(server, 15);
  await passMinutes(server, 600);
  assert.deepEqual(
    mail.received.map(({ to, text }) => [to, /Subject: Reminder/.test(text)]),
    [
      [address, false],
      [address, true],
    ],
  );
  for (const { text } of mail.received) assert.doesNotMatch(text, /Mei|Chen|190\/|pressure/);
});

test('A connected adviser who stays silent gets only the reminder, by SMS', async (context) => {
  const { sms, start } = await clinic(context, { identity: PHONE });
  const server = await start(startServer, { PUBLIC_URL: 'https://clinic.example' });
  await server.doctor.connect();
  await server.patient.must.post('/vitals', highPressure());
  const [{ id }] = (await server.patient.must.get('/alerts')).items;
  await server.patient.must.post(`/alerts/${id}/acknowledge`);
  await passMinutes(server, 15);
  assert.equal(sms.received.length, 1);
  assert.equal(sms.received[0].to, PHONE);
  assert.match(sms.received[0].text, /^Reminder: \D+ https:\/\/clinic.example\/app\/alerts$/);
});

test('An adviser whose link turns out to be dead is mailed within a minute, once', async (context) => {
  const { mail, start } = await clinic(context);
  const server = await start();
  const feed = await server.doctor.connect();
  // As a phone that the system has frozen: the socket stays open and answers nothing.
  feed.socket.pause();
  context.after(() => feed.socket.terminate());
  await server.patient.must.post('/vitals', highPressure());
  await passMinutes(server, 0);
  assert.equal(mail.received.length, 0);

  const { id } = await server.doctor.must.get('/me');
  await eventually(async () => {
    await server.app.live.heartbeat();
    return !(await server.app.live.isConnected(id));
  });
  await passMinutes(server, 1);
  await passMinutes(server, 14);
  assert.deepEqual(
    mail.received.map(({ text }) => /Subject: (.*)/.exec(text)[1]),
    ['A patient has a critical result'],
  );
});

test('Nothing is sent for a past result, once acknowledged, or after the binding ends', async (context) => {
  const { mail, start, binding } = await clinic(context);
  const server = await start();
  const { patient, doctor } = server;
  await patient.must.post('/vitals', highPressure({ measuredAt: daysAgo(8) }));
  await doctor.connect();
  await patient.must.post('/vitals', highPressure());
  const [{ id }] = (await doctor.must.get('/alerts')).items;
  await doctor.must.post(`/alerts/${id}/acknowledge`);
  await passMinutes(server, 15);

  await patient.must.post('/vitals', highPressure());
  await patient.must.post(`/adviser-applications/${binding.id}/end`);
  await passMinutes(server, 15);
  assert.deepEqual(mail.received, []);
  assert.deepEqual(await server.db.selectFrom('alertMessages').selectAll().execute(), []);
});

test('A message outlives a killed server and a relay that is down', async (context) => {
  const { sms, start } = await clinic(context, { identity: PHONE });
  sms.down = true;
  const doomed = await start((env) => startServerProcess({ env }));
  await doomed.patient.must.post('/vitals', highPressure());
  await doomed.stop('SIGKILL');

  const server = await start();
  const retried = server.db.selectFrom('alertMessages').selectAll().where('failures', '>', 0);
  // On PostgreSQL the dead process may hold the job for 15 seconds.
  await eventually(() => passMinutes(server, 5).then(() => retried.executeTakeFirst()), 40_000);
  sms.down = false;
  await passMinutes(server, 5);
  await passMinutes(server, 5);
  assert.equal(sms.received.length, 1);
});

test('An alert and its reminder from before alerts were marked are kept, and sent once', async (context) => {
  const server = await upgradedServer(context, '021-alerts-to-escalate', {
    async fill({ people, app }) {
      const { patient, doctor } = await boundPair(people);
      await patient.must.post('/vitals', highPressure());
      await passMinutes({ app }, 0);
      return { token: doctor.token, alerts: await doctor.must.get('/alerts') };
    },
    async undo({ schema }) {
      await schema.dropIndex('alertsToEscalate').execute();
      await schema.alterTable('alerts').dropColumn('toEscalate').execute();
    },
  });
  const { token, alerts } = server.filled;
  assert.deepEqual(await clientFor(server.url, token).must.get('/alerts'), alerts);
  await passMinutes(server, 15);
  await passMinutes(server, 15);
  const messages = server.printed.filter((line) => line.startsWith('message for'));
  assert.deepEqual(
    messages.map((line) => line.includes('Reminder')),
    [true],
  );
});

const skip = !process.env.TEST_DATABASE_URL && 'Only PostgreSQL is shared between processes.';

test('Two servers send a message once, and see each other’s sockets', { skip }, async (context) => {
  const { mail, start } = await clinic(context);
  const [one, two] = [await start(), await start()];
  const feed = await two.doctor.connect();
  await one.patient.must.post('/vitals', highPressure());
  await feed.next('alert');
  await passMinutes(one, 1);
  assert.equal(mail.received.length, 0);
  await Promise.all([passMinutes(one, 15), passMinutes(two, 15)]);
  await passMinutes(one, 15);
  assert.equal(mail.received.length, 1);
});
