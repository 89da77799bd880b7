import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { dirname } from 'node:path';
import { test } from 'node:test';
import { TINY_PNG } from '../../testing/client.js';
import { nowIso } from '../database/queries.js';
import { attachFiles, detachFiles, IMAGE_TYPES } from '../modules/files/attachments.js';
import { issueTicket } from '../modules/files/tickets.js';
import { eventually, testServer } from './support/server.js';

const { app, url, people } = await testServer();
const patient = await people.patient();
const TEN_MB = 10 * 2 ** 20;
const PDF = Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n');
const incoming = () => readdirSync(dirname(app.media.tempPath()));
const attach = (id, keys, extra) =>
  app.write((trx) => attachFiles(trx, { type: 'note', id, ownerId: patient.id, keys, ...extra }));

test('a name that a phone percent-encoded is decoded, and a bare percent sign stays', async () => {
  for (const name of [encodeURIComponent('化验单 50%.pdf'), '化验单 50%.pdf'])
    assert.equal((await patient.must.upload({ bytes: PDF, name })).name, '化验单 50%.pdf');
});

test('a file is judged by its content and comes back privately under its name', async () => {
  const { key, ...details } = await patient.must.upload({ bytes: PDF, name: '化验单.png' });
  assert.deepEqual(details, { mimeType: 'application/pdf', name: '化验单.png', size: PDF.length });
  const { body, headers } = await patient.get(`/files/${key}`);
  assert.deepEqual(body, PDF);
  assert.equal(headers['content-type'], 'application/pdf');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.match(headers['cache-control'], /^private/);
});

test('text, SVG, an empty file and a missing file are refused at the field', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg"/>';
  for (const bytes of ['hello', svg, '', TINY_PNG.subarray(0, 5)]) {
    assert.match((await patient.upload({ bytes })).body.error.fields.file, /photo.*PDF/);
  }
  assert.ok((await patient.post('/files', {})).body.error.fields.file);
});

test('10 MB is accepted, and anything larger is refused whole', async () => {
  const sized = (size) => patient.upload({ bytes: Buffer.concat([PDF], size) });
  assert.equal((await sized(TEN_MB)).body.size, TEN_MB);
  for (const size of [TEN_MB + 1, 2 * TEN_MB]) {
    const { status, body } = await sized(size);
    assert.equal(status, 413);
    assert.match(body.error.fields.file, /10 MB/);
  }
  assert.deepEqual(incoming(), []);
});

test('an abandoned upload leaves nothing behind', async () => {
  const headers = {
    authorization: `Bearer ${patient.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const upload = request(`${url}/files`, { method: 'POST', headers }).on('error', () => {});
  upload.write(`--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${PDF}`);
  await eventually(() => incoming().length === 1);
  upload.destroy();
  assert.ok(await eventually(() => incoming().length === 0));
});

test('byte ranges are honoured', async () => {
  const path = `/files/${(await patient.must.upload()).key}`;
  const part = await patient.get(path, { range: 'bytes=1-3' });
  assert.deepEqual([part.status, part.body.toString()], [206, 'PNG']);
  const beyond = await patient.get(path, { range: 'bytes=5000-' });
  assert.deepEqual(
    [beyond.status, beyond.headers['content-range']],
    [416, `bytes */${TINY_PNG.length}`],
  );
});

test('a ticket opens one file, for a while, and dies with the session', async () => {
  const owner = await people.patient();
  const [first, second] = [await owner.must.upload(), await owner.must.upload()];
  const { ticket } = await owner.must.post(`/files/${first.key}/ticket`);
  const open = async (key, given) =>
    (await people.anonymous.get(`/files/${key}?ticket=${given}`)).status;
  assert.equal(await open(first.key, ticket), 200);
  assert.equal(await open(second.key, ticket), 401);
  assert.equal(await open(first.key, `${ticket}x`), 401);
  assert.equal((await people.anonymous.get(`/me?ticket=${ticket}`)).status, 401);
  const { sessionId } = await app.sessions.byToken(owner.token);
  assert.equal(
    await open(first.key, issueTicket(app, sessionId, first.key, Date.now() - 1).ticket),
    401,
  );
  await owner.must.post('/auth/sign-out');
  assert.equal(await open(first.key, ticket), 401);
});

test('a ticket stops working when its holder loses access', async () => {
  const [reader, { key }] = [await people.patient(), await patient.must.upload()];
  app.media.allow('note', (user, id) => user.id === reader.id && id === 'shared');
  await attach('shared', [key]);
  const { ticket } = await reader.must.post(`/files/${key}/ticket`);
  await app.write((trx) => detachFiles(trx, 'note', ['shared']));
  assert.equal((await people.anonymous.get(`/files/${key}?ticket=${ticket}`)).status, 404);
});

test('only your own files, of an accepted type, can be attached', async () => {
  const foreign = await (await people.patient()).must.upload();
  await assert.rejects(attach('mine', [foreign.key]), /could not find/);
  const pdf = await patient.must.upload({ bytes: PDF });
  await assert.rejects(attach('mine', [pdf.key], { accept: IMAGE_TYPES }), /cannot be used/);
});

test('the sweep removes old unattached files and no others', async () => {
  const [attached, forgotten] = [await patient.must.upload(), await patient.must.upload()];
  await attach('kept', [attached.key]);
  await app.write((trx) =>
    trx
      .updateTable('files')
      .set({ createdAt: nowIso(-8 * 86_400_000) })
      .execute(),
  );
  const recent = await patient.must.upload();
  await app.jobs.run('sweep files');
  const onDisk = [attached, forgotten, recent].map(({ key }) => existsSync(app.media.pathOf(key)));
  assert.deepEqual(onDisk, [true, false, true]);
});
