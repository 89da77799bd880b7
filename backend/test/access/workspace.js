import { DOCTORS } from '../support/cast.js';

export default [
  { route: 'GET /patients', allow: DOCTORS },
  {
    route: 'GET /patients/:id',
    allow: ['adviser'],
    request: ({ patient }) => ({ path: `/patients/${patient.id}` }),
  },
];
