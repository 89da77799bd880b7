import { randomUUID } from 'node:crypto';
import { bp } from '../../../testing/readings.js';
import { PATIENTS } from '../support/cast.js';

const reading = (path, query = '') => ({
  route: `GET ${path}`,
  allow: ['patient', 'adviser'],
  request: ({ patient }) => ({ path: `${path}?patientId=${patient.id}${query}` }),
});

const changing = (method, body) => ({
  route: `${method} /vitals/:id`,
  allow: ['patient'],
  async request({ patient }) {
    const { id } = await patient.must.post('/vitals', bp(120, 80));
    return { path: `/vitals/${id}`, body };
  },
});

export default [
  reading('/vitals'),
  reading('/vitals/latest'),
  reading('/vitals/trend', '&type=bp'),
  { route: 'POST /vitals', allow: PATIENTS, request: () => ({ body: bp(120, 80) }) },
  {
    route: 'PUT /vitals/:id',
    allow: PATIENTS,
    request: () => ({ path: `/vitals/${randomUUID()}`, body: bp(120, 80) }),
  },
  changing('PATCH', { systolic: 125 }),
  changing('DELETE'),
];
