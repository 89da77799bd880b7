import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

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
