import { rm } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import { MAX_FILE_BYTES } from '../../../domain/files.js';
import { invalid, notFound } from '../../http/errors.js';
import { attachment, id } from '../../http/schemas.js';
import { createAllowance } from './allowance.js';
import { DOCUMENT_TYPES } from './attachments.js';
import { sendFile } from './sendFile.js';
import { issueTicket, userOfTicket } from './tickets.js';

const params = z.object({ key: id });
const uploaded = attachment.extend({ size: z.number() });
const ticket = z.object({ ticket: z.string(), expiresAt: z.string() });

// In place of helmet's, whose content policy would stop a browser's PDF viewer, and which are
// worked out anew for each of a video's many requests.
const SAFETY_HEADERS = {
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
};

const headerSafe = (name) => encodeURIComponent(name).replace(/['()*]/g, '_');

export default async function files(app) {
  async function readableFile({ user, params: { key } }) {
    const file = await app.media.readable(user, key);
    if (!file) throw notFound();
    return file;
  }

  async function storeUpload(request) {
    const { path, name } = await app.media.receive(request, MAX_FILE_BYTES);
    try {
      // file-type throws on some cut-off files, which are no more use than unknown ones.
      const mimeType = (await fileTypeFromFile(path).catch(() => null))?.mime;
      if (!DOCUMENT_TYPES.includes(mimeType)) {
        throw invalid({ file: 'Choose a photo (JPEG, PNG or WebP) or a PDF.' });
      }
      return await app.media.keep({ path, name, mimeType, ownerId: request.user.id });
    } finally {
      await rm(path, { force: true });
    }
  }

  const withinAllowance = createAllowance(app);
  app.post(
    '/files',
    { schema: { consumes: ['multipart/form-data'], response: { 201: uploaded } } },
    async (request, reply) => {
      const file = await withinAllowance(request.user.id, () => storeUpload(request));
      return reply.code(201).send(file);
    },
  );

  app.post(
    '/files/:key/ticket',
    { schema: { params, response: { 200: ticket } } },
    async (request) => {
      await readableFile(request);
      return issueTicket(app, request.user.sessionId, request.params.key);
    },
  );

  app.get(
    '/files/:key',
    {
      config: { authenticate: ({ query, params }) => userOfTicket(app, query.ticket, params.key) },
      schema: { params, querystring: z.object({ ticket: z.string().optional() }) },
      helmet: false,
      onError: async (_request, reply) => void reply.headers(SAFETY_HEADERS),
    },
    async (request, reply) => {
      const file = await readableFile(request);
      await sendFile(request, reply, app.media.pathOf(request.params.key), {
        ...SAFETY_HEADERS,
        'content-type': file.mimeType,
        'content-disposition': `inline; filename*=UTF-8''${headerSafe(file.name)}`,
        // Asking again each time is what lets access end at once.
        'cache-control':
          request.user.role === 'patient' ? 'private, no-cache' : 'private, no-store',
      });
    },
  );
}
