import { rm } from 'node:fs/promises';
import { HOUR_MS } from '../../../domain/calendar.js';
import { publish } from '../../services/liveFeed.js';
import { attachFiles } from '../files/attachments.js';
import { VideoRefusal } from './pipeline/refusal.js';
import { runStep } from './pipeline/runStep.js';
import { nextWaiting } from './queries.js';

export const COVER_USE = 'videoCover';
const POLL_MS = 5000;
const LONGEST_PREPARATION_MS = 12 * HOUR_MS;
const MAX_FAULTS = 3;
const OUR_FAULT = 'The server could not prepare this video. Please upload it again.';

export const jobFor = (method) => `${method} videos`;

export function schedulePreparation(app) {
  // Two queues, so that a copy of a few seconds never waits behind a conversion of an hour.
  for (const method of ['copy', 'convert']) {
    app.jobs.every(jobFor(method), POLL_MS, async ({ signal }) => {
      while (!signal.aborted) {
        const video = await nextWaiting(app.db, method);
        if (!video) return;
        await prepare(app, video, signal).catch(
          (error) => signal.aborted || fail(app, video, error),
        );
      }
    });
  }

  app.jobs.every('release video covers', HOUR_MS, () =>
    app.write((trx) =>
      trx
        .deleteFrom('fileUses')
        .where('useType', '=', COVER_USE)
        .where('useId', 'not in', trx.selectFrom('videos').select('key'))
        .execute(),
    ),
  );
}

async function prepare(app, video, shutdown) {
  const { key, ownerId, name } = video;
  const [converted, target, coverTarget] = Array.from({ length: 3 }, app.media.tempPath);
  try {
    const limits = { signal: shutdown, timeoutMs: LONGEST_PREPARATION_MS };
    const source = app.media.pathOf(video.sourceKey);
    const facts = await runStep('prepare', { source, converted, target }, limits);
    const { hasCover } = await runStep('cover', { ...facts, target, coverTarget }, limits);
    const { size } = await app.media.keep({
      key,
      path: target,
      ownerId,
      name,
      mimeType: 'video/mp4',
    });
    const cover = { path: coverTarget, ownerId, name: 'cover.jpg', mimeType: 'image/jpeg' };
    const coverKey = hasCover ? (await app.media.keep(cover)).key : null;
    await finish(app, video, { ...facts, size, coverKey, state: 'ready' });
  } finally {
    for (const path of [converted, target, coverTarget]) await rm(path, { force: true });
  }
}

// A fault that is not the video's own, such as a full disk, is thrown on for the job to try again.
async function fail(app, video, error) {
  if (error instanceof VideoRefusal)
    return finish(app, video, { state: 'failed', reason: error.message });
  const faults = video.faults + 1;
  if (faults >= MAX_FAULTS) await finish(app, video, { state: 'failed', reason: OUR_FAULT });
  else await app.write((trx) => update(trx, video, { faults }));
  throw error;
}

async function finish(app, video, outcome) {
  const { key, ownerId, sourceKey } = video;
  await app.write(async (trx) => {
    await update(trx, video, outcome);
    if (outcome.coverKey) {
      await attachFiles(trx, { type: COVER_USE, id: key, ownerId, keys: [outcome.coverKey] });
    }
    await trx.deleteFrom('files').where('key', '=', sourceKey).execute();
    publish(trx, [ownerId], { type: 'changed', refresh: ['videos', 'content'] });
  });
  if (sourceKey) await rm(app.media.pathOf(sourceKey), { force: true });
}

const update = (trx, { key }, values) =>
  trx.updateTable('videos').set(values).where('key', '=', key).execute();
