import { courseProgress, learnerState } from '../../../domain/progress.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { forbidden } from '../../http/errors.js';
import { notify } from '../notifications/notify.js';
import { countLearners } from './learnerCounts.js';
import { presentProgress } from './progress.js';
import { onlyPublic } from './visibility.js';

export const boundPatients = (db, doctorId) =>
  db
    .selectFrom('patientProfiles')
    .select('patientProfiles.userId as patientId')
    .where('adviserDoctorId', '=', doctorId);

async function lessonIdsOf(db, { id, kind }) {
  if (kind !== 'course') return [];
  const lessons = await onlyPublic(db.selectFrom('contentLessons'))
    .innerJoin('content', 'content.id', 'lessonId')
    .select('lessonId')
    .where('courseId', '=', id)
    .execute();
  return lessons.map(({ lessonId }) => lessonId);
}

/** A map from each of these patients who has opened the item, or a lesson, to their progress. */
async function progressOf(db, userIds, { id, kind, length, lessonIds }) {
  if (userIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('contentProgress')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('contentId', 'in', [id, ...lessonIds])
    .execute();
  if (kind !== 'course') {
    return new Map(rows.map((row) => [row.userId, presentProgress(row, length)]));
  }
  const marks = new Map(rows.map((row) => [row.userId + row.contentId, row]));
  const inCourse = (userId) => ({
    ...marks.get(userId + id),
    ...courseProgress(lessonIds.map((lessonId) => marks.get(userId + lessonId) ?? {})),
  });
  const learnerIds = [...new Set(rows.map((row) => row.userId))];
  return new Map(learnerIds.map((userId) => [userId, inCourse(userId)]));
}

/** The author's bound patients by name; everyone else only as numbers. */
export async function listLearners(db, head, pageQuery) {
  const item = { ...head, lessonIds: await lessonIdsOf(db, head) };
  const named = boundPatients(db, item.authorId)
    .innerJoin('users', 'users.id', 'patientProfiles.userId')
    .leftJoin('contentRecommendations as sent', (join) =>
      join.onRef('sent.userId', '=', 'users.id').on('sent.contentId', '=', item.id),
    )
    .select(['patientProfiles.userId', 'sortName', 'displayName', 'recommendedAt']);
  const [{ items, nextCursor }, counts] = await Promise.all([
    paginate(named, pageQuery, ['sortName', 'patientProfiles.userId'], 'asc'),
    countLearners(db, item),
  ]);
  const progress = await progressOf(
    db,
    items.map((patient) => patient.userId),
    item,
  );
  return {
    items: items.map((patient) => ({
      ...patient,
      state: learnerState(progress.get(patient.userId)),
      fraction: progress.get(patient.userId)?.fraction ?? 0,
    })),
    nextCursor,
    ...counts,
  };
}

export async function recommend(trx, doctorId, item, { patientIds, note }) {
  // Ending a binding takes the same lock, so no recommendation can outlive one.
  await lock(trx, doctorId);
  const ids = [...new Set(patientIds)];
  const bound = await boundPatients(trx, doctorId).where('userId', 'in', ids).execute();
  if (bound.length < ids.length) throw forbidden('You can recommend only to your own patients.');
  const details = { doctorId, note, recommendedAt: nowIso() };
  await trx
    .insertInto('contentRecommendations')
    .values(ids.map((userId) => ({ userId, contentId: item.id, ...details })))
    .onConflict((clash) => clash.columns(['userId', 'contentId']).doUpdateSet(details))
    .execute();
  await notify(trx, ids, {
    kind: 'recommendation',
    title: 'Your doctor recommends something for you',
    body: item.title,
    link: `/learn/${item.id}`,
    refresh: ['content'],
  });
}
