import { buildApp } from './app.js';
import { StartError } from './settings.js';

const SHUTDOWN_GRACE_MS = 5000;

/** Listens until the process is told to stop. Returns the address. */
export async function serve(settings) {
  const app = await buildApp(settings);
  const url = await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
    if (!error.syscall) throw error;
    const place = `${settings.host}:${settings.port}`;
    throw new StartError(`Cannot listen on ${place} (${error.code}). Check HOST and PORT.`);
  });

  const stop = async () => {
    // A video that is still streaming must not hold up the stop.
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await app.close();
    process.exit(0);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
  console.log(`Listening on ${url}`);
  return url;
}

/** Runs a command. A problem with the settings or the machine ends it with one sentence. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartError || error.syscall ? error.message : error);
    process.exit(1);
  }
}
