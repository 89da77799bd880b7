import { DOCTORS, MEMBERS, PATIENTS } from '../support/cast.js';

const followPath = ({ otherDoctor }) => ({ path: `/doctors/${otherDoctor.id}/follow` });

const decision = (action, allow) => ({
  route: `POST /adviser-applications/:id/${action}`,
  allow,
  fresh: true,
  async request(cast) {
    const body = { doctorId: cast.otherDoctor.id };
    cast.pending ??= await cast.otherPatient.must.post('/adviser-applications', body);
    return { path: `/adviser-applications/${cast.pending.id}/${action}` };
  },
});

export default [
  { route: 'GET /doctors', allow: MEMBERS },
  {
    route: 'GET /doctors/:id',
    allow: MEMBERS,
    request: ({ adviser }) => ({ path: `/doctors/${adviser.id}` }),
  },
  { route: 'PUT /doctors/:id/follow', allow: PATIENTS, request: followPath },
  { route: 'DELETE /doctors/:id/follow', allow: PATIENTS, request: followPath },
  { route: 'GET /adviser-applications', allow: [...PATIENTS, ...DOCTORS] },
  {
    route: 'POST /adviser-applications',
    allow: PATIENTS,
    fresh: true,
    async request({ patient, adviser, binding }, caller) {
      if (caller === patient) await patient.must.post(`/adviser-applications/${binding.id}/end`);
      return { body: { doctorId: adviser.id, message: 'Hello' } };
    },
  },
  decision('accept', ['otherDoctor']),
  decision('decline', ['otherDoctor']),
  decision('withdraw', ['otherPatient']),
  {
    route: 'POST /adviser-applications/:id/end',
    allow: ['patient', 'adviser'],
    fresh: true,
    request: ({ binding }) => ({ path: `/adviser-applications/${binding.id}/end` }),
  },
];
