import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { MAX_VIDEO_BYTES, validateVideoFile } from '../../../domain/videos.js';
import { nowIso } from '../../database/queries.js';
import { assertValid, invalid, tooMany } from '../../http/errors.js';
import { FORM_OVERHEAD_BYTES } from '../../services/mediaStore.js';
import { VideoRefusal } from './pipeline/refusal.js';
import { runStep } from './pipeline/runStep.js';
import { countWaiting } from './queries.js';

const MAX_WAITING = 10;
const INSPECTION_MS = 50_000;

// The upload still holds its filming location, so it is stored under a key that nobody is told.
// The video's own key has a row at once, for drafts to refer to, and bytes once it is ready.
export async function acceptUpload(app, request) {
  const ownerId = request.user.id;
  const declaredSize = Number(request.headers['content-length']) - FORM_OVERHEAD_BYTES;
  assertValid(validateVideoFile({ size: declaredSize }));
  if ((await countWaiting(app.db, ownerId)) >= MAX_WAITING) {
    throw tooMany(`${MAX_WAITING} of your videos are still being prepared.`, 5 * 60_000);
  }

  const { path, name, size } = await app.media.receive(request, MAX_VIDEO_BYTES);
  try {
    const facts = await runStep('inspect', { source: path }, { timeoutMs: INSPECTION_MS });
    const source = await app.media.keep({
      path,
      name,
      ownerId,
      mimeType: 'application/octet-stream',
    });
    const shared = { key: randomUUID(), size, createdAt: nowIso() };
    const file = {
      ...shared,
      ownerId,
      mimeType: 'video/mp4',
      name: name.replace(/(\.\w+)?$/, '.mp4'),
    };
    const video = { ...shared, ...facts, state: 'processing', sourceKey: source.key };
    await app.write(async (trx) => {
      await trx.insertInto('files').values(file).execute();
      await trx.insertInto('videos').values(video).execute();
    });
    return { ...video, name: file.name, reason: null, coverKey: null };
  } catch (error) {
    throw error instanceof VideoRefusal ? invalid({ file: error.message }) : error;
  } finally {
    await rm(path, { force: true });
  }
}
