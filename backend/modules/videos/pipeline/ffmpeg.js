import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { writeThrough } from '../../../services/writeThrough.js';
import { DAMAGED, VideoRefusal } from './refusal.js';

const run = promisify(execFile);

// Containers that hold their own media. Playlists could point ffmpeg at other files or hosts.
const input = (path) => [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', 'mov,matroska,avi,asf,flv,mpeg,mpegts,ogg'],
  ...['-i', `file:${path}`],
];
const QUIET = ['-nostdin', '-y', '-loglevel', 'fatal'];

// Fits 1280 by 720, or 720 by 1280 when upright, with square pixels and even sides. Never enlarges.
const SHRINK = 'min(1,min(1280/max(iw*sar,ih),720/min(iw*sar,ih)))';
const FIT = `scale=w='2*trunc(iw*sar*${SHRINK}/2+0.001)':h='2*trunc(ih*${SHRINK}/2+0.001)'`;
const TO_BT709 = 'scale=out_color_matrix=bt709:out_range=tv';
const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,' +
  'zscale=t=bt709:m=bt709:r=tv';

export function hasFfmpeg() {
  return run('ffmpeg', ['-version']).then(
    () => true,
    () => false,
  );
}

// We write ffmpeg's output ourselves: it ends with the same code for a full disk as for a bad file.
async function runInto(target, options, signal) {
  const ffmpeg = spawn('ffmpeg', [...options, '-'], {
    signal,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [[code, killedBy]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(ffmpeg.stdout, writeThrough(target)),
  ]);
  if (code !== 0) throw Object.assign(new Error(`ffmpeg ended with ${killedBy ?? code}`), { code });
}

// Gives an MP4 in fragments, the only kind that can go through a pipe.
export async function convert(source, target, signal) {
  try {
    const colour = (await isHdr(source, signal)) ? TONE_MAP : TO_BT709;
    const options = [
      ...['-map', '0:V:0', '-map', '0:a:0?', '-map_metadata', '-1', '-map_chapters', '-1'],
      ...['-vf', `${FIT},setsar=1,${colour},format=yuv420p,sidedata=delete`, '-fpsmax', '30'],
      ...['-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'high', '-crf', '24'],
      ...['-maxrate', '2M', '-bufsize', '4M', '-g', '60', '-threads', '2'],
      ...['-color_primaries', 'bt709', '-color_trc', 'bt709', '-colorspace', 'bt709'],
      ...['-color_range', 'tv', '-c:a', 'aac', '-b:a', '96k', '-ac', '2', '-ar', '48000'],
      ...['-movflags', 'frag_keyframe+delay_moov', '-f', 'mp4'],
    ];
    await runInto(target, [...QUIET, '-threads', '2', ...input(source), ...options], signal);
  } catch (error) {
    // An exit code is ffmpeg's verdict on the file. Anything else, such as a signal, is not.
    throw Number.isInteger(error.code) && error.code !== 255
      ? new VideoRefusal(DAMAGED, { cause: error })
      : error;
  }
}

async function isHdr(source, signal) {
  const query = ['-select_streams', 'V:0', '-show_entries', 'stream=color_transfer'];
  const { stdout } = await run('ffprobe', ['-loglevel', 'fatal', ...query, ...input(source)], {
    signal,
  });
  return /smpte2084|arib-std-b67/.test(stdout);
}

// The most typical of 5 frames a little way in, which passes over a black or blurred opening.
export async function pickCover(video, target, durationSeconds, signal) {
  const from = String(Math.min(durationSeconds / 10, 5));
  const options = [
    '-vf',
    `framestep=6,${FIT},thumbnail=5`,
    '-frames:v',
    '1',
    '-q:v',
    '5',
    '-f',
    'mjpeg',
  ];
  await run(
    'ffmpeg',
    [...QUIET, '-threads', '1', '-ss', from, ...input(video), ...options, target],
    { signal },
  );
}
