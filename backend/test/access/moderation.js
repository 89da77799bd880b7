import { ask } from '../../../testing/posts.js';
import { DOCTORS } from '../support/cast.js';

const aboutNewPost = (rest) => async (cast) => ({
  body: { targetType: 'question', targetId: (await ask(cast.patient)).id, ...rest },
});

export default [
  {
    route: 'POST /reports',
    allow: ['otherPatient', ...DOCTORS],
    request: aboutNewPost({ reason: 'Spam' }),
  },
  { route: 'GET /reports', allow: ['moderator'] },
  {
    route: 'POST /reports/decisions',
    allow: ['moderator'],
    request: aboutNewPost({ hidden: true }),
  },
];
