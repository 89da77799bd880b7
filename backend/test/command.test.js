import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { clientFor, TINY_PNG } from '../../testing/client.js';
import { peopleOn } from '../../testing/people.js';
import { startServerProcess, tempFolder, TEST_ENV } from '../../testing/serverProcess.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const folder = tempFolder();
after(() => rmSync(folder, { recursive: true }));

const run = (args, settings) =>
  new Promise((resolve) => {
    const env = { ...TEST_ENV, DATA_DIR: join(folder, 'unused'), ...settings };
    execFile(process.execPath, [CLI, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

async function assertStops(args, settings, mention) {
  const { code, stderr } = await run(args, settings);
  assert.equal(code, 1);
  assert.match(stderr, new RegExp(`^.*${mention}.*\n$`));
}

test('--help lists the commands, and an unknown one points to it', async () => {
  assert.match((await run(['--help'])).stdout, /backup <folder>/);
  await assertStops(['restore'], {}, '--help');
});

test('a bad setting stops the start with one line that names it', async () => {
  const bad = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://127.0.0.1/x',
    MODERATORS: 'ann',
    SMTP_URL: 'mail',
    DEFAULT_COUNTRY: 'UK',
    TRUST_PROXY: 'perhaps',
  };
  for (const [name, value] of Object.entries(bad)) await assertStops([], { [name]: value }, name);
  await assertStops([], { NODE_ENV: 'production' }, 'SMTP_URL');
});

test('it serves by default, reports a busy port and stops cleanly with a socket open', async () => {
  const server = await startServerProcess({ command: [process.execPath, CLI] });
  const feed = await (await peopleOn(server).patient()).connect();
  await assertStops([], { PORT: new URL(server.url).port }, 'EADDRINUSE');
  assert.equal(await server.stop(), 0);
  await feed.closed;
});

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
