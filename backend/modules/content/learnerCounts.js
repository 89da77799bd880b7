import { sql } from 'kysely';
import { LEARNER_STATES, learnerState } from '../../../domain/progress.js';
import { markIsDone } from './progress.js';

const noLearners = () => Object.fromEntries(Object.keys(LEARNER_STATES).map((state) => [state, 0]));

/** One row for each person who has opened the item, or one of its lessons. */
function openings(db, { id, kind, lessonIds }) {
  const marks = db
    .selectFrom('contentProgress as mark')
    .select('userId')
    .where('contentId', 'in', [id, ...lessonIds]);
  if (kind !== 'course') return marks.select(['finished', 'askedAt', 'understoodAt']);
  return marks.groupBy('userId').select((eb) => {
    const onCourse = (name) => eb.fn.max(name).filterWhere('contentId', '=', id).as(name);
    const done = eb.fn.countAll().filterWhere('contentId', '!=', id).filterWhere(markIsDone);
    const finished = eb(done, '>=', Math.max(lessonIds.length, 1));
    return [finished.as('finished'), onCourse('askedAt'), onCourse('understoodAt')];
  });
}

/** Patients by state: the author's own in `totals`, and the rest in `others`. */
export async function countLearners(db, item) {
  const groups = await db
    .selectFrom(openings(db, item).as('opening'))
    .innerJoin('patientProfiles', 'patientProfiles.userId', 'opening.userId')
    .select(({ eb, fn }) => [
      eb('adviserDoctorId', '=', item.authorId).as('isBound'),
      'finished',
      fn.min('askedAt').as('askedAt'),
      fn.min('understoodAt').as('understoodAt'),
      fn.countAll().as('count'),
    ])
    // All in a group are in one state, so its earliest times stand for everyone's.
    .groupBy(['isBound', 'finished'])
    .groupBy(sql`"askedAt" is null, "understoodAt" is null, "askedAt" < "understoodAt"`)
    .execute();
  const bound = await db
    .selectFrom('patientProfiles')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('adviserDoctorId', '=', item.authorId)
    .executeTakeFirst();

  const [totals, others] = [{ ...noLearners(), notOpened: bound.count }, noLearners()];
  for (const group of groups) {
    (group.isBound ? totals : others)[learnerState(group)] += group.count;
    if (group.isBound) totals.notOpened -= group.count;
  }
  return { totals, others };
}
