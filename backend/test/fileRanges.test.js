import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import { test } from 'node:test';
import { TINY_PNG } from '../../testing/client.js';
import { shareOpenFiles } from '../modules/files/openFiles.js';
import { eventually, testServer } from './support/server.js';

const { app, url, people } = await testServer();
const patient = await people.patient();
const signedIn = { authorization: `Bearer ${patient.token}` };

async function largeFile() {
  const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(9 * 2 ** 20)]);
  return { bytes, path: `/files/${(await patient.must.upload({ bytes, name: 'scan.pdf' })).key}` };
}

async function hangUpOn({ path }) {
  const headers = { ...signedIn, range: 'bytes=0-' };
  const [reply] = await once(http.get(url + path, { headers }), 'response');
  await once(reply, 'data');
  reply.destroy();
}

test('long ranges of different files, read at once among hang-ups, never mix their bytes', async () => {
  const files = [await largeFile(), await largeFile()];
  const read = async (index) => {
    const [{ bytes, path }, from] = [files[index % 2], index * 333_333];
    await hangUpOn(files[index % 2]);
    const { status, body, headers } = await patient.get(path, { range: `bytes=${from}-` });
    assert.equal(status, 206);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.ok(body.equals(bytes.subarray(from)));
  };
  for (let round = 0; round < 2; round += 1) await Promise.all([0, 1, 2, 3, 4, 5].map(read));
});

test('each form of range gives its bytes, and any other gives the whole file', async () => {
  const path = `/files/${(await patient.must.upload()).key}`;
  const size = TINY_PNG.length;
  const parts = { '0-0': [0, 1], '5-': [5, size], '-4': [size - 4, size], '3-99999': [3, size] };
  for (const [range, [from, to]] of Object.entries({ ...parts, '-99999': [0, size] })) {
    const { status, headers, body } = await patient.get(path, { range: `bytes=${range}` });
    assert.deepEqual(
      [status, headers['content-range'], body],
      [206, `bytes ${from}-${to - 1}/${size}`, TINY_PNG.subarray(from, to)],
    );
  }
  for (const range of ['bytes=0-1,4-5', 'bytes=-', 'bytes=a-b', 'lines=1-2']) {
    const { status, body } = await patient.get(path, { range });
    assert.deepEqual([status, body], [200, TINY_PNG]);
  }
  for (const range of ['bytes=-0', 'bytes=9-3', `bytes=${size}-`, `bytes=${'9'.repeat(400)}-`]) {
    assert.equal((await patient.get(path, { range })).status, 416);
  }
});

test('a copy that is still current is confirmed, and only to those who may read it', async () => {
  const path = `/files/${(await patient.must.upload()).key}`;
  const { etag } = (await patient.get(path)).headers;
  const statusFor = async (headers, person = patient) => (await person.get(path, headers)).status;
  assert.equal(await statusFor({ 'if-none-match': etag }), 304);
  assert.equal(await statusFor({ 'if-none-match': '"another"' }), 200);
  assert.equal(await statusFor({ 'if-none-match': etag }, await people.patient()), 404);
  assert.equal(await statusFor({ range: 'bytes=1-2', 'if-range': etag }), 206);
  assert.equal(await statusFor({ range: 'bytes=1-2', 'if-range': '"another"' }), 200);
});

test('HEAD gives the size and no bytes', async () => {
  const { bytes, path } = await largeFile();
  const reply = await fetch(url + path, { method: 'HEAD', headers: signedIn });
  assert.equal(reply.headers.get('content-length'), String(bytes.length));
  assert.equal(await reply.text(), '');
});

test('viewers who stop reading hold bounded memory and hold up nobody', async () => {
  const { bytes, path } = await largeFile();
  const before = process.memoryUsage().arrayBuffers;
  const stall = async () =>
    (await once(http.get(url + path, { headers: signedIn }), 'response'))[0];
  const stalled = await Promise.all(Array.from({ length: 100 }, stall));
  assert.ok(process.memoryUsage().arrayBuffers - before < 70 * 2 ** 20);
  assert.ok((await patient.must.get(path)).equals(bytes));
  for (const reply of stalled) reply.destroy();
});

test('a file is closed soon after its last reader, and one that was missing is found', async () => {
  const [withFile, path] = [shareOpenFiles(), app.media.tempPath()];
  await assert.rejects(withFile(path), { code: 'ENOENT' });
  writeFileSync(path, 'here now');
  const { handle } = await withFile(path, (file) => file);
  assert.equal(await withFile(path, (file) => file.handle), handle);
  assert.ok(await eventually(() => handle.fd === -1));
});

test('a file and each refusal of it carry the safety headers, and are never shared', async () => {
  const path = `/files/${(await patient.must.upload()).key}`;
  for (const person of [patient, await people.patient(), people.anonymous]) {
    const { headers } = await person.get(path);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.match(headers['cache-control'], /^private|^no-store/);
  }
});
