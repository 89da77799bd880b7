import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { clientFor } from '../../testing/client.js';
import { freshDatabase } from '../../testing/database.js';
import { peopleOn } from '../../testing/people.js';
import { startServerProcess, tempFolder } from '../../testing/serverProcess.js';
import { preparedVideo, uploadVideo } from '../../testing/videos.js';
import { hasFfmpeg } from '../modules/videos/pipeline/ffmpeg.js';
import { runStep } from '../modules/videos/pipeline/runStep.js';
import { eventually, testServer } from './support/server.js';
import { cannotMount, mountSmallDisk } from './support/smallDisk.js';
import { clip, clipPath } from './support/videos.js';

const skip = !(await hasFfmpeg()) && 'ffmpeg is not installed';
const { app, people } = await testServer();
const doctor = await people.doctor();
const scratch = tempFolder();
after(() => rmSync(scratch, { recursive: true }));

const ffmpeg = (...args) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args]);

function film(name, picture, options) {
  const path = join(scratch, name);
  ffmpeg('-f', 'lavfi', '-i', picture, ...options.split(' '), path);
  return path;
}

// The first frame as a player shows it, shrunk to its four corners of [red, green, blue].
function corners(key) {
  const options = '-frames:v 1 -vf scale=2:2:flags=neighbor -pix_fmt rgb24 -f rawvideo -';
  const pixels = ffmpeg('-i', app.media.pathOf(key), ...options.split(' '));
  return [0, 3, 6, 9].map((at) => [...pixels.subarray(at, at + 3)]);
}
const hues = (key) => corners(key).map(([red, , blue]) => (red > blue ? 'red' : 'blue'));

function assertFitForPhones({ key, state }) {
  assert.equal(state, 'ready');
  const path = app.media.pathOf(key);
  const { streams } = JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', path]),
  );
  const [{ codec_name, pix_fmt, color_range, color_transfer }, ...others] = streams;
  assert.deepEqual(
    [codec_name, pix_fmt, color_range, color_transfer],
    ['h264', 'yuv420p', 'tv', 'bt709'],
  );
  assert.ok(others.length <= 1 && others.every((stream) => stream.codec_name === 'aac'));
  const bytes = readFileSync(path);
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
  assert.ok(!bytes.includes('+48.8577') && !bytes.includes('loci'));
}

test(
  "an iPhone's upright HEVC HDR clip becomes upright 720p H.264 with a cover",
  { skip },
  async () => {
    const video = await uploadVideo(doctor, clipPath('hevc-hdr.mov'));
    assertFitForPhones(video);
    assert.deepEqual([video.width, video.height], [720, 1280]);
    assert.deepEqual(hues(video.key), ['red', 'red', 'blue', 'blue']);
    assert.deepEqual(hues(video.coverKey), ['red', 'red', 'blue', 'blue']);
    assert.equal(
      (await doctor.get(`/files/${video.coverKey}`)).headers['content-type'],
      'image/jpeg',
    );
    assert.equal((await (await people.patient()).get(`/files/${video.coverKey}`)).status, 404);
  },
);

test('a copied clip stays upright and decodes without error', { skip }, async () => {
  const { key, coverKey } = await uploadVideo(doctor, clipPath('rotated.mov'));
  assert.deepEqual(hues(key), ['red', 'red', 'blue', 'blue']);
  assert.deepEqual(hues(coverKey), ['red', 'red', 'blue', 'blue']);
  ffmpeg('-xerror', '-i', app.media.pathOf(key), '-f', 'null', '-');
});

for (const name of ['vp9.webm', 'ten-bit.mp4', 'old.avi']) {
  test(`${name} is converted and not enlarged`, { skip }, async () => {
    const video = await uploadVideo(doctor, clipPath(name));
    assertFitForPhones(video);
    assert.deepEqual([video.width, video.height, Math.round(video.durationSeconds)], [160, 90, 3]);
  });
}

