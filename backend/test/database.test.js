import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { nowIso } from '../database/queries.js';
import { emit, lock } from '../database/transaction.js';
import { notify } from '../modules/notifications/notify.js';
import { testServer } from './support/server.js';

const { app, db } = await testServer();
const addUsers = (trx, ids) =>
  trx
    .insertInto('users')
    .values(ids.map((id) => ({ id, createdAt: nowIso() })))
    .execute();
const nameOf = async (executor, id) =>
  (await executor.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst())
    ?.displayName;
const exists = async (id) => (await nameOf(db, id)) !== undefined;

test('a failing write undoes only itself, not those committed with it', async () => {
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  const called = [];
  app.database.events.on('written', (index) => called.push(index));
  const writes = ids.map((id, index) =>
    app.write(async (trx) => {
      await addUsers(trx, [id]);
      emit(trx, 'written', index);
      if (index === 1) await addUsers(trx, [id]);
    }),
  );
  await Promise.allSettled(writes);
  assert.deepEqual(await Promise.all(ids.map(exists)), [true, false, true]);
  assert.deepEqual(called.sort(), [0, 2]);
});

test('a read neither sees nor waits for an open write', async () => {
  const id = randomUUID();
  await app.write(async (trx) => {
    await addUsers(trx, [id]);
    assert.equal(await exists(id), false);
  });
  assert.equal(await exists(id), true);
});

test('writes that lock one key take turns', async () => {
  const id = randomUUID();
  await app.write((trx) => addUsers(trx, [id]));
  const append = async (trx) => {
    await lock(trx, id);
    const displayName = `${(await nameOf(trx, id)) ?? ''}x`;
    await trx.updateTable('users').set({ displayName }).where('id', '=', id).execute();
  };
  await Promise.all(Array.from({ length: 30 }, () => app.write(append)));
  assert.equal(await nameOf(db, id), 'x'.repeat(30));
});

test('one write can notify ten thousand people', async () => {
  const ids = Array.from({ length: 10_000 }, () => randomUUID());
  await app.write(async (trx) => {
    await addUsers(trx, ids);
    await notify(trx, ids, { kind: 'content', title: 'New article' });
  });
  assert.equal(
    (await db.selectFrom('notifications').select('userId').execute()).length,
    ids.length,
  );
});

test('the same server runs on a database in memory', async (t) => {
  const { people } = await testServer({ DATABASE_URL: ':memory:' }, t);
  const application = await people.bind(await people.patient(), await people.doctor());
  assert.equal(application.state, 'accepted');
});
