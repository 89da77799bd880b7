import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { addLabReport, say } from '../../testing/posts.js';
import { testServer } from './support/server.js';

const { url, people } = await testServer({ RATE_LIMIT_PER_MINUTE: '30' });

test('every refusal has the same shape', async () => {
  const post = (body, type = 'application/json') =>
    fetch(`${url}/auth/request-code`, { method: 'POST', body, headers: { 'content-type': type } });
  const refusals = [
    [400, post('{')],
    [400, post('')],
    [400, post('[]')],
    [413, post(JSON.stringify({ identity: 'x'.repeat(2 ** 20) }))],
    [400, post(`{"identity":"a@example.org","more":${'['.repeat(10)}${']'.repeat(10)}}`)],
    [413, post(JSON.stringify({ identity: 'a@example.org', more: Array(20_000).fill(0) }))],
    [414, fetch(`${url}/doctors/${'a'.repeat(101)}`)],
    [431, fetch(`${url}/doctors?q=${'a'.repeat(17_000)}`)],
    [415, post('<a/>', 'text/xml')],
    [404, fetch(`${url}/nowhere`)],
    [404, fetch(`${url}/app/missing.js`)],
    [400, fetch(`${url}/doctors/%E0%A4%A`)],
    [401, fetch(`${url}/me`, { headers: { authorization: 'Bearer wrong' } })],
  ];
  for (const [status, pending] of refusals) {
    const reply = await pending;
    const { error } = await reply.json();
    assert.equal(reply.status, status, error.message);
    assert.ok(error.code && error.message.endsWith('.'));
  }
});

test('brackets, commas and quotes in text count towards no limit', async () => {
  const body = { identity: 'a@example.org', more: ['\\', '"[{,'.repeat(30_000)] };
  assert.equal((await people.anonymous.post('/auth/request-code', body)).status, 200);
});

test('frames draw on their user’s rate limit, whichever socket sends them', async () => {
  const person = await people.signIn();
  for (let n = 0; n < 30; n += 1) await person.must.get('/me');
  assert.equal((await say(person, { id: person.id }, 'Hello')).status, 429);
});

test('a bad limit or cursor is refused at its field', async () => {
  const patient = await people.patient();
  const cursors = ['{', '[1]', '[{},{}]', '["\\u0000","a"]'].map((json) => `cursor=${btoa(json)}`);
  for (const query of ['limit=0', 'limit=1001', 'limit=ten', ...cursors]) {
    const { body } = await patient.get(`/notifications?${query}`);
    assert.deepEqual(Object.keys(body.error.fields), [query.split('=')[0]]);
  }
});

test('a cursor made from the longest stored name is accepted', async () => {
  const patient = await people.patient();
  const items = ['a', 'b'].map((unit) => ({ name: 'ﷺ'.repeat(80), value: 1, unit }));
  await addLabReport(patient, { items });
  const { nextCursor } = await patient.must.get('/labs/tests?limit=1');
  assert.equal((await patient.must.get(`/labs/tests?cursor=${nextCursor}`)).items.length, 1);
});

test('one user’s rate limit does not touch another on the same network', async () => {
  const [busy, quiet] = [await people.signIn(), await people.signIn()];
  for (let n = 0; n < 30; n += 1) await busy.must.get('/me');
  const { status, headers } = await busy.get('/notifications');
  assert.equal(status, 429);
  assert.ok(headers['retry-after'] > 0);
  assert.equal((await quiet.get('/me')).headers['cache-control'], 'no-store');
});

test('the root leads to the app, with headers that work over plain http', async () => {
  const { status, headers } = await people.anonymous.get('/');
  assert.deepEqual([status, headers.location], [302, '/app/']);
  assert.match(headers['content-security-policy'], /default-src 'self'/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure/);
  assert.equal(headers['strict-transport-security'], undefined);
});

test('a refused WebSocket upgrade is hung up on, so that it cannot hold up a shutdown', async () => {
  for (const [path, status] of Object.entries({
    '/me': 401,
    '/nowhere': 404,
    '/doctors/%E0': 400,
  })) {
    const socket = connect(new URL(url).port, '127.0.0.1');
    socket.setTimeout(10_000, () => socket.destroy(new Error(`${path} was left open.`)));
    socket.write(
      `GET ${path} HTTP/1.1\r\nHost: a\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n`,
    );
    assert.match(await text(socket), new RegExp(`^HTTP/1.1 ${status}.*"message"`, 's'));
  }
});
