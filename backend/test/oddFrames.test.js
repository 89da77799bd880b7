import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import WebSocket from 'ws';
import { once } from 'node:events';
import { z } from 'zod';
import { ON_A_SERVER, seeded } from '../../testing/fuzzing.js';
import { consult } from '../../testing/posts.js';
import { sendFrame } from '../modules/consultations/schemas.js';
import { CLOSE } from '../services/liveSocket.js';
import { applyChanges, changesAt, placesIn, worstChanges } from './odd/changes.js';
import { withKnownIds } from './odd/knownIds.js';
import { assertAnswered, watchJobs } from './odd/replies.js';
import { expand } from './odd/values.js';
import { makeCast, SIGNED_IN } from './support/cast.js';
import { testServer } from './support/server.js';

const LARGEST_FRAME_BYTES = 64 * 1024;
const TOO_BIG = 1009;
const BAD_TEXT = 1007;

const server = await testServer();
const assertJobsWork = watchJobs(server);
const cast = await makeCast(server);
const thread = await consult(cast.patient, cast.adviser);

const placesOf = (shape) =>
  placesIn(z.toJSONSchema(z.object({ type: z.string(), ...shape }), { io: 'input' }), ['frame']);

async function changed(frame, changes, person) {
  const request = applyChanges({ frame }, await withKnownIds(changes, cast, person));
  return Buffer.from(expand(JSON.stringify(request.frame) ?? ''));
}

/** Frames are answered in order, so a pong shows that the socket has outlived the one before. */
async function assertSurvives(person, bytes) {
  const feed = await person.connect();
  feed.socket.send(bytes);
  feed.send({ type: 'ping' });
  if (bytes.length > LARGEST_FRAME_BYTES) return assert.equal(await feed.closed, TOO_BIG);
  await feed.next('pong').finally(feed.close);
  const answer = feed.frames.find(({ type }) => ['error', 'message'].includes(type));
  assertAnswered({ status: answer.status ?? 200, body: answer }, bytes.toString());
  cast.lastId = answer.type === 'message' ? answer.id : cast.lastId;
}

test('an odd send frame is stored or refused, and the thread stays readable', async () => {
  const places = placesOf(sendFrame.shape);
  const valid = { type: 'send', consultationId: thread.id, body: 'Hello' };
  const send = async (role, changes) =>
    assertSurvives(cast[role], await changed(valid, changes, cast[role]));
  for (const changes of worstChanges(places)) await send('patient', changes);
  const role = fc.oneof(fc.constantFrom('patient', 'adviser'), fc.constantFrom(...SIGNED_IN));
  await fc.assert(fc.asyncProperty(role, changesAt(places), send), {
    ...seeded(200),
    ...ON_A_SERVER,
  });
  const { items } = await cast.adviser.must.get(`/consultations/${thread.id}/messages?limit=1000`);
  assert.ok(items.length > 0);
});

test('any bytes are refused as a frame, and the socket stays open', async () => {
  const property = fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), (sent) =>
    assertSurvives(cast.patient, Buffer.from(sent)),
  );
  await fc.assert(property, { ...seeded(40), ...ON_A_SERVER });
});

test('an odd first frame signs in only with the right token', async () => {
  const valid = { type: 'auth', token: cast.patient.token };
  const changes = changesAt(placesOf({ token: z.string() }));
  const property = fc.asyncProperty(changes, async (change) => {
    const bytes = await changed(valid, change, cast.patient);
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
    socket.on('open', () => socket.send(bytes)).on('message', () => socket.close(1000));
    const [code] = await once(socket, 'close');
    const isValid = Object.entries(valid).every(([key, value]) =>
      bytes.includes(`"${key}":"${value}"`),
    );
    const expected = isValid ? 1000 : CLOSE.signedOut;
    assert.equal(code, bytes.length > LARGEST_FRAME_BYTES ? TOO_BIG : expected);
  });
  await fc.assert(property, { ...seeded(60), ...ON_A_SERVER });
});

test('text that is not UTF-8 closes only its own socket, and no fault was logged', async () => {
  const [broken, other] = [await cast.patient.connect(), await cast.patient.connect()];
  broken.socket.send(Buffer.from([0xed, 0xa0, 0xbd]), { binary: false });
  assert.equal(await broken.closed, BAD_TEXT);
  other.send({ type: 'ping' });
  await other.next('pong').finally(other.close);
  await assertJobsWork();
});
