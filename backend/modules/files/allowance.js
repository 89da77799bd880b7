// Without an allowance, one account could fill the disk and so stop everyone's readings.
import { sql } from 'kysely';
import { sizeInWords } from '../../../domain/videos.js';
import { HttpError, tooMany } from '../../http/errors.js';
import { DOCUMENT_TYPES } from './attachments.js';

// Counting each file as at least this much limits their number too.
const LEAST_BYTES = sql.lit(100 * 1024);
const MOST_AT_ONCE = 20;

async function bytesHeld(db, ownerId) {
  const counted = sql`case when "size" < ${LEAST_BYTES} then ${LEAST_BYTES} else "size" end`;
  const { total } = await db
    .selectFrom('files')
    .select(({ fn }) => fn.sum(counted).as('total'))
    .where('ownerId', '=', ownerId)
    .where('mimeType', 'in', DOCUMENT_TYPES)
    .executeTakeFirst();
  return total ?? 0;
}

function allowanceUsed(bytes) {
  const message = `Your account has no room for this file. It can hold ${sizeInWords(bytes)} of photos and PDFs. Ask your clinic for more.`;
  return new HttpError(413, 'allowance_used', message, { fields: { file: message } });
}

/** Gives `withinAllowance(ownerId, upload)`, where `upload()` stores one file and returns it. */
export function createAllowance({ db, media, settings }) {
  const allowance = settings.fileAllowanceMb * 2 ** 20;
  const arriving = new Map();

  async function store(ownerId, upload) {
    if ((await bytesHeld(db, ownerId)) >= allowance) throw allowanceUsed(allowance);
    const file = await upload();
    // Counted after its own commit, so uploads to several servers cannot all overlook each other.
    if ((await bytesHeld(db, ownerId)) <= allowance) return file;
    await media.removeUnused({ keys: [file.key] });
    throw allowanceUsed(allowance);
  }

  return async (ownerId, upload) => {
    // A file takes up the disk while it arrives, long before it has a row.
    const others = arriving.get(ownerId) ?? 0;
    if (others >= MOST_AT_ONCE) throw tooMany(`${MOST_AT_ONCE} files are still on their way.`, 0);
    arriving.set(ownerId, others + 1);
    try {
      return await store(ownerId, upload);
    } finally {
      const left = arriving.get(ownerId) - 1;
      if (left > 0) arriving.set(ownerId, left);
      else arriving.delete(ownerId);
    }
  };
}
