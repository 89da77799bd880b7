import { biopsy } from '../../../testing/dailyCare.js';
import { PATIENTS } from '../support/cast.js';

const onEvent = (method, body) => ({
  route: `${method} /history/:id`,
  allow: ['patient'],
  async request({ patient }) {
    const { id } = await patient.must.post('/history', biopsy());
    return { path: `/history/${id}`, body };
  },
});

export default [
  {
    route: 'GET /history',
    allow: ['patient', 'adviser'],
    request: ({ patient }) => ({ path: `/history?patientId=${patient.id}` }),
  },
  { route: 'POST /history', allow: PATIENTS, request: () => ({ body: biopsy() }) },
  onEvent('PATCH', { title: 'Second biopsy' }),
  onEvent('DELETE'),
];
