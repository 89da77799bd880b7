import { forbidden, notFound } from '../../http/errors.js';

export const MEMBERS = ['patient', 'doctor', 'moderator'];

export const isPublic = (row) => row.publishedAt !== null && !row.hidden;

export const rowIsPublic = (eb) =>
  eb('content.publishedAt', 'is not', null).and('content.hidden', '=', 0);

export const onlyPublic = (query) => query.where(rowIsPublic);

/** The one rule for an item and for its pictures and video. */
export function maySee(user, row) {
  if (row.authorId === user.id) return true;
  if (user.role === 'moderator' && (row.reported || row.hidden)) return true;
  return MEMBERS.includes(user.role) && isPublic(row);
}

/** What the access rules and progress need of an item, without its texts. */
export const findHead = (db, id) =>
  db
    .selectFrom('content')
    .select(['id', 'authorId', 'kind', 'title', 'length', 'publishedAt', 'hidden', 'reported'])
    .where('id', '=', id)
    .executeTakeFirst();

export async function requireVisible(db, user, id) {
  const head = await findHead(db, id);
  if (!head || !maySee(user, head)) throw notFound();
  return head;
}

export async function requireOwn(db, user, id) {
  const head = await requireVisible(db, user, id);
  if (head.authorId !== user.id) throw forbidden('Only its author can do this.');
  return head;
}
