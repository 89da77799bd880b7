// These hold with no ffmpeg: the server and its children are given an empty PATH.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import http from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { publishItem } from '../../testing/content.js';
import { preparedVideo, publishVideo, uploadVideo } from '../../testing/videos.js';
import { eventually, testServer } from './support/server.js';
import { clip, clipPath } from './support/videos.js';

process.env.PATH = join(clipPath(''), 'no-programs');
const { app, db, url, people } = await testServer();
const doctor = await people.doctor();
const folder = (name) => readdirSync(join(app.settings.dataDir, name));

function cutShort(name) {
  const { bytes, ...upload } = clip(name);
  return { ...upload, bytes: bytes.subarray(0, bytes.length * 0.75) };
}

test('an H.264 MP4 is served with its index first and without its location or title', async () => {
  const { bytes } = clip('index-last.mp4');
  assert.ok(bytes.includes('loci') && bytes.indexOf('moov') > bytes.indexOf('mdat'));

  const video = await uploadVideo(doctor, clipPath('index-last.mp4'));
  const { body, headers } = await doctor.get(`/files/${video.key}`);
  assert.deepEqual(video, {
    key: video.key,
    name: 'index-last.mp4',
    state: 'ready',
    reason: null,
    durationSeconds: 3,
    width: 160,
    height: 90,
    size: body.length,
    coverKey: null,
  });
  assert.equal(headers['content-type'], 'video/mp4');
  assert.ok(body.indexOf('moov') < body.indexOf('mdat'));
  assert.ok(!body.includes('loci') && !body.includes('Private'));
});

test('a MOV filmed upright reports its size as seen, and no stored file keeps its location', async () => {
  assert.ok(clip('rotated.mov').bytes.includes('+48.8577'));
  const before = folder('files');
  const video = await uploadVideo(doctor, clipPath('rotated.mov'));
  assert.deepEqual([video.state, video.width, video.height], ['ready', 90, 160]);
  assert.ok(!(await doctor.must.get(`/files/${video.key}`)).includes('+48.8577'));
  await eventually(
    () =>
      folder('files')
        .filter((key) => !before.includes(key))
        .join() === video.key,
  );
});

test('a ready video honours byte ranges, by token and by ticket', async () => {
  const { key, size } = await uploadVideo(doctor, clipPath('index-first.mp4'));
  const whole = await doctor.must.get(`/files/${key}`);
  const { ticket } = await doctor.must.post(`/files/${key}/ticket`);
  const part = await people.anonymous.get(`/files/${key}?ticket=${ticket}`, {
    range: 'bytes=100-199',
  });
  assert.equal(part.status, 206);
  assert.equal(part.headers['content-range'], `bytes 100-199/${size}`);
  assert.deepEqual(part.body, whole.subarray(100, 200));
  assert.deepEqual(
    await doctor.must.get(`/files/${key}`, { range: 'bytes=-50' }),
    whole.subarray(-50),
  );
});

test('the ticket on a card opens its video until that is withdrawn or the session ends', async () => {
  const [author, patient] = [await people.doctor(), await people.patient()];
  const { id, videoKey } = await publishVideo(author, clipPath('index-first.mp4'));
  const course = await publishItem(author, { kind: 'course', lessonIds: [id] });
  const cards = [
    (await patient.must.get(`/content?kind=video&authorId=${author.id}`)).items[0],
    await patient.must.get(`/content/${id}`),
    (await patient.must.get(`/content/${course.id}`)).lessons[0],
  ];
  const open = async ({ video }) => {
    const path = `/files/${videoKey}?ticket=${video.ticket}`;
    return (await people.anonymous.get(path, { range: 'bytes=0-9' })).status;
  };
  for (const card of cards) {
    assert.equal(await open(card), 206);
    const minutesLeft = (Date.parse(card.video.expiresAt) - Date.now()) / 60_000;
    assert.ok(minutesLeft > 29 && minutesLeft <= 60);
  }
  await author.must.post(`/content/${id}/unpublish`);
  assert.equal(await open(cards[0]), 404);
  await patient.must.post('/auth/sign-out');
  assert.equal(await open(cards[0]), 401);
});

test('the uploader hears through the live feed when a video is ready', async () => {
  const feed = await doctor.connect();
  const { key, state } = await doctor.must.upload(clip('index-first.mp4'));
  assert.equal(state, 'processing');
  await feed.next((frame) => frame.refresh?.includes('videos'), 60_000);
  assert.equal((await doctor.must.get(`/videos/${key}`)).state, 'ready');
  await feed.close();
});

const refusals = {
  'a cut-off MP4 with a whole index': [cutShort('index-first.mp4'), /incomplete or damaged/],
  'a cut-off MP4 with no index': [cutShort('index-last.mp4'), /incomplete or damaged/],
  'a cut-off WebM': [cutShort('vp9.webm'), /incomplete or damaged/],
  'a photo': [{ path: '/videos', name: 'photo.mp4' }, /not a video/],
  'an empty file': [{ path: '/videos', bytes: Buffer.alloc(0) }, /not a video/],
  'a playlist': [{ path: '/videos', bytes: '#EXTM3U\n#EXTINF:3,\nminute.mp4\n' }, /not a video/],
  'a sound recording': [clip('sound-only.mp4'), /no picture/],
  'HEVC, without ffmpeg,': [clip('hevc-hdr.mov'), /Most Compatible/],
  '10-bit H.264, without ffmpeg,': [clip('ten-bit.mp4'), /H\.264 and AAC/],
  'WebM, without ffmpeg,': [clip('vp9.webm'), /H\.264 and AAC/],
};
for (const [what, [upload, reason]] of Object.entries(refusals)) {
  test(`${what} is refused with the reason and leaves no file`, async () => {
    const { status, body } = await doctor.upload(upload);
    assert.equal(status, 400);
    assert.match(body.error.fields.file, reason);
    assert.deepEqual(folder('incoming'), []);
  });
}

function beginUpload(length) {
  const request = http.request(`${url}/videos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${doctor.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': length,
    },
  });
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  request.on('error', () => {}).write(clip('minute.mp4').bytes);
  return request;
}

test('an upload over 2 GB is refused before it is sent', async () => {
  const request = beginUpload(3 * 2 ** 30);
  const reply = await new Promise((resolve) => request.on('response', resolve));
  assert.equal(reply.statusCode, 400);
  assert.match((await reply.toArray()).join(''), /larger than 2 GB/);
  request.destroy();
});

test('a cancelled upload leaves no file', async () => {
  const request = beginUpload(2 ** 20);
  await eventually(() => folder('incoming').length === 1);
  request.destroy();
  await eventually(() => folder('incoming').length === 0);
});

test('a video that keeps failing on our side ends as failed, with a reason', async () => {
  const { key } = await uploadVideo(doctor, clipPath('index-first.mp4'));
  const lostItsUpload = { state: 'processing', sourceKey: null, faults: 2 };
  await app.write((trx) =>
    trx.updateTable('videos').set(lostItsUpload).where('key', '=', key).execute(),
  );
  await app.jobs.run('copy videos');
  const { state, reason } = await preparedVideo(doctor, key);
  assert.equal(state, 'failed');
  assert.match(reason, /upload it again/);
});

test('an unused video goes with its file', async () => {
  const owner = await people.doctor();
  const { key } = await uploadVideo(owner, clipPath('index-first.mp4'));
  await app.media.removeUnused({ ownerId: owner.id });
  assert.deepEqual(
    await db.selectFrom('videos').select('key').where('key', '=', key).execute(),
    [],
  );
  assert.ok(!folder('files').includes(key));
});