for (const transfer of ['smpte2084', 'arib-std-b67']) {
  test(`HDR in ${transfer} keeps a skin tone's colour`, { skip }, async () => {
    const toHdr = `zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=tv:npl=203`;
    const source = film(
      `${transfer}.mp4`,
      `color=0xC08060:160x90:d=1,format=gbrp,${toHdr},format=yuv420p10le`,
      `-c:v libx264 -color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`,
    );
    const video = await uploadVideo(doctor, source);
    assertFitForPhones(video);
    const [seen] = corners(video.key);
    assert.ok(
      [0xc0, 0x80, 0x60].every((level, at) => Math.abs(seen[at] - level) < 16),
      `${seen}`,
    );
  });
}

test('a bit rate too high for mobile data is brought down', { skip }, async () => {
  const source = film(
    'heavy.mp4',
    'testsrc2=1920x1080:d=2',
    '-c:v libx264 -preset ultrafast -b:v 12M',
  );
  const video = await uploadVideo(doctor, source);
  assertFitForPhones(video);
  assert.deepEqual([video.width, video.height], [1280, 720]);
  assert.ok((video.size * 8) / video.durationSeconds < 4_000_000);
});

test(
  'a silent screen recording with odd sides and no stated length is converted',
  { skip },
  async () => {
    const source = film('screen.webm', 'testsrc=161x91:d=2', '-c:v libvpx -live 1');
    assertFitForPhones(await uploadVideo(doctor, source));
  },
);

test(
  'a video that ffmpeg cannot decode fails with the reason and serves nothing',
  { skip },
  async () => {
    const upload = clip('old.avi');
    const { key } = await doctor.must.upload({ ...upload, bytes: upload.bytes.subarray(0, 400) });
    const { state, reason } = await preparedVideo(doctor, key);
    assert.equal(state, 'failed');
    assert.match(reason, /incomplete or damaged/);
    assert.equal((await doctor.get(`/files/${key}`)).status, 404);
  },
);

for (const name of ['rotated.mov', 'vp9.webm']) {
  test(
    `a full disk is not blamed on ${name}, which is prepared once there is space`,
    { skip: skip || cannotMount },
    async (t) => {
      const disk = mountSmallDisk();
      t.after(disk.remove);
      const [converted, target] = ['converted', 'target'].map((file) => join(disk.folder, file));
      const prepare = () => runStep('prepare', { source: clipPath(name), converted, target }, {});
      disk.fill();
      await assert.rejects(prepare(), /ENOSPC/);
      disk.free();
      assert.equal(Math.round((await prepare()).durationSeconds), 3);
    },
  );
}

test(
  'a conversion survives a killed server, and the raw upload is never served',
  { skip },
  async (t) => {
    const source = film('long.mkv', 'testsrc2=1280x720:d=8', '-c:v mpeg4');
    const database = await freshDatabase();
    const env = { DATA_DIR: join(scratch, 'data'), DATABASE_URL: database.url };
    const servers = [await startServerProcess({ env })];
    t.after(async () => {
      for (const server of servers) await server.stop();
      await database.drop();
    });
    const owner = await peopleOn(servers[0]).doctor();
    const licences = readdirSync(join(env.DATA_DIR, 'files'));
    const { key } = await owner.must.upload({ path: '/videos', bytes: readFileSync(source) });
    await eventually(() => readdirSync(join(env.DATA_DIR, 'incoming')).length > 0, 120_000);
    assert.equal((await owner.get(`/files/${key}`)).status, 404);
    await servers[0].stop('SIGKILL');

    // Only PostgreSQL can be shared. A second conversion would leave a second cover.
    servers.push(await startServerProcess({ env }));
    if (database.url) servers.push(await startServerProcess({ env }));
    const video = await preparedVideo(clientFor(servers[1].url, owner.token), key);
    assert.deepEqual([video.state, video.durationSeconds], ['ready', 8]);
    const expected = [...licences, key, video.coverKey].sort().join();
    await eventually(() => readdirSync(join(env.DATA_DIR, 'files')).sort().join() === expected);
  },
);
