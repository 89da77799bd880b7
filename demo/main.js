import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { loadFolder } from '../backend/loadFolder.js';
import { runCommand, serve } from '../backend/serve.js';
import { readSettings } from '../backend/settings.js';
import { startServer } from '../testing/localServer.js';
import { SIGN_INS } from './signIns.js';

// The demo never touches a real database or sends a real message.
const env = {
  DATA_DIR: fileURLToPath(new URL('../demo-data', import.meta.url)),
  MODERATORS: SIGN_INS.moderator.identity,
  DATABASE_URL: '',
  SMTP_URL: '',
  SMS_GATEWAY_URL: '',
  NODE_ENV: '',
};
const seededMarker = join(env.DATA_DIR, 'seeded');

async function seed() {
  rmSync(env.DATA_DIR, { recursive: true, force: true });
  const { app, people, stop } = await startServer(env);
  const cast = { app, people };
  for (const [name, step] of await loadFolder(new URL('./steps/', import.meta.url))) {
    console.log(`Adding sample ${name.replace(/^\d+-/, '')}`);
    await step.default(cast);
  }
  await stop();
  writeFileSync(seededMarker, '');
}

await runCommand(async () => {
  const settings = readSettings({ ...process.env, ...env });
  if (!existsSync(seededMarker)) await seed();
  const url = await serve(settings);
  console.log(`\nOpen ${url}/app/ and sign in as one of these made-up people:\n`);
  for (const { identity, about } of Object.values(SIGN_INS)) {
    console.log(`  ${identity.padEnd(28)}${about}`);
  }
  console.log('\nThe sign-in code is printed here. Delete demo-data/ to start afresh.\n');
});
