import { highPressure } from '../../../testing/criticalValues.js';

export default [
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
