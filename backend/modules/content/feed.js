import { paginate } from '../../database/queries.js';
import { CARD_COLUMNS, toCards } from './cards.js';
import { markIsDone } from './progress.js';
import { matchingSearch } from './search.js';
import { onlyPublic, rowIsPublic } from './visibility.js';

const progressIn = (eb, userId, itemColumn) =>
  eb
    .selectFrom('contentProgress as mark')
    .select('mark.contentId')
    .where('mark.userId', '=', userId)
    .whereRef('mark.contentId', '=', itemColumn);

const isDone = (eb, userId, itemColumn) =>
  eb.exists(progressIn(eb, userId, itemColumn).where(markIsDone));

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
    eb('contentProgress.finished', '=', 0),
    eb('contentProgress.understoodAt', 'is', null),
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
  if (filters.tag) {
    query = query
      .innerJoin('contentTags', 'contentTags.contentId', 'content.id')
      .where('tag', '=', filters.tag);
  }
  // A tag's rows carry the author and date too, and their index finds a rare tag at once.
  const source = filters.tag ? 'contentTags' : 'content';
  let order = filters.mine ? 'content.updatedAt' : `${source}.publishedAt`;
  if (!filters.mine) query = onlyPublic(query);

  for (const [, table, column] of PERSONAL_LISTS.filter(([name]) => filters[name])) {
    order = `${table}.${column}`;
    query = query
      .innerJoin(table, `${table}.contentId`, 'content.id')
      .where(`${table}.userId`, '=', user.id)
      .select(order);
  }
  if (filters.inProgress) query = query.where((eb) => isLeftToDo(eb, user.id));
  const authors = [filters.mine && user.id, filters.adviser && user.adviserId, filters.authorId];
  for (const id of authors.filter(Boolean)) query = query.where(`${source}.authorId`, '=', id);
  for (const name of ['kind', 'topic']) {
    if (filters[name]) query = query.where(name, '=', filters[name]);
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
  const countOf = (table) =>
    db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll().as('count'))
      .where('authorId', '=', user.adviserId);
  const isOpened = (eb) => eb.exists(progressIn(eb, user.id, 'content.id'));
  // Counted this way, only the few items that are not public need a look for a mark.
  const { publicOrOpened, opened } = await db
    .selectNoFrom([
      countOf('content')
        .where((eb) => eb.or([rowIsPublic(eb), isOpened(eb)]))
        .as('publicOrOpened'),
      countOf('contentProgress').where('userId', '=', user.id).as('opened'),
    ])
    .executeTakeFirst();
  return publicOrOpened - opened;
}
