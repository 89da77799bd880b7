import { newIdentity } from '../../../testing/people.js';
import { DOCTORS, EVERYONE, PATIENTS, SIGNED_IN } from '../support/cast.js';

export default [
  { route: 'GET /health', allow: EVERYONE },
  { route: 'GET /openapi.json', allow: EVERYONE },
  {
    route: 'POST /auth/request-code',
    allow: EVERYONE,
    request: () => ({ body: { identity: newIdentity() } }),
  },
  {
    route: 'POST /auth/verify-code',
    allow: EVERYONE,
    async request({ anonymous, people }) {
      const identity = newIdentity();
      await anonymous.must.post('/auth/request-code', { identity });
      return { body: { identity, code: await people.codeFor(identity) } };
    },
  },
  { route: 'POST /auth/sign-out', allow: SIGNED_IN, fresh: true },
  { route: 'GET /me', allow: SIGNED_IN },
  {
    route: 'PUT /me/role',
    allow: SIGNED_IN.filter((role) => role !== 'moderator'),
    request: (_cast, caller) => ({
      body: { role: caller.profile?.hospital ? 'doctor' : 'patient' },
    }),
    fresh: true,
  },
  {
    route: 'PUT /me/patient-profile',
    allow: PATIENTS,
    request: ({ patient }) => ({ body: patient.profile }),
  },
  {
    route: 'PUT /me/doctor-profile',
    allow: [...DOCTORS, 'pendingDoctor'],
    request: ({ adviser }, caller) => ({ body: { ...adviser.profile, ...caller.profile } }),
  },
  {
    route: 'PUT /me/time-zone',
    allow: SIGNED_IN,
    request: () => ({ body: { timeZone: 'Europe/Berlin' } }),
  },
];
