import { SIGNED_IN } from '../support/cast.js';

export default [
  { route: 'GET /notifications', allow: SIGNED_IN },
  { route: 'POST /notifications/read', allow: SIGNED_IN },
  {
    route: 'POST /notifications/:id/read',
    allow: ['patient'],
    async request({ patient }) {
      const { items } = await patient.must.get('/notifications');
      return { path: `/notifications/${items[0].id}/read` };
    },
  },
];
