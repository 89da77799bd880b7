import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newIdentity } from '../../testing/people.js';
import { nowIso } from '../database/queries.js';
import { refuseIdentity } from '../modules/accounts/signIn.js';
import { startMailRelay, startSmsRelay } from './support/relays.js';
import { testServer } from './support/server.js';

const { app, db, people } = await testServer({ DEFAULT_COUNTRY: 'gb', TRUST_PROXY: 'loopback' });
const ask = (identity, headers) =>
  people.anonymous.post('/auth/request-code', { identity }, headers);
const verify = (identity, code) => people.anonymous.post('/auth/verify-code', { identity, code });
const expireAll = (table) =>
  app.write((trx) =>
    trx
      .updateTable(table)
      .set({ expiresAt: nowIso(-1) })
      .execute(),
  );

async function pendingCode() {
  const identity = newIdentity();
  const { body } = await ask(identity);
  const code = people.codeFor(identity);
  return { identity, code, body, wrong: code === '000000' ? '000001' : '000000' };
}

test('a code signs in once, and is neither in a reply nor in the database', async () => {
  const { identity, code, body } = await pendingCode();
  assert.deepEqual(body, { identity });
  const stored = await db.selectFrom('signInCodes').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(stored), new RegExp(`${code}|${identity}`));

  const replies = await Promise.all([1, 2, 3].map(() => verify(identity, code)));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 400, 400]);
  const { token, user } = replies.find((reply) => reply.status === 200).body;
  assert.equal(user.role, null);
  const sessions = await db.selectFrom('sessions').selectAll().execute();
  assert.ok(!JSON.stringify(sessions).includes(token));
});

test('one person is one account however they type their address or number', async () => {
  const spellings = [
    ['ann@example.org', ' Ann@Example.ORG ', 'ａｎｎ@example.org'],
    [
      '+447700900123',
      '07700 900123',
      '0044 7700-900123',
      '(+44) 7700 900123',
      '\u202a+44 7700 900123',
    ],
    ['+8613800138000', '+86 138 0013 8000', '＋８６１３８００１３８０００'],
  ];
  for (const typed of spellings) {
    const ids = new Set();
    for (const spelling of typed) ids.add((await people.signIn(spelling)).id);
    assert.equal(ids.size, 1, typed[0]);
  }
});

test('something that is no address or number is refused at the field', async () => {
  for (const typed of ['', 'ann', 'ann@', 'ann@example', 'a@b.org, c@d.org', '+44 12', 42]) {
    const { status, body } = await ask(typed);
    assert.equal(status, 400, typed);
    assert.ok(body.error.fields.identity);
  }
});

test('a code may be typed with spaces or full-width digits', async () => {
  const { identity, code } = await pendingCode();
  const wide = code.replace(/\d/g, (digit) => `${String.fromCharCode(0xff10 + +digit)} `);
  assert.equal((await verify(identity, wide)).status, 200);
});

test('the fifth try can succeed and the sixth cannot, even when tries come at once', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const { identity, code, wrong } = await pendingCode();
    await Promise.all(Array.from({ length: wrongTries }, () => verify(identity, wrong)));
    assert.equal((await verify(identity, code)).status, status);
  }
});

test('an expired code is refused with advice', async () => {
  const { identity, code } = await pendingCode();
  await expireAll('signInCodes');
  assert.match((await verify(identity, code)).body.error.fields.code, /expired.*new one/);
});

test('a sixth unused code must wait, but used codes never count', async () => {
  const identity = newIdentity();
  for (let n = 0; n < 7; n += 1) await people.signIn(identity);
  for (let n = 0; n < 5; n += 1) assert.equal((await ask(identity)).status, 200);
  const refused = await ask(identity);
  assert.equal(refused.status, 429);
  assert.match(refused.body.error.message, /Try again in 60 minutes/);
  assert.ok(refused.headers['retry-after'] > 3500);
  await expireAll('signInCounts');
  assert.equal((await ask(identity)).status, 200);
});

test('a clinic on one network can all sign in, but a flood from one network stops', async () => {
  const clinic = { 'x-forwarded-for': '192.0.2.7' };
  for (let round = 0; round < 10; round += 1) {
    const replies = await Promise.all(
      Array.from({ length: 100 }, () => ask(newIdentity(), clinic)),
    );
    assert.ok(replies.every((reply) => reply.status === 200));
  }
  assert.equal((await ask(newIdentity(), clinic)).status, 429);
  assert.equal((await ask(newIdentity(), { 'x-forwarded-for': '192.0.2.8' })).status, 200);
});

test('a deleted identity is refused until its 30 days are over', async () => {
  const identity = newIdentity();
  await app.write((trx) => refuseIdentity(app, trx, identity));
  await assert.rejects(people.signIn(identity), /403.*account_deleted/);
  await expireAll('deletedIdentities');
  assert.ok((await people.signIn(identity)).token);
});

for (const [setting, startRelay, identity, unreachable] of [
  ['SMTP_URL', startMailRelay, 'ann@example.org', '+447700900123'],
  ['SMS_GATEWAY_URL', startSmsRelay, '+447700900123', 'ann@example.org'],
]) {
  test(`with ${setting} the code goes to the relay and is never printed`, async (t) => {
    const relay = await startRelay(t);
    const {
      people: { anonymous },
      printed,
    } = await testServer({ [setting]: relay.url }, t);
    const askFor = (who) => anonymous.post('/auth/request-code', { identity: who });

    relay.answer = () => relay.noSuchAddress;
    for (let n = 0; n < 6; n += 1) assert.equal((await askFor(identity)).status, 503);
    relay.answer = () => {};
    assert.equal((await askFor(identity)).status, 200);
    assert.equal(relay.received[0].to, identity);
    const [, code] = /code is (\d{6})/.exec(relay.received[0].text);
    assert.ok((await anonymous.must.post('/auth/verify-code', { identity, code })).token);
    assert.match((await askFor(unreachable)).body.error.fields.identity, /instead/);
    assert.match((await askFor('07700 900123')).body.error.fields.identity, /country code/);
    assert.deepEqual(printed, []);
  });
}

test('a password in the SMS relay’s URL is sent as basic authentication', async (t) => {
  const relay = await startSmsRelay(t);
  const server = await testServer(
    { SMS_GATEWAY_URL: relay.url.replace('//', '//clinic:p%40ss@') },
    t,
  );
  await server.app.messenger.send('+447700900123', { text: 'Hello' });
  assert.equal(relay.received[0].authorization, `Basic ${btoa('clinic:p@ss')}`);
});
