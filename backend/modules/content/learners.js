import { courseProgress, LEARNER_STATES, learnerState } from '../../../domain/progress.js';
import { nowIso, paginate } from '../../database/queries.js';
import { lock } from '../../database/transaction.js';
import { forbidden } from '../../http/errors.js';
import { notify } from '../notifications/notify.js';
import { presentProgress } from './progress.js';
import { onlyPublic } from './visibility.js';

export const boundPatients = (db, doctorId) =>
  db
    .selectFrom('patientProfiles')
    .select('patientProfiles.userId as patientId')
    .where('adviserDoctorId', '=', doctorId);

const patientsProgress = (db, contentIds) =>
  db
    .selectFrom('contentProgress')
    .innerJoin('patientProfiles', 'patientProfiles.userId', 'contentProgress.userId')
    .selectAll('contentProgress')
    .where('contentId', 'in', contentIds)
    .execute();

/** A map from each patient who has opened the item, or one of its lessons, to their progress. */
async function progressByPatient(db, { id, kind, length }) {
  if (kind !== 'course') {
    const rows = await patientsProgress(db, [id]);
    return new Map(rows.map((row) => [row.userId, presentProgress(row, length)]));
  }
  const lessons = await onlyPublic(db.selectFrom('contentLessons'))
    .innerJoin('content', 'content.id', 'lessonId')
    .select('lessonId')
    .where('courseId', '=', id)
    .execute();
  const rows = await patientsProgress(db, [id, ...lessons.map((row) => row.lessonId)]);
  const marks = new Map(rows.map((row) => [row.userId + row.contentId, row]));
  const progressOf = (userId) => ({
    ...marks.get(userId + id),
    ...courseProgress(lessons.map(({ lessonId }) => marks.get(userId + lessonId) ?? {})),
  });
  const userIds = [...new Set(rows.map((row) => row.userId))];
  return new Map(userIds.map((userId) => [userId, progressOf(userId)]));
}

function countStates(progressList) {
  const counts = Object.fromEntries(Object.keys(LEARNER_STATES).map((state) => [state, 0]));
  for (const progress of progressList) counts[learnerState(progress)] += 1;
  return counts;
}

/** The author's bound patients by name; everyone else only as numbers. */
export async function listLearners(db, item, pageQuery) {
  const bound = boundPatients(db, item.authorId);
  const named = bound
    .innerJoin('users', 'users.id', 'patientProfiles.userId')
    .leftJoin('contentRecommendations as sent', (join) =>
      join.onRef('sent.userId', '=', 'users.id').on('sent.contentId', '=', item.id),
    )
    .select(['users.id', 'displayName', 'recommendedAt']);
  const { items, nextCursor } = await paginate(
    named,
    pageQuery,
    ['displayName', 'users.id'],
    'asc',
  );
  const boundIds = new Set((await bound.execute()).map((row) => row.patientId));
  const progress = await progressByPatient(db, item);
  const otherIds = [...progress.keys()].filter((id) => !boundIds.has(id));
  return {
    items: items.map((patient) => ({
      ...patient,
      state: learnerState(progress.get(patient.id)),
      fraction: progress.get(patient.id)?.fraction ?? 0,
    })),
    nextCursor,
    totals: countStates([...boundIds].map((id) => progress.get(id))),
    others: countStates(otherIds.map((id) => progress.get(id))),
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
