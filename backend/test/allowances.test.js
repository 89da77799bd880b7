import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { dirname } from 'node:path';
import { test } from 'node:test';
import { TINY_PNG } from '../../testing/client.js';
import { newIdentity } from '../../testing/people.js';
import { eventually, testServer } from './support/server.js';

const { app, url, people } = await testServer({ FILE_ALLOWANCE_MB: '1', TRUST_PROXY: 'true' });
const photoOf = (kilobytes) => ({ bytes: Buffer.concat([TINY_PNG], kilobytes * 1024) });
const from = (address) => ({ 'x-forwarded-for': address });
const arrivingCount = () => readdirSync(dirname(app.media.tempPath())).length;

function startUpload({ token }) {
  const type = 'multipart/form-data; boundary=b';
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const upload = request(`${url}/files`, { method: 'POST', headers }).on('error', () => {});
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-1.4');
  return upload;
}

async function statusesOf(count, send) {
  const seen = new Set();
  for (let sent = 0; sent < count; sent += 50) {
    for (const { status } of await Promise.all(Array.from({ length: 50 }, send))) seen.add(status);
  }
  return [...seen].sort();
}

test('a file that does not fit the allowance is refused, and others can still upload', async () => {
  const patient = await people.patient();
  await patient.must.upload(photoOf(600));
  const { status, body } = await patient.upload(photoOf(600));
  assert.deepEqual([status, body.error.code], [413, 'allowance_used']);
  assert.match(body.error.fields.file, /no room.*1 MB/);
  await patient.must.upload(photoOf(400));
  await (await people.patient()).must.upload(photoOf(600));
});

test('a full account is refused before its file has arrived', async () => {
  const patient = await people.patient();
  await patient.must.upload(photoOf(1024));
  const upload = startUpload(patient);
  const reply = await new Promise((resolve) => upload.on('response', resolve));
  upload.destroy();
  assert.equal(reply.statusCode, 413);
});

test('tiny files, sent together, cannot pass the allowance or stay on the disk', async () => {
  const patient = await people.patient();
  const before = readdirSync(app.media.folder).length;
  const replies = await Promise.all(Array.from({ length: 15 }, () => patient.upload()));
  const kept = replies.filter(({ status }) => status === 201).length;
  assert.ok(kept <= 10 && replies.every(({ status }) => [201, 413].includes(status)));
  assert.equal(readdirSync(app.media.folder).length, before + kept);
});

test('an account sends at most 20 files at a time', async () => {
  const patient = await people.patient();
  const uploads = Array.from({ length: 20 }, () => startUpload(patient));
  await eventually(() => arrivingCount() === 20);
  assert.equal((await patient.upload()).status, 429);
  uploads.forEach((upload) => upload.destroy());
  assert.ok(await eventually(async () => (await patient.upload()).status === 201));
});

test('strangers at one address are limited, but not its signed-in users or its sign-in', async () => {
  const [patient, { anonymous }] = [await people.patient(), people];
  const clinic = from('2001:db8::7');
  const stray = (_, n) => anonymous.get(n % 2 ? '/me' : '/nowhere', clinic);
  assert.deepEqual(await statusesOf(2000, stray), [401, 404]);
  for (const path of ['/me', '/nowhere']) {
    const { status, headers } = await anonymous.get(path, from('2001:db8::8'));
    assert.deepEqual([status, headers['retry-after'] > 0], [429, true]);
  }
  assert.equal((await anonymous.get('/me', from('192.0.2.8'))).status, 401);
  assert.equal((await patient.get('/me', clinic)).status, 200);
  assert.equal((await patient.get('/nowhere', clinic)).status, 404);

  const identity = newIdentity();
  await anonymous.must.post('/auth/request-code', { identity }, clinic);
  const code = people.codeFor(identity);
  assert.ok((await anonymous.must.post('/auth/verify-code', { identity, code }, clinic)).token);
});

test('tries at a code are limited for each address', async () => {
  const guess = (address) => people.anonymous.post('/auth/verify-code', {}, from(address));
  assert.deepEqual(await statusesOf(1200, () => guess('192.0.2.7')), [400]);
  assert.equal((await guess('192.0.2.7')).status, 429);
  assert.equal((await guess('192.0.2.8')).status, 400);
});

test('requests refused for their role count towards the user’s limit', async (t) => {
  const limited = await testServer({ RATE_LIMIT_PER_MINUTE: '30' }, t);
  const newcomer = await limited.people.signIn();
  assert.deepEqual(await statusesOf(50, () => newcomer.get('/vitals')), [403, 429]);
});
