import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { publishItem } from './content.js';

/** Waits until the video is ready or has failed, and returns it. */
export async function preparedVideo(doctor, key) {
  for (const giveUpAt = Date.now() + 300_000; Date.now() < giveUpAt; await sleep(50)) {
    const video = await doctor.must.get(`/videos/${key}`);
    if (video.state !== 'processing') return video;
  }
  throw new Error('The video was never prepared.');
}

export async function uploadVideo(doctor, file) {
  const upload = { path: '/videos', bytes: readFileSync(file), name: basename(file) };
  return preparedVideo(doctor, (await doctor.must.upload(upload)).key);
}

/** Publishes a video item, with captions if their text is given, and returns it. */
export async function publishVideo(doctor, file, { captions, title = 'A short lesson' } = {}) {
  const { key } = await uploadVideo(doctor, file);
  const { id } = await publishItem(doctor, { kind: 'video', title, body: '', videoKey: key });
  const upload = { method: 'PUT', path: `/content/${id}/captions`, name: 'captions.srt' };
  if (captions) await doctor.must.upload({ ...upload, bytes: captions });
  return doctor.must.get(`/content/${id}`);
}

/** One caption every three seconds for a minute: "Step 1 of the lesson." and so on. */
export const MINUTE_OF_CAPTIONS = Array.from({ length: 20 }, (_, n) => {
  const time = (second) => `00:00:${String(second).padStart(2, '0')}`;
  return `${n + 1}\n${time(n * 3)},000 --> ${time(n * 3 + 2)},900\nStep ${n + 1} of the lesson.\n`;
}).join('\n');
