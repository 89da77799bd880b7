// Below the schemas: damaged JSON and forms, odd headers and odd paths.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { TINY_PNG } from '../../testing/client.js';
import { ON_A_SERVER, seeded } from '../../testing/fuzzing.js';
import { bp } from '../../testing/readings.js';
import { MINUTE_OF_CAPTIONS } from '../../testing/videos.js';
import { assertAnswered, watchJobs } from './odd/replies.js';
import { ODD_NAMES, oddText } from './odd/values.js';
import { eventually, testServer } from './support/server.js';
import { clip } from './support/videos.js';

const server = await testServer();
const assertJobsWork = watchJobs(server);
const [patient, doctor] = [await server.people.patient(), await server.people.doctor()];
const draft = await doctor.must.post('/content', { kind: 'video' });

const check = (runs, ...property) =>
  fc.assert(fc.asyncProperty(...property), { ...seeded(runs), ...ON_A_SERVER });
const joined = (...pieces) =>
  fc.array(fc.constantFrom(...pieces), { maxLength: 6 }).map((parts) => parts.join(''));
const bytesOf = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

const PIECES = ['', '\r\n', '\0', '"', '\\', ';', '[', '}', '--edge', '\r\n--edge--\r\n'];

/** The bytes as they are, cut short, or with a stretch replaced. */
function damaged(bytes) {
  const at = fc.oneof(fc.nat(Math.min(bytes.length, 150)), fc.nat(bytes.length));
  const piece = fc.oneof(fc.constantFrom(...PIECES), fc.uint8Array({ maxLength: 4 }));
  return fc.oneof(
    fc.constant(bytes),
    at.map((end) => bytes.subarray(0, end)),
    fc
      .tuple(at, fc.nat(8), piece)
      .map(([from, cut, put]) => bytesOf(bytes.subarray(0, from), put, bytes.subarray(from + cut))),
  );
}

const ODD_TYPES = [
  ...['', ';', 'text/plain', 'application/json', 'application/json; charset=utf-16', '__proto__'],
  ...['multipart/form-data', 'multipart/form-data; boundary=', 'multipart/mixed; boundary=edge'],
  'multipart/form-data; boundary=edge',
];
const mostly = (usual, odd) => fc.oneof({ weight: 3, arbitrary: fc.constant(usual) }, odd);

test('damaged JSON is refused, whatever it is labelled', async () => {
  const type = mostly('application/json', fc.constantFrom(...ODD_TYPES));
  await check(150, type, damaged(bytesOf(JSON.stringify(bp(120, 80)))), async (...sent) =>
    assertAnswered(await patient.send('POST', '/vitals', ...sent), sent.join(' ')),
  );
});

function formOf(file) {
  const part = ([name, filename, more]) =>
    bytesOf(
      `--edge\r\nContent-Disposition: form-data; name="${name}"${filename}${more}\r\n\r\n`,
      file,
      '\r\n',
    );
  const name = mostly('file', fc.constantFrom(...ODD_NAMES));
  const filename = fc.oneof(
    oddText.map((typed) => `; filename="${typed}"`),
    fc.constantFrom(
      '',
      '; filename="a.png"',
      "; filename*=UTF-8''%00%ED%A0%BD",
      "; filename*=x''%",
    ),
  );
  const more = mostly(
    '',
    fc.constantFrom(...ODD_TYPES).map((type) => `\r\nContent-Type: ${type}`),
  );
  const one = fc.tuple(name, filename, more).map(part);
  return fc
    .oneof(fc.tuple(one), fc.array(one, { maxLength: 12 }))
    .chain((parts) => damaged(bytesOf(...parts, '--edge--\r\n')));
}

