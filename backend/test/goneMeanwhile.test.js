import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { publishItem } from '../../testing/content.js';
import { deleteItems } from '../modules/content/store.js';
import { eventually, needsPostgres, testServer } from './support/server.js';

const blocked = sql`select 1 from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

test('saving an item as it is deleted gives 404', { skip: needsPostgres }, async (t) => {
  const { app, db, people } = await testServer({}, t);
  const [patient, item] = [await people.patient(), await publishItem(await people.doctor())];
  let saving;
  await app.write(async (trx) => {
    await deleteItems(trx, [item.id]);
    saving = patient.put(`/content/${item.id}/saved`);
    await eventually(async () => (await blocked.execute(db)).rows.length > 0);
  });
  assert.equal((await saving).status, 404);
});
