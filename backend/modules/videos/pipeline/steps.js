import { existsSync } from 'node:fs';
import { convert, hasFfmpeg, pickCover } from './ffmpeg.js';
import { fallsShort, probe } from './probe.js';
import { CANNOT_CONVERT, DAMAGED, VideoRefusal } from './refusal.js';
import { remux } from './remux.js';

// Says whether an upload is usable, and whether to copy or convert its streams.
export async function inspect({ source }) {
  const { playable, heavy, ...facts } = await probe(source);
  if (playable && !heavy) return { ...facts, method: 'copy' };
  if (await hasFfmpeg()) return { ...facts, method: 'convert' };
  if (playable) return { ...facts, method: 'copy' };
  throw new VideoRefusal(CANNOT_CONVERT);
}

// Writes the file that is served.
export async function prepare({ source, converted, target }, signal) {
  const upload = await inspect({ source });
  if (upload.method === 'convert') await convert(source, converted, signal);
  await remux(upload.method === 'convert' ? converted : source, target);
  const { playable, durationSeconds, width, height } = await probe(target);
  if (!playable || fallsShort(durationSeconds, upload.durationSeconds)) {
    throw new VideoRefusal(DAMAGED);
  }
  return { durationSeconds, width, height };
}

// Writes a cover where there is an ffmpeg to decode a frame. As a step of its own, it starts once
// the memory of the copy has been given back.
export async function cover({ target, coverTarget, durationSeconds }, signal) {
  const hasCover = await pickCover(target, coverTarget, durationSeconds, signal).then(
    () => existsSync(coverTarget),
    () => false,
  );
  return { hasCover };
}
