import { attachmentsOf } from '../files/attachments.js';
import { addToAnswerCount } from '../questions/queries.js';

const TARGETS = {
  question: {
    table: 'questions',
    columns: ['title', 'body'],
    link: ({ id }) => `/questions/${id}`,
  },
  answer: {
    table: 'answers',
    columns: ['questionId', 'body'],
    link: ({ questionId }) => `/questions/${questionId}`,
  },
  content: {
    table: 'content',
    // An article can be very long, so the console shows its start and links to the rest.
    columns: ['title', 'summary as body', 'publishedAt'],
    link: ({ id }) => `/learn/${id}`,
  },
};

/** Anything that can be reported, in one shape. Deleted posts are left out. */
export async function findPosts(db, targetType, ids) {
  if (ids.length === 0) return [];
  const { table, columns, link } = TARGETS[targetType];
  const rows = await db
    .selectFrom(table)
    .innerJoin('users', 'users.id', 'authorId')
    .select([`${table}.id`, 'authorId', 'hidden', ...columns])
    .select(['displayName as authorName', 'deletedAt as authorDeletedAt'])
    .where(`${table}.id`, 'in', ids)
    .execute();
  const images = await attachmentsOf(db, targetType, ids);
  return rows.map((row) => ({
    title: null,
    ...row,
    targetType,
    isDraft: row.publishedAt === null,
    images: images.get(row.id),
    link: link(row),
  }));
}

export async function setHidden(trx, { targetType, id, questionId }, hidden) {
  await trx
    .updateTable(TARGETS[targetType].table)
    .set({ hidden: hidden ? 1 : 0 })
    .where('id', '=', id)
    .execute();
  if (targetType === 'answer') await addToAnswerCount(trx, questionId, hidden ? -1 : 1);
}

/** Lets moderators open a Learn item even if its author unpublishes it. */
export async function markReported(trx, { targetType, id }) {
  if (targetType !== 'content') return;
  await trx.updateTable('content').set({ reported: 1 }).where('id', '=', id).execute();
}
