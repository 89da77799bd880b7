import { highPressure } from '../../../testing/criticalValues.js';
import { DOCTORS } from '../support/cast.js';

export default [
  { route: 'POST /alerts/test-message', allow: DOCTORS },
  {
    route: 'GET /alerts',
    allow: ['patient', 'adviser'],
    request: ({ patient }) => ({ path: `/alerts?patientId=${patient.id}` }),
  },
  {
    route: 'POST /alerts/:id/acknowledge',
    allow: ['patient', 'adviser'],
    async request({ patient }) {
      await patient.must.post('/vitals', highPressure());
      const { items } = await patient.must.get('/alerts');
      return { path: `/alerts/${items[0].id}/acknowledge` };
    },
  },
];
