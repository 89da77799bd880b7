import { clinicSession, daysFromNow } from '../../../testing/dailyCare.js';
import { DOCTORS, MEMBERS } from '../support/cast.js';

let daysUsed = 0;
const onAFreeDay = () => clinicSession({ date: daysFromNow((daysUsed += 1)) });

const onSession = (route, body) => ({
  route,
  allow: ['adviser'],
  async request({ adviser }) {
    const { id } = await adviser.must.post('/schedule', onAFreeDay());
    return { path: route.split(' ')[1].replace(':id', id), body };
  },
});

export default [
  { route: 'GET /schedule', allow: MEMBERS },
  { route: 'POST /schedule', allow: DOCTORS, request: () => ({ body: onAFreeDay() }) },
  onSession('PATCH /schedule/:id', { location: 'Room 5' }),
  onSession('POST /schedule/:id/cancel'),
];
