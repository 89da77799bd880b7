import { accessSync, constants, mkdirSync } from 'node:fs';
import { buildApp } from './app.js';
import { isDiskFull } from './database/failures.js';
import { moderatorIds } from './modules/accounts/queries.js';
import { StartError } from './settings.js';

const SHUTDOWN_GRACE_MS = 5000;
const LONGEST_SHUTDOWN_MS = 20_000;

function checkDataDir({ dataDir }) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new StartError(`Cannot write to the folder ${dataDir} (${error.code}). Check DATA_DIR.`);
  }
}

// A moderator cannot open an alert, so these patients' alerts would reach nobody.
async function checkModerators({ db, settings }) {
  const ids = await moderatorIds(db, settings);
  if (ids.length === 0) return;
  const adviser = await db
    .selectFrom('patientProfiles')
    .innerJoin('users', 'users.id', 'adviserDoctorId')
    .select(['email', 'phone'])
    .where('adviserDoctorId', 'in', ids)
    .executeTakeFirst();
  if (!adviser) return;
  throw new StartError(
    `MODERATORS lists ${adviser.email ?? adviser.phone}, who supervises patients and would no longer see their alerts. Give them a second address to moderate with.`,
  );
}

// Whatever was acknowledged is already committed, so this loses nothing.
function abandon() {
  console.error('Stopped without waiting any longer for the database or a relay.');
  process.exit(1);
}

/** Listens until the process is told to stop. Returns the address. */
export async function serve(settings) {
  // A log on a full disk loses lines. Unheard, that error would end the process.
  for (const log of [process.stdout, process.stderr]) log.on('error', () => {});
  checkDataDir(settings);
  const app = await buildApp(settings);
  await checkModerators(app);
  const url = await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
    if (!error.syscall) throw error;
    const place = `${settings.host}:${settings.port}`;
    throw new StartError(`Cannot listen on ${place} (${error.code}). Check HOST and PORT.`);
  });

  const stop = async () => {
    // A video that is still streaming must not hold up the stop.
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    setTimeout(abandon, LONGEST_SHUTDOWN_MS).unref();
    await app.close();
    process.exit(0);
  };
  // Ctrl-C under npm arrives twice, from the terminal and from npm.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  console.log(`Listening on ${url}`);
  return url;
}

/** Runs a command. A problem with the settings or the machine ends it with one sentence. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (isDiskFull(error)) console.error('The disk is full. Free some space and try again.');
    else console.error(error instanceof StartError || error.syscall ? error.message : error);
    process.exit(1);
  }
}
