import { invalid } from '../../http/errors.js';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const DOCUMENT_TYPES = [...IMAGE_TYPES, 'application/pdf'];

/**
 * Makes `keys` the files of one record, replacing what it had. Each must be the caller's own
 * upload, or on the record already. Returns them as `[{key, mimeType, name}]`.
 */
export async function attachFiles(trx, options) {
  const { type, id, ownerId, field = 'attachmentKeys', accept = DOCUMENT_TYPES } = options;
  const keys = [...new Set(options.keys)];
  const held = await detachFiles(trx, type, [id]);
  if (keys.length === 0) return [];

  const stored = await trx.selectFrom('files').selectAll().where('key', 'in', keys).execute();
  const files = keys.map((key) => stored.find((file) => file.key === key));
  if (!files.every((file) => file && (file.ownerId === ownerId || held.includes(file.key)))) {
    throw invalid({ [field]: 'We could not find a file that you added. Please add it again.' });
  }
  if (!files.every((file) => accept.includes(file.mimeType))) {
    throw invalid({ [field]: 'This kind of file cannot be used here.' });
  }
  await trx
    .insertInto('fileUses')
    .values(keys.map((fileKey, position) => ({ useType: type, useId: id, fileKey, position })))
    .execute();
  return files.map(({ key, mimeType, name }) => ({ key, mimeType, name }));
}

/** `ids` is a list or a subquery. Returns the keys let go; the sweep removes unused ones. */
export async function detachFiles(trx, type, ids) {
  if (ids.length === 0) return [];
  const rows = await trx
    .deleteFrom('fileUses')
    .where('useType', '=', type)
    .where('useId', 'in', ids)
    .returning('fileKey')
    .execute();
  return rows.map((row) => row.fileKey);
}

/** A map from each record's id to its `[{key, mimeType, name}]`, in one query. */
export async function attachmentsOf(db, type, ids) {
  const byRecord = new Map(ids.map((id) => [id, []]));
  if (ids.length === 0) return byRecord;
  const rows = await db
    .selectFrom('fileUses')
    .innerJoin('files', 'files.key', 'fileUses.fileKey')
    .select(['useId', 'key', 'mimeType', 'name'])
    .where('useType', '=', type)
    .where('useId', 'in', ids)
    .orderBy('position')
    .execute();
  for (const { useId, ...file } of rows) byRecord.get(useId).push(file);
  return byRecord;
}
