import { uploadAll } from './files';
import { change, listQuery, oneQuery } from './queries';
import { requireConnection } from './connection';

export const questionsQuery = (filters) => listQuery('/questions', { limit: 20, ...filters });
export const questionQuery = (id) => oneQuery(`/questions/${id}`);
export const answersQuery = (id) => listQuery(`/questions/${id}/answers`);

export async function askQuestion({ images, ...question }) {
  requireConnection('Posting');
  return change('post', '/questions', { ...question, imageKeys: await uploadAll(images) });
}

export function answerQuestion(questionId, answer) {
  requireConnection('Posting');
  return change('post', `/questions/${questionId}/answers`, answer);
}

export const setHelpful = ({ id, questionId }, helpful) =>
  change(helpful ? 'put' : 'delete', `/questions/${questionId}/answers/${id}/helpful`);
