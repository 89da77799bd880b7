import { answer, ask, questionFields } from '../../../testing/posts.js';
import { DOCTORS, MEMBERS, PATIENTS } from '../support/cast.js';

const onQuestion =
  (channel, rest = '', body) =>
  async (cast) => {
    cast[channel] ??= await ask(cast.patient, { channel });
    return { path: `/questions/${cast[channel].id}${rest}`, body };
  };

const vote = (method) => ({
  route: `${method} /questions/:id/answers/:answerId/helpful`,
  allow: [...PATIENTS, 'otherDoctor'],
  async request(cast) {
    cast.answer ??= await answer(cast.adviser, await ask(cast.patient));
    return { path: `/questions/${cast.answer.questionId}/answers/${cast.answer.id}/helpful` };
  },
});

const answering = (channel, allow) => ({
  route: 'POST /questions/:id/answers',
  allow,
  request: onQuestion(channel, '/answers', { body: 'An answer' }),
});

export default [
  { route: 'POST /questions', allow: PATIENTS, request: () => ({ body: questionFields() }) },
  { route: 'GET /questions', allow: MEMBERS },
  { route: 'GET /questions/:id', allow: MEMBERS, request: onQuestion('community') },
  {
    route: 'GET /questions/:id/answers',
    allow: MEMBERS,
    request: onQuestion('community', '/answers'),
  },
  answering('community', [...PATIENTS, ...DOCTORS]),
  answering('specialist', DOCTORS),
  vote('PUT'),
  vote('DELETE'),
];
