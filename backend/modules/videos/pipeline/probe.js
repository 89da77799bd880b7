import { stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { EncodedPacketSink, FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import { DAMAGED, NO_PICTURE, NOT_A_VIDEO, TOO_LONG, VideoRefusal } from './refusal.js';

const MOBILE_BITS_PER_SECOND = 4_000_000;
const MAX_SECONDS = 4 * 60 * 60;
// Baseline, Main and High are the H.264 profiles that are limited to 8-bit 4:2:0.
const PHONE_VIDEO = /^avc1\.(42|4d|64)/i;
const PHONE_AUDIO = /^mp4a\.40\.0?(2|5|29)$/;
const HDR_TRANSFERS = ['pq', 'hlg'];

// Formats are named so that a playlist can never make the library open another file.
export async function withVideo(path, use) {
  const input = new Input({
    source: new FilePathSource(path, { maxCacheSize: 2 ** 20 }),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    return await use(input);
  } finally {
    input.dispose();
  }
}

// `playable`: phones can play the streams as they are. `heavy`: converting would still help.
export async function probe(path) {
  const { size } = await stat(path);
  return withVideo(path, async (input) => {
    if (!(await input.canRead())) return probeOtherContainer(path);
    try {
      return await describe(input, size);
    } catch (error) {
      throw error instanceof VideoRefusal ? error : new VideoRefusal(DAMAGED, { cause: error });
    }
  });
}

// AVI, WMV and the like, which only ffmpeg reads.
async function probeOtherContainer(path) {
  const type = await fileTypeFromFile(path);
  if (!type?.mime.startsWith('video/')) throw new VideoRefusal(NOT_A_VIDEO);
  return { playable: false, heavy: true, durationSeconds: null, width: null, height: null };
}

async function describe(input, size) {
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  if (!video) throw new VideoRefusal(audio ? NO_PICTURE : DAMAGED);
  const durationSeconds = await checkedDuration(input, audio ? [video, audio] : [video]);
  const width = await video.getDisplayWidth();
  const height = await video.getDisplayHeight();
  const colour = await video.getColorSpace();
  const playable =
    PHONE_VIDEO.test(await video.getCodecParameterString()) &&
    !HDR_TRANSFERS.includes(colour.transfer) &&
    (!audio || PHONE_AUDIO.test(await audio.getCodecParameterString()));
  const heavy =
    (size * 8) / durationSeconds > MOBILE_BITS_PER_SECOND ||
    width * height > 1920 * 1088 ||
    colour.fullRange === true;
  return { playable, heavy, durationSeconds, width, height };
}

// A cut-off file can keep a whole index, so the last packet of each track is really read.
async function checkedDuration(input, tracks) {
  for (const track of tracks) {
    if (!(await new EncodedPacketSink(track).getPacket(Infinity))) throw new VideoRefusal(DAMAGED);
  }
  const seconds = await input.computeDuration(tracks);
  if (
    !(seconds > 0) ||
    fallsShort(await input.computeDuration(), await input.getDurationFromMetadata())
  ) {
    throw new VideoRefusal(DAMAGED);
  }
  if (seconds > MAX_SECONDS) throw new VideoRefusal(TOO_LONG);
  return Math.round(seconds * 1000) / 1000;
}

export function fallsShort(seconds, promisedSeconds) {
  return promisedSeconds != null && seconds < promisedSeconds * 0.98 - 0.5;
}