const uploads = [
  ['a file', 'POST', '/files', TINY_PNG, 200],
  ['captions', 'PUT', `/content/${draft.id}/captions`, MINUTE_OF_CAPTIONS, 100],
  // Each whole upload starts a process to inspect it.
  ['a video', 'POST', '/videos', clip('index-first.mp4').bytes, 8],
];
for (const [what, method, path, file, runs] of uploads) {
  test(`a damaged form with ${what} is stored or refused`, async () => {
    const type = mostly('multipart/form-data; boundary=edge', fc.constantFrom(...ODD_TYPES));
    await check(runs, type, formOf(file), async (...sent) => {
      const reply = await doctor.send(method, path, ...sent);
      assertAnswered(reply, sent.join(' '));
      if (reply.body.mimeType) await doctor.must.get(`/files/${reply.body.key}`);
    });
  });
}

test('any Range gives the bytes that its reply names, or a refusal', async () => {
  const { key } = await patient.must.upload();
  const end = fc.constantFrom(
    '',
    '0',
    '1',
    '69',
    '70',
    '71',
    '-1',
    '1.5',
    '1e1',
    'NaN',
    '9'.repeat(400),
  );
  const ranges = fc.array(
    fc.tuple(end, end).map((ends) => ends.join('-')),
    { maxLength: 3 },
  );
  const condition = fc.dictionary(
    fc.constantFrom(
      'if-range',
      'if-match',
      'if-none-match',
      'if-modified-since',
      'if-unmodified-since',
    ),
    fc.constantFrom(
      '*',
      '"x"',
      'W/',
      '0',
      'Thu, 01 Jan 1970 00:00:00 GMT',
      'Sat, 13 Sep 275760 00:00:00 GMT',
    ),
    { maxKeys: 1 },
  );
  const unit = mostly('bytes=', fc.constantFrom('', 'items=', 'bytes ='));
  await check(200, unit, ranges, mostly({}, condition), async (start, asked, more) => {
    const range = start + asked.join(',');
    const { status, headers, body } = await patient.get(`/files/${key}`, { range, ...more });
    assertAnswered({ status, body }, range);
    const [, from = 0, to = Infinity] = /(\d+)-(\d+)/.exec(headers['content-range']) ?? [];
    if (status < 300) assert.deepEqual(body, TINY_PNG.subarray(Number(from), Number(to) + 1));
  });
});

test('odd paths and headers are answered or refused, signed in or not', async () => {
  const start = fc.constantFrom(
    '/app/',
    '/app/a',
    '/files/',
    '/files/a?ticket=',
    '/ws',
    '/doctors?q=',
    '/',
  );
  const rest = joined(
    '%00',
    '%2e%2e%2f',
    '%',
    '%ff',
    '%5c',
    '/',
    '.js',
    '?',
    '&q=',
    '&ticket=',
    'a'.repeat(300),
    '__proto__',
  );
  const headers = fc.dictionary(
    fc.constantFrom('authorization', 'accept-encoding', 'content-type', 'x-forwarded-for', 'range'),
    joined('Bearer ', 'br', ';q=', ',', '*', 'ÿ', '__proto__', 'bytes=9999999-', '1'),
    { maxKeys: 2 },
  );
  const person = fc.constantFrom(patient, server.people.anonymous);
  await check(200, person, start, rest, headers, async ({ get }, first, last, sent) =>
    assertAnswered(await get(first + last, sent), first + last),
  );
});

const openSocket = () => connect(new URL(server.url).port, '127.0.0.1');

test('what is not HTTP is refused in the usual shape', async () => {
  const [head, json] = (await text(openSocket().end('HELLO\0\r\n\r\n'))).split('\r\n\r\n');
  assert.match(head, /^HTTP\/1.1 400 /);
  assert.equal(JSON.parse(json).error.code, 'bad_request');
});

test('an abandoned upload leaves no file, and none of this has logged a fault', async () => {
  const waiting = () => readdirSync(join(server.app.settings.dataDir, 'incoming')).length;
  await assertJobsWork();
  const socket = openSocket();
  await once(socket, 'connect');
  socket.write(
    `POST /files HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${patient.token}\r\n` +
      'Content-Type: multipart/form-data; boundary=edge\r\nContent-Length: 9000\r\n\r\n' +
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\nThe start of it',
  );
  await eventually(() => waiting() === 1);
  socket.destroy();
  await eventually(() => waiting() === 0);
  await assertJobsWork();
});
