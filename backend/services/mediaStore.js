import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS } from '../../domain/calendar.js';
import { nowIso } from '../database/queries.js';
import { HttpError, invalid } from '../http/errors.js';
import { writeThrough } from './writeThrough.js';

export const FILES_FOLDER = 'files';
export const FORM_OVERHEAD_BYTES = 64 * 1024;
const UNUSED_LIFETIME_MS = 7 * 24 * HOUR_MS;

// React Native percent-encodes the name of a file that it uploads.
function decoded(name) {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

const cleanName = (name) =>
  decoded(name ?? '')
    .replace(/\p{Cc}/gu, '')
    .slice(-120)
    .toWellFormed() || 'file';

const usesOf = (db, key) =>
  db
    .selectFrom('files')
    .leftJoin('fileUses', 'fileKey', 'key')
    .select(['key', 'ownerId', 'mimeType', 'name', 'useType', 'useId'])
    .where('key', '=', key)
    .execute();

async function flush(path) {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

function tooLarge(maxBytes) {
  const megabytes = maxBytes / 2 ** 20;
  const limit = megabytes >= 1024 ? `${megabytes / 1024} GB` : `${megabytes} MB`;
  const message = `This file is too large. The limit is ${limit}.`;
  return new HttpError(413, 'too_large', message, { fields: { file: message } });
}

// Disk errors are ours. Anything else in an upload is a broken or abandoned request.
const asUploadError = (error) =>
  error.syscall ? error : invalid({ file: 'The upload did not arrive whole. Please try again.' });

export function createMediaStore(app) {
  const folder = join(app.settings.dataDir, FILES_FOLDER);
  const incoming = join(app.settings.dataDir, 'incoming');
  for (const path of [folder, incoming]) mkdirSync(path, { recursive: true });
  const readers = new Map();
  const pathOf = (key) => join(folder, key);
  const tempPath = () => join(incoming, randomUUID());

  /** Streams the multipart `file` to a temporary path, which the caller keeps or removes. */
  async function receive(request, maxBytes) {
    if (request.headers['content-length'] > maxBytes + FORM_OVERHEAD_BYTES)
      throw tooLarge(maxBytes);
    const path = tempPath();
    try {
      const options = { limits: { fileSize: maxBytes }, throwFileSizeLimit: false };
      const part = request.isMultipart() && (await request.file(options));
      if (!part) throw invalid({ file: 'Choose a file to send.' });
      const output = writeThrough(path);
      // A failed pipeline ends before the file is open, and removing it then would leave it behind.
      const closed = new Promise((resolve) => output.once('close', resolve));
      await pipeline(part.file, output).finally(() => closed);
      if (part.file.truncated) throw tooLarge(maxBytes);
      return { path, name: cleanName(part.filename), size: output.bytesWritten };
    } catch (error) {
      // A browser reads our reply only once it has sent everything.
      request.raw.unpipe().resume();
      await rm(path, { force: true });
      throw error instanceof HttpError ? error : asUploadError(error);
    }
  }

  /** Moves a file into the store. The row goes first, so a crash leaves nothing untracked. */
  async function keep({ key = randomUUID(), path, ownerId, mimeType, name }) {
    await flush(path);
    const details = { mimeType, name, size: (await stat(path)).size };
    await app.write((trx) =>
      trx
        .insertInto('files')
        .values({ key, ownerId, createdAt: nowIso(), ...details })
        .onConflict((clash) => clash.column('key').doUpdateSet(details))
        .execute(),
    );
    await rename(path, pathOf(key));
    // Windows cannot flush a folder.
    if (process.platform !== 'win32') await flush(folder);
    return { key, ...details };
  }

  /** The file's `{mimeType, name}`, or null if there is none or `user` may not read it. */
  async function readable(user, key) {
    for (const row of await usesOf(app.db, key)) {
      if (row.ownerId === user.id) return row;
      for (const rule of readers.get(row.useType) ?? [])
        if (await rule(user, row.useId)) return row;
    }
    return null;
  }

  async function removeUnused({ ownerId, keys, before }) {
    const chosen = (ownerId && ['ownerId', '=', ownerId]) ?? (keys && ['key', 'in', keys]);
    const removed = await app.write((trx) =>
      trx
        .deleteFrom('files')
        .where(...(chosen ?? ['createdAt', '<', before]))
        .where(({ not, exists, selectFrom }) =>
          not(exists(selectFrom('fileUses').select('useId').whereRef('fileKey', '=', 'files.key'))),
        )
        .returning('key')
        .execute(),
    );
    for (const { key } of removed) await rm(pathOf(key), { force: true });
  }

  app.jobs.every('sweep files', HOUR_MS, async () => {
    await removeUnused({ before: nowIso(-UNUSED_LIFETIME_MS) });
    for (const name of await readdir(incoming)) {
      const { mtimeMs } = await stat(join(incoming, name));
      if (mtimeMs < Date.now() - 24 * HOUR_MS) await rm(join(incoming, name), { recursive: true });
    }
  });

  const allow = (useType, rule) => readers.set(useType, [...(readers.get(useType) ?? []), rule]);
  return { folder, pathOf, tempPath, receive, keep, allow, readable, removeUnused };
}
