import { rmSync } from 'node:fs';
import { clientFor } from '../../../testing/client.js';
import { freshDatabase } from '../../../testing/database.js';
import { tempFolder } from '../../../testing/serverProcess.js';
import { MESSAGES_JOB } from '../../modules/alerts/messages.js';
import { startMailRelay, startSmsRelay } from './relays.js';
import { startServer } from './server.js';

/**
 * `makeCast(people)` signs people in while codes are printed. `start` then serves their data with
 * the relays set, and its `as(person)` is that person on the new server.
 */
export async function clinic(context, makeCast) {
  const [mail, sms] = [await startMailRelay(context), await startSmsRelay(context)];
  const database = await freshDatabase();
  const storage = { DATA_DIR: tempFolder(), DATABASE_URL: database.url };
  const first = await startServer(storage);
  const cast = await makeCast(first.people);
  await first.stop();

  const env = { ...storage, SMTP_URL: mail.url, SMS_GATEWAY_URL: sms.url };
  const servers = [];
  context.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
    rmSync(storage.DATA_DIR, { recursive: true });
  });

  async function start(settings, launch = startServer) {
    const server = await launch({ ...env, ...settings });
    servers.push(server);
    return { ...server, as: (person) => ({ ...person, ...clientFor(server.url, person.token) }) };
  }
  return { mail, sms, start, ...cast };
}

const TIMES = {
  alerts: ['id', 'raisedAt', 'messageDueAt'],
  doctorProfiles: ['userId', 'quietUntil', 'emergencyQuietUntil'],
};

export const sendWhatIsDue = ({ app }) => app.jobs.run(MESSAGES_JOB);

/** Moves what messages wait for into the past, and sends what is then due. */
export async function passMinutes(server, minutes) {
  const earlier = (iso) => iso && new Date(Date.parse(iso) - minutes * 60_000).toISOString();
  await sendWhatIsDue(server);
  await server.app.write(async (trx) => {
    for (const [table, [key, ...times]] of Object.entries(TIMES)) {
      for (const row of await trx.selectFrom(table).selectAll().execute()) {
        const moved = Object.fromEntries(times.map((name) => [name, earlier(row[name])]));
        await trx.updateTable(table).set(moved).where(key, '=', row[key]).execute();
      }
    }
  });
  await sendWhatIsDue(server);
}
