import { consult } from '../../../testing/posts.js';
import { DOCTORS, PATIENTS } from '../support/cast.js';

// The thread is with the other doctor, so that the adviser is shown to be kept out of it.
const inThread = (method, rest = '') => ({
  route: `${method} /consultations/:id${rest}`,
  allow: ['patient', 'otherDoctor'],
  async request(cast) {
    cast.consultation ??= await consult(cast.patient, cast.otherDoctor);
    return { path: `/consultations/${cast.consultation.id}${rest}` };
  },
});

export default [
  {
    route: 'POST /consultations',
    allow: ['patient'],
    request: ({ adviser }) => ({ body: { doctorId: adviser.id, question: 'May I travel?' } }),
  },
  { route: 'GET /consultations', allow: [...PATIENTS, ...DOCTORS] },
  inThread('GET'),
  inThread('GET', '/messages'),
  inThread('POST', '/close'),
];
