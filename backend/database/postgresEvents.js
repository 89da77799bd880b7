import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import pg from 'pg';

const CHANNEL = 'kidney_events';
const NOTIFY = `select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) piece`;
// NOTIFY takes under 8000 bytes. A transaction's pieces arrive together and in order.
const PIECE_LENGTH = 7800;
const RETRY_MS = 500;
const PROBE_MS = 10_000;

/** Carries events between server processes. Raises `gap` when some may have been missed. */
export async function openEventRelay(connection, { events, log }) {
  const self = randomUUID();
  let sentCount = 0;
  let listener = null;
  let closed = false;

  function announcement(batch) {
    const encoded = Buffer.from(JSON.stringify(batch)).toString('base64');
    const pieces = [];
    for (let start = 0; start < encoded.length; start += PIECE_LENGTH) {
      const end = start + PIECE_LENGTH;
      const position = end < encoded.length ? 'more' : 'last';
      // The count keeps pieces distinct: PostgreSQL drops a repeated payload.
      pieces.push(`${self} ${sentCount++} ${position} ${encoded.slice(start, end)}`);
    }
    return CompiledQuery.raw(NOTIFY, [pieces]);
  }

  async function listen() {
    const client = new pg.Client({ ...connection, query_timeout: PROBE_MS });
    let encoded = '';
    client.on('error', () => client.end());
    client.on('notification', ({ payload }) => {
      const [sender, , position, piece] = payload.split(' ');
      if (sender === self) return;
      encoded += piece;
      if (position === 'more') return;
      const batch = JSON.parse(Buffer.from(encoded, 'base64'));
      encoded = '';
      for (const [name, data] of batch) events.emit(name, data);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // A connection that died silently looks just like a quiet one, so ask it now and then.
    const probe = setInterval(() => client.query('select 1').catch(() => client.end()), PROBE_MS);
    client.once('end', () => {
      clearInterval(probe);
      recover();
    });
    listener = client;
    if (closed) await client.end();
  }

  async function recover() {
    if (!closed) log.warn('Lost the connection to PostgreSQL. Reconnecting.');
    while (!closed) {
      try {
        await listen();
        events.emit('gap');
        return;
      } catch {
        await sleep(RETRY_MS);
      }
    }
  }

  await listen();
  return {
    sendWithCommit: (trx, batch) => batch.length > 0 && trx.executeQuery(announcement(batch)),
    async close() {
      closed = true;
      await listener.end();
    },
  };
}
