import { paginate } from '../../database/queries.js';
import { CARD_COLUMNS, toCards } from './cards.js';
import { matchingSearch } from './search.js';
import { onlyPublic } from './visibility.js';

const progressIn = (eb, userId, itemColumn) =>
  eb
    .selectFrom('contentProgress as mark')
    .select('mark.contentId')
    .where('mark.userId', '=', userId)
    .whereRef('mark.contentId', '=', itemColumn);

function isDone(eb, userId, itemColumn) {
  const done = (mark) => mark('mark.finished', '=', 1).or('mark.understoodAt', 'is not', null);
  return eb.exists(progressIn(eb, userId, itemColumn).where(done));
}

function isLeftToDo(eb, userId) {
  const lessonsLeft = eb
    .selectFrom('contentLessons')
    .innerJoin('content as lesson', 'lesson.id', 'lessonId')
    .select('lessonId')
    .whereRef('courseId', '=', 'content.id')
    .where('lesson.publishedAt', 'is not', null)
    .where('lesson.hidden', '=', 0)
    .where((inner) => inner.not(isDone(inner, userId, 'lessonId')));
  return eb.and([
    eb.not(isDone(eb, userId, 'content.id')),
    eb.or([eb('content.kind', '!=', 'course'), eb.exists(lessonsLeft)]),
  ]);
}

// Each personal list is a table of the user's own rows, newest first by this column.
const PERSONAL_LISTS = [
  ['recommended', 'contentRecommendations', 'recommendedAt'],
  ['inProgress', 'contentProgress', 'touchedAt'],
  ['saved', 'contentSaves', 'savedAt'],
];

export async function listContent(db, user, filters) {
  if (filters.adviser && !user.adviserId) return { items: [], nextCursor: null };
  let query = db.selectFrom('content').select(CARD_COLUMNS);
  query = filters.mine ? query.where('authorId', '=', user.id) : onlyPublic(query);
  let order = filters.mine ? 'content.updatedAt' : 'content.publishedAt';

  for (const [, table, column] of PERSONAL_LISTS.filter(([name]) => filters[name])) {
    order = `${table}.${column}`;
    query = query
      .innerJoin(table, `${table}.contentId`, 'content.id')
      .where(`${table}.userId`, '=', user.id)
      .select(order);
  }
  if (filters.inProgress) query = query.where((eb) => isLeftToDo(eb, user.id));
  if (filters.adviser) query = query.where('authorId', '=', user.adviserId);
  for (const name of ['authorId', 'kind', 'topic']) {
    if (filters[name]) query = query.where(name, '=', filters[name]);
  }
  if (filters.tag) {
    const tagged = (eb) =>
      eb.selectFrom('contentTags').select('tag').where('tag', '=', filters.tag);
    query = query.where((eb) => eb.exists(tagged(eb).whereRef('contentId', '=', 'content.id')));
  }
  if (filters.q) {
    query = query.where(await matchingSearch(db, filters.q, { withDrafts: filters.mine }));
  }

  const { items, nextCursor } = await paginate(query, filters, [order, 'content.id']);
  return { items: await toCards(db, user, items), nextCursor };
}

/** How many of the adviser's items this patient has never opened. */
export async function countUnread(db, user) {
  if (!user.adviserId) return 0;
  const { count } = await onlyPublic(db.selectFrom('content'))
    .select((eb) => eb.fn.countAll().as('count'))
    .where('authorId', '=', user.adviserId)
    .where((eb) => eb.not(eb.exists(progressIn(eb, user.id, 'content.id'))))
    .executeTakeFirst();
  return Number(count);
}
