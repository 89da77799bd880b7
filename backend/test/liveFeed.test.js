import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { z } from 'zod';
import { notify } from '../modules/notifications/notify.js';
import { publish } from '../services/liveFeed.js';
import { testServer } from './support/server.js';

const { app, url, people } = await testServer();
const patient = await people.patient();

test('a socket whose first frame is not a good token is closed', async () => {
  for (const first of ['{"type":"auth","token":"wrong"}', '{"type":"ping"}', 'null', '{']) {
    const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
    await once(socket, 'open');
    socket.send(first);
    assert.equal((await once(socket, 'close'))[0], 4401);
  }
});

test('a frame reaches only its recipients, and only if the write commits', async () => {
  const other = await people.patient();
  const [feed, otherFeed] = [await patient.connect(), await other.connect()];
  const undone = app.write(async (trx) => {
    publish(trx, [patient.id], { type: 'undone' });
    throw new Error('Changed my mind');
  });
  await assert.rejects(undone);
  await app.write(async (trx) => {
    publish(trx, [patient.id, patient.id, null], { type: 'private' });
    publish(trx, [patient.id, other.id], { type: 'both' });
  });
  await Promise.all([feed.next('both'), otherFeed.next('both')]);
  assert.deepEqual(
    feed.frames.map(({ type }) => type),
    ['ready', 'private', 'both'],
  );
  assert.deepEqual(
    otherFeed.frames.map(({ type }) => type),
    ['ready', 'both'],
  );
});

test('a bad frame gets an error with its id, and the socket carries on', async () => {
  app.live.onFrame('echo', z.object({ word: z.string() }), (user, { word }) => ({
    type: word,
    id: user.id,
  }));
  const feed = await patient.connect();
  feed.send({ type: 'echo', id: 'first', word: 5 });
  const { id, error } = await feed.next('error');
  assert.deepEqual([id, error.fields], ['first', { word: 'Enter text.' }]);
  feed.send({ type: 'echo', word: 'hello' });
  assert.equal((await feed.next('hello')).id, patient.id);
});

test('a huge frame or a flood of frames closes the socket', async () => {
  const [large, flood] = [await patient.connect(), await patient.connect()];
  large.send({ type: 'ping', padding: 'x'.repeat(70_000) });
  assert.equal(await large.closed, 1009);
  for (let n = 0; n < 130; n += 1) flood.send({ type: 'ping' });
  assert.equal((await flood.next('error')).status, 429);
  for (let n = 0; n < 130; n += 1) flood.send({ type: 'ping' });
  assert.equal(await flood.closed, 4429);
});

test('the socket of a phone that goes silent is closed', async () => {
  const feed = await (await people.doctor()).connect();
  feed.socket.pause();
  await app.live.heartbeat();
  await app.live.heartbeat();
  feed.socket.resume();
  assert.equal(await feed.closed, 1006);
});

test('notifications are stored, pushed, paged and marked read for each person alone', async () => {
  const [reader, other] = [await people.patient(), await people.patient()];
  const feed = await reader.connect();
  await app.write(async (trx) => {
    for (const title of 'abcde')
      await notify(trx, [reader.id, other.id], { kind: 'content', title });
  });
  const { notification } = await feed.next('notification');
  await reader.must.post(`/notifications/${notification.id}/read`);

  const first = await reader.must.get('/notifications?limit=3');
  const second = await reader.must.get(`/notifications?limit=3&cursor=${first.nextCursor}`);
  const titles = [...first.items, ...second.items].map(({ title }) => title);
  assert.deepEqual([titles.sort().join(''), second.nextCursor, first.unread], ['abcde', null, 4]);
  await reader.must.post('/notifications/read');
  assert.equal((await reader.must.get('/notifications')).unread, 0);
  assert.equal((await other.must.get('/notifications')).unread, 5);
});
