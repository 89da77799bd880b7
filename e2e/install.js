// Installs the package outside the checkout and uses it. Arguments pick installs by name;
// --compile leaves better-sqlite3 to download or compile its own binary.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, describe, test } from 'node:test';
import { parseArgs } from 'node:util';
import { chromium, expect } from '@playwright/test';
import { signedInContext } from '../testing/browserSession.js';
import { launchOptions } from '../testing/chromium.js';
import { boundPair } from '../testing/criticalValues.js';
import { install, prebuiltSqlite } from '../testing/installs.js';
import { peopleOn } from '../testing/people.js';
import { startServerProcess, tempFolder } from '../testing/serverProcess.js';

const INSTALLS = ['tarball', 'git', 'tarball-global', 'git-global'];
const { values, positionals } = parseArgs({
  options: { compile: { type: 'boolean' } },
  allowPositionals: true,
});
const names = positionals.length > 0 ? positionals : INSTALLS;
for (const name of names) assert.ok(INSTALLS.includes(name), `Choose from ${INSTALLS.join(', ')}.`);

const scratch = tempFolder();
const env = values.compile ? {} : await prebuiltSqlite(scratch);
const browser = await chromium.launch(launchOptions);

async function open(url, person, faults) {
  const page = await browser.newPage(person ? await signedInContext(url, person) : {});
  page.setDefaultTimeout(60_000);
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('response', (reply) => reply.status() >= 400 && faults.push(reply.url()));
  await page.goto(url);
  return page;
}

async function alertTheDoctor(server) {
  const faults = [];
  const signIn = await open(server.url, null, faults);
  await signIn.getByRole('button', { name: 'Send code' }).waitFor();

  const { patient, doctor } = await boundPair(peopleOn(server));
  const desk = await open(server.url, doctor, faults);
  await desk.getByText('No open alerts.').waitFor();
  const home = await open(server.url, patient, faults);
  await home.getByRole('button', { name: 'Add blood pressure' }).click();
  await home.getByLabel('Systolic', { exact: true }).fill('190');
  await home.getByLabel('Diastolic', { exact: true }).fill('100');
  await home.getByRole('button', { name: 'Save reading' }).click();
  await expect(desk.getByText('190/100 mmHg').first()).toBeVisible({ timeout: 60_000 });
  assert.deepEqual(faults, []);
}

describe('the installed command', { concurrency: 2 }, () => {
  after(async () => {
    await browser.close();
    rmSync(scratch, { recursive: true, force: true });
  });

  for (const name of names) {
    test(`${name}: a reading typed in the web app alerts the doctor`, async (t) => {
      const [source, global] = name.split('-');
      // Version managers install under a hidden folder, which static servers tend to refuse.
      const folder = join(scratch, `.${name} install`);
      const command = await install(source, folder, { global, env });
      const root = dirname(dirname(realpathSync(command)));
      const shipped = readdirSync(root).filter((entry) => entry !== 'node_modules');
      assert.deepEqual(shipped.sort(), ['README.md', 'backend', 'domain', 'package.json', 'web']);

      const server = await startServerProcess({
        command: [command],
        cwd: folder,
        env: { DATA_DIR: '' },
      });
      t.after(() => server.stop('SIGKILL'));
      await alertTheDoctor(server);
      assert.equal(await server.stop(), 0);
      assert.ok(existsSync(join(folder, 'data', 'database.sqlite')));
    });
  }
});
