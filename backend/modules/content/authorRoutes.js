import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { DOCTOR_KINDS } from '../../../domain/contentKinds.js';
import { assertUnderHourlyLimit } from '../../database/hourlyLimit.js';
import { nowIso } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { conflict, forbidden, invalid } from '../../http/errors.js';
import { done, idParams } from '../../http/schemas.js';
import { publish } from '../../services/liveFeed.js';
import { notify } from '../notifications/notify.js';
import { MAX_CAPTION_BYTES, readCaptions } from '../videos/captions.js';
import { loadItem, presentItem } from './cards.js';
import { boundPatients } from './learners.js';
import { createBody, editBody, item } from './schemas.js';
import { deleteItems, storeItem } from './store.js';
import { findHead, requireOwn } from './visibility.js';

const STORIES_PER_HOUR = 10;
const EMPTY_DRAFT = {
  ...{ title: '', topic: 'general', body: '', whatToDo: '', coverKey: null, videoKey: null },
  ...{ keyPoints: [], tags: [], lessonIds: [], cues: [], version: 1 },
  ...{ firstPublishedAt: null, publishedAt: null, editedAt: null },
};

const config = { roles: ['patient', 'doctor'] };
const onItem = (schema) => ({
  config,
  schema: { params: idParams, response: { 200: item }, ...schema },
});

async function checkMayCreate(trx, user, { id, kind }) {
  if (DOCTOR_KINDS.includes(kind)) {
    if (user.role !== 'doctor') throw forbidden('Only verified doctors can publish this.');
    return;
  }
  if (user.role !== 'patient') throw forbidden('Only patients can share a story.');
  await assertUnderHourlyLimit(
    trx,
    'content',
    { id, authorId: user.id },
    STORIES_PER_HOUR,
    'stories',
  );
}

const patientIdsOf = async (trx, doctorId) =>
  (await boundPatients(trx, doctorId).execute()).map((row) => row.patientId);

/** Captions and watched seconds belong to one recording. */
async function forgetOldVideo(trx, contentId) {
  await trx
    .updateTable('contentProgress')
    .set({ position: 0, watched: '[]', finished: 0 })
    .where('contentId', '=', contentId)
    .execute();
  return { cues: [] };
}

export function authorRoutes(app) {
  /** An author's writes take turns, so a version check cannot be overtaken. */
  const changeOwn = ({ user, params }, change) =>
    app.write(async (trx) => {
      await lock(trx, `content ${user.id}`);
      await requireOwn(trx, user, params.id);
      const before = await loadItem(trx, params.id);
      await change(trx, before);
      const after = await loadItem(trx, params.id);
      if (before.publishedAt || after?.publishedAt) {
        publish(trx, await patientIdsOf(trx, user.id), { type: 'changed', refresh: ['content'] });
      }
      return after ? presentItem(trx, user, after) : {};
    });

  app.post(
    '/content',
    { config, schema: { body: createBody, response: { 200: item, 201: item } } },
    ({ user, body }, reply) =>
      app.write(async (trx) => {
        await lock(trx, `content ${user.id}`);
        const id = body.id ?? randomUUID();
        const existing = await findHead(trx, id);
        if (existing && existing.authorId !== user.id) throw conflict('This id is already in use.');
        if (!existing) {
          await checkMayCreate(trx, user, { id, kind: body.kind });
          const ours = { id, authorId: user.id, createdAt: nowIso() };
          await storeItem(trx, { ...EMPTY_DRAFT, ...body, ...ours });
        }
        reply.code(existing ? 200 : 201);
        return presentItem(trx, user, await loadItem(trx, id));
      }),
  );

  app.patch('/content/:id', onItem({ body: editBody }), (request) =>
    changeOwn(request, async (trx, current) => {
      if (request.body.version !== current.version) {
        const message = 'This was changed somewhere else since you opened it.';
        throw conflict(message, { version: current.version });
      }
      const next = { ...current, ...request.body, version: current.version + 1 };
      if (current.firstPublishedAt) next.editedAt = nowIso();
      const replacesVideo = current.videoKey && next.videoKey !== current.videoKey;
      await storeItem(trx, { ...next, ...(replacesVideo && (await forgetOldVideo(trx, next.id))) });
    }),
  );

  app.post('/content/:id/publish', onItem(), (request) =>
    changeOwn(request, async (trx, current) => {
      // Keeping the first date stops a republished item from jumping the feed or notifying again.
      const publishedAt = current.firstPublishedAt ?? nowIso();
      await storeItem(trx, { ...current, publishedAt, firstPublishedAt: publishedAt });
      if (current.firstPublishedAt) return;
      await notify(trx, await patientIdsOf(trx, current.authorId), {
        kind: 'content',
        title: `New ${current.kind} from your doctor`,
        body: current.title,
        link: `/learn/${current.id}`,
      });
    }),
  );

  app.post('/content/:id/unpublish', onItem(), (request) =>
    changeOwn(request, (trx, current) => storeItem(trx, { ...current, publishedAt: null })),
  );

  app.delete('/content/:id', onItem({ response: { 200: done } }), (request) =>
    changeOwn(request, (trx, { id }) => deleteItems(trx, [id])),
  );

  const setCues = (request, cues) =>
    changeOwn(request, (trx, current) => storeItem(trx, { ...current, cues }));

  app.put(
    '/content/:id/captions',
    onItem({ consumes: ['multipart/form-data'] }),
    async (request) => {
      const { kind, length } = await requireOwn(app.db, request.user, request.params.id);
      if (kind !== 'video') throw invalid({ file: 'Only a video can have captions.' });
      const { path } = await app.media.receive(request, MAX_CAPTION_BYTES);
      const bytes = await readFile(path).finally(() => rm(path));
      return setCues(request, readCaptions(bytes, length || undefined));
    },
  );

  app.delete('/content/:id/captions', onItem(), (request) => setCues(request, []));
}
