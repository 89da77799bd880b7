import { courseProgress } from '../../../domain/progress.js';
import { presentProgress } from './progress.js';
import { findVideos } from './videos.js';
import { maySee, onlyPublic } from './visibility.js';

export const CARD_COLUMNS = [
  ...['id', 'authorId', 'kind', 'title', 'summary', 'topic', 'coverKey', 'videoKey', 'length'],
  ...['minutes', 'version', 'hidden', 'reported', 'updatedAt', 'publishedAt', 'editedAt'],
].map((name) => `content.${name}`);

const mapBy = (rows, key) => new Map(rows.map((row) => [row[key], row]));

async function authorsById(db, ids) {
  const rows = await db
    .selectFrom('users')
    .leftJoin('doctorProfiles', 'doctorProfiles.userId', 'users.id')
    .select(['id', 'displayName', 'deletedAt', 'hospital', 'verifyState'])
    .where('id', 'in', [...new Set(ids)])
    .execute();
  const present = ({ id, displayName, deletedAt, hospital, verifyState }) => {
    const isDoctor = !deletedAt && verifyState === 'verified';
    const name = deletedAt ? 'deleted user' : displayName;
    return { id, displayName: name, hospital: isDoctor ? hospital : null, isDoctor };
  };
  return mapBy(rows.map(present), 'id');
}

const lessonsOf = (db, courseIds) =>
  db
    .selectFrom('contentLessons')
    .innerJoin('content', 'content.id', 'lessonId')
    .where('courseId', 'in', courseIds)
    .orderBy('place');

/** The lessons that count towards each course, with this user's marks on them. */
async function lessonMarks(db, user, courseIds) {
  if (courseIds.length === 0) return [];
  return onlyPublic(lessonsOf(db, courseIds))
    .leftJoin('contentProgress', (join) =>
      join.onRef('contentId', '=', 'lessonId').on('userId', '=', user.id),
    )
    .select(['courseId', 'minutes', 'finished', 'understoodAt'])
    .execute();
}

function withCourseTotals(card, lessons) {
  const minutes = lessons.reduce((sum, lesson) => sum + lesson.minutes, 0);
  const progress = { ...card.progress, ...courseProgress(lessons) };
  return { ...card, length: lessons.length, minutes, progress };
}

/** Adds the author and this user's own marks to rows, in the same few queries for any number. */
export async function toCards(db, user, rows) {
  if (rows.length === 0) return [];
  const column = (name) => rows.map((row) => row[name]);
  const own = async (table) => {
    const query = db.selectFrom(table).selectAll().where('userId', '=', user.id);
    return mapBy(await query.where('contentId', 'in', column('id')).execute(), 'contentId');
  };
  const courseIds = rows.filter((row) => row.kind === 'course').map((row) => row.id);
  const [authors, progress, saves, recommendations, videos, lessons] = await Promise.all([
    authorsById(db, column('authorId')),
    own('contentProgress'),
    own('contentSaves'),
    own('contentRecommendations'),
    findVideos(db, column('videoKey')),
    lessonMarks(db, user, courseIds),
  ]);
  return rows.map((row) => {
    const video = videos.find(({ key }) => key === row.videoKey) ?? null;
    const card = {
      ...row,
      video,
      posterKey: video?.coverKey ?? null,
      author: authors.get(row.authorId),
      saved: saves.has(row.id),
      recommendation: recommendations.get(row.id) ?? null,
      progress: presentProgress(progress.get(row.id), row.length),
    };
    if (row.kind !== 'course') return card;
    const ownLessons = lessons.filter((lesson) => lesson.courseId === row.id);
    return withCourseTotals(card, ownLessons);
  });
}

/** Everything stored for an item, with its tags and lesson ids. */
export async function loadItem(db, id) {
  const row = await db.selectFrom('content').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) return null;
  const tags = await db
    .selectFrom('contentTags')
    .select('tag')
    .where('contentId', '=', id)
    .execute();
  const lessons = await lessonsOf(db, [id]).select(CARD_COLUMNS).execute();
  return {
    ...row,
    keyPoints: JSON.parse(row.keyPoints),
    cues: JSON.parse(row.cues),
    tags: tags.map(({ tag }) => tag).sort(),
    lessons,
    lessonIds: lessons.map((lesson) => lesson.id),
  };
}

export async function presentItem(db, user, stored) {
  const visible = stored.lessons.filter((lesson) => maySee(user, lesson));
  const [item, ...lessons] = await toCards(db, user, [stored, ...visible]);
  return { ...item, lessons, lessonIds: lessons.map((lesson) => lesson.id) };
}
