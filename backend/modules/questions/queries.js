import { ADVICE_LABEL } from '../../../domain/consultations.js';
import { notFound } from '../../http/errors.js';
import { attachmentsOf } from '../files/attachments.js';

const withAuthor = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll(table)
    .select(['displayName as authorName', 'deletedAt as authorDeletedAt']);

/** A hidden post is seen only by its author and by moderators. */
const visibleTo = (user) => (query) =>
  user.role === 'moderator'
    ? query
    : query.where((eb) => eb('hidden', '=', 0).or('authorId', '=', user.id));

export const questionsSeenBy = (db, user) => withAuthor(db, 'questions').$call(visibleTo(user));

export const findQuestion = (db, user, id) =>
  questionsSeenBy(db, user).where('questions.id', '=', id).executeTakeFirst();

export async function requireQuestion(db, user, id) {
  const question = await findQuestion(db, user, id);
  if (!question) throw notFound('This question is no longer shown.');
  return question;
}

export async function withImages(db, questions) {
  const ids = questions.map(({ id }) => id);
  const imagesById = await attachmentsOf(db, 'question', ids);
  return questions.map((question) => {
    const images = imagesById.get(question.id);
    return { ...question, images, imageKeys: images.map(({ key }) => key) };
  });
}

export const answersSeenBy = (db, user, questionId) =>
  withAuthor(db, 'answers')
    .leftJoin('doctorProfiles', 'doctorProfiles.userId', 'authorId')
    .leftJoin('helpfulVotes as vote', (join) =>
      join.onRef('answerId', '=', 'answers.id').on('vote.userId', '=', user.id),
    )
    .select(['role', 'verifyState', 'hospital', 'answerId as votedHelpful'])
    .where('questionId', '=', questionId)
    .$call(visibleTo(user));

/** The mark goes when a verification does; the label stays on whatever a doctor wrote. */
export function asAnswer(row) {
  const byVerifiedDoctor = row.verifyState === 'verified';
  return {
    ...row,
    byVerifiedDoctor,
    hospital: byVerifiedDoctor ? row.hospital : null,
    disclaimer: row.role === 'doctor' ? ADVICE_LABEL : null,
  };
}

export async function requireAnswer(db, user, questionId, id) {
  const row = await answersSeenBy(db, user, questionId)
    .where('answers.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('This answer is no longer shown.');
  return asAnswer(row);
}

export const addToAnswerCount = (trx, questionId, change) =>
  trx
    .updateTable('questions')
    .set((eb) => ({ answerCount: eb('answerCount', '+', change) }))
    .where('id', '=', questionId)
    .execute();
