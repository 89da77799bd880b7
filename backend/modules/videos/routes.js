import { z } from 'zod';
import { notFound } from '../../http/errors.js';
import { id } from '../../http/schemas.js';
import { COVER_USE, jobFor, schedulePreparation } from './preparation.js';
import { findVideo } from './queries.js';
import { acceptUpload } from './uploads.js';

const video = z.object({
  key: z.string(),
  name: z.string(),
  state: z.enum(['processing', 'ready', 'failed']),
  reason: z.string().nullable(),
  durationSeconds: z.number().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  size: z.number(),
  coverKey: z.string().nullable(),
});

export default async function videos(app) {
  app.media.allow(COVER_USE, async (user, key) => Boolean(await app.media.readable(user, key)));
  schedulePreparation(app);

  app.post(
    '/videos',
    {
      config: { roles: ['doctor'] },
      schema: { consumes: ['multipart/form-data'], response: { 201: video } },
    },
    async (request, reply) => {
      const accepted = await acceptUpload(app, request);
      app.jobs.run(jobFor(accepted.method));
      return reply.code(201).send(accepted);
    },
  );

  app.get(
    '/videos/:key',
    { schema: { params: z.object({ key: id }), response: { 200: video } } },
    async ({ user, params }) => {
      const found =
        (await app.media.readable(user, params.key)) && (await findVideo(app.db, params.key));
      if (!found) throw notFound();
      return found;
    },
  );
}
