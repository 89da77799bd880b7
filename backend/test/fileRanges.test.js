import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { testServer } from './support/server.js';

const { url, people } = await testServer();
const patient = await people.patient();

async function largeFile() {
  const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(9 * 2 ** 20)]);
  return { bytes, path: `/files/${(await patient.must.upload({ bytes, name: 'scan.pdf' })).key}` };
}

async function hangUpOn({ path }) {
  const headers = { authorization: `Bearer ${patient.token}`, range: 'bytes=0-' };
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
