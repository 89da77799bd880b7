import { DOCTORS, PATIENTS } from '../support/cast.js';

export default [
  {
    route: 'DELETE /me',
    allow: [...PATIENTS, ...DOCTORS, 'pendingDoctor', 'newcomer'],
    fresh: true,
  },
];
