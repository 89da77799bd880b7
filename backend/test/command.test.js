import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import Database from 'better-sqlite3';
import { clientFor, TINY_PNG } from '../../testing/client.js';
import { boundPair } from '../../testing/criticalValues.js';
import { peopleOn } from '../../testing/people.js';
import { bp } from '../../testing/readings.js';
import { startServerProcess, tempFolder } from '../../testing/serverProcess.js';
import { SQLITE_FILE } from '../database/open.js';
import { readSettings, StartError } from '../settings.js';
import { assertStops, CLI, run } from './support/command.js';
import { eventually } from './support/server.js';
import { cannotMount, mountSmallDisk } from './support/smallDisk.js';

const folder = tempFolder();
after(() => rmSync(folder, { recursive: true }));

test('--help lists the commands, and an unknown one points to it', async () => {
  assert.match((await run(['--help'])).stdout, /backup <folder>/);
  await assertStops(['restore'], {}, '--help');
});

test('each bad setting is refused with a sentence that names it', () => {
  const bad = {
    HOST: ['127.0.0.1:3000', 'http://localhost'],
    PORT: ['eighty', '65536', '80.5'],
    DATABASE_URL: ['mysql://127.0.0.1/x'],
    MODERATORS: ['ann', 'ann@example.org; bo@example.org'],
    SMTP_URL: ['mail', 'https://127.0.0.1'],
    MAIL_FROM: ['clinic'],
    SMS_GATEWAY_URL: ['relay', 'http://clinic:100%@127.0.0.1/send'],
    DEFAULT_COUNTRY: ['UK'],
    PUBLIC_URL: ['kidney.example.org'],
    TRUST_PROXY: ['perhaps'],
    RATE_LIMIT_PER_MINUTE: ['0', 'many'],
    FILE_ALLOWANCE_MB: ['0', '2 GB'],
  };
  for (const [name, values] of Object.entries(bad)) {
    const namesIt = (error) =>
      error instanceof StartError && new RegExp(`^${name} (must|holds) .+\\.$`).test(error.message);
    for (const value of values)
      assert.throws(() => readSettings({ [name]: value }), namesIt, value);
  }
  for (const HOST of ['0.0.0.0', '::', 'localhost'])
    assert.equal(readSettings({ HOST }).host, HOST);
  assert.equal(readSettings({ PORT: ' ' }).port, 3000);
});

test('a bad setting stops the start with that one line', async () => {
  await assertStops([], { PORT: 'eighty' }, 'PORT');
  await assertStops([], { NODE_ENV: 'production' }, 'SMTP_URL');
});

test('a DATA_DIR that is a file, or holds a broken database, stops the start', async () => {
  const broken = join(folder, 'broken');
  mkdirSync(broken);
  writeFileSync(join(broken, SQLITE_FILE), 'This is no database. '.repeat(100));
  await assertStops([], { DATA_DIR: join(broken, SQLITE_FILE) }, 'DATA_DIR');
  await assertStops([], { DATA_DIR: broken }, 'not a database.*DATA_DIR');
});

test('a supervising doctor among the MODERATORS stops the start', async (t) => {
  const DATA_DIR = tempFolder();
  t.after(() => rmSync(DATA_DIR, { recursive: true }));
  const server = await startServerProcess({ env: { DATA_DIR } });
  const { doctor } = await boundPair(peopleOn(server)).finally(server.stop);
  await assertStops([], { DATA_DIR, MODERATORS: doctor.identity }, 'supervises patients');
});

test('a read-only or full DATA_DIR stops the start', { skip: cannotMount }, async (t) => {
  const disk = mountSmallDisk();
  t.after(disk.remove);
  disk.fill();
  await assertStops([], { DATA_DIR: disk.folder }, 'disk');
  execFileSync('mount', ['-o', 'remount,ro', join(disk.folder, '..')]);
  await assertStops([], { DATA_DIR: disk.folder }, 'EROFS.*DATA_DIR');
});

test('it serves by default, reports a busy port and stops cleanly with a socket open', async () => {
  const DATA_DIR = join(folder, 'served');
  const server = await startServerProcess({ command: [process.execPath, CLI], env: { DATA_DIR } });
  const feed = await (await peopleOn(server).patient()).connect();
  await assertStops([], { PORT: new URL(server.url).port }, 'EADDRINUSE');
  assert.equal(await server.stop(), 0);
  await feed.closed;
  assert.ok(!existsSync(join(DATA_DIR, `${SQLITE_FILE}-wal`)), 'The database was not closed.');

  const database = new Database(join(DATA_DIR, SQLITE_FILE));
  database.exec("insert into kysely_migration values ('999-later', '2999-01-01')").close();
  await assertStops([], { DATA_DIR }, 'newer version');
});

test('a save that is under way is finished, even if the stop is asked for twice', async () => {
  const server = await startServerProcess();
  const { token } = await peopleOn(server).patient();
  const save = request(`${server.url}/vitals`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(save, 'continue');

  process.kill(server.pid, 'SIGINT');
  const health = () => clientFor(server.url).must.get('/health');
  await eventually(() => health().then(() => false, Boolean));
  const stopped = server.stop('SIGINT');
  const [reply] = await once(save.end(JSON.stringify(bp(120, 80))), 'response');
  assert.equal(reply.resume().statusCode, 201);
  assert.equal(await stopped, 0);
});

test(
  'stopping npm stops the server that it started',
  { skip: process.platform === 'win32' },
  async () => {
    const server = await startServerProcess({ command: ['npm', 'run', 'server'] });
    assert.equal(await server.stop(), 0);
    await assert.rejects(clientFor(server.url).get('/health'), { code: 'ECONNREFUSED' });
  },
);

test('a backup taken during writes restores accounts, sessions and files', async (t) => {
  const server = await startServerProcess();
  t.after(() => server.stop());
  const people = peopleOn(server);
  const [patient, doctor] = [await people.patient(), await people.doctor()];
  await people.bind(patient, doctor);
  const { key } = await patient.must.upload();
  const { ticket } = await patient.must.post(`/files/${key}/ticket`);

  const copy = join(folder, 'backups', 'monday');
  let outcome;
  run(['backup', copy], { DATA_DIR: server.dataDir }).then((result) => (outcome = result));
  while (!outcome) await patient.must.upload();
  assert.equal(outcome.code, 0, outcome.stderr);
  await assertStops(['backup', copy], { DATA_DIR: server.dataDir }, 'exists');
  await assertStops(['backup', `${copy}-2`], { DATA_DIR: join(folder, 'empty') }, 'no database');

  const restored = await startServerProcess({ env: { DATA_DIR: copy } });
  try {
    assert.equal(
      (await clientFor(restored.url, patient.token).must.get('/me')).adviser.id,
      doctor.id,
    );
    assert.deepEqual(
      await clientFor(restored.url).must.get(`/files/${key}?ticket=${ticket}`),
      TINY_PNG,
    );
  } finally {
    await restored.stop();
  }
});
