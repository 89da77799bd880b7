import { daysFromNow, tacrolimus } from '../../../testing/dailyCare.js';
import { DOCTORS, PATIENTS } from '../support/cast.js';

const RECORD_READERS = ['patient', 'adviser'];

// It has ended, so that the many calls here never fill the patient's list.
const addOrder = ({ adviser, patient }) =>
  adviser.must.post(
    '/medications',
    tacrolimus({ patientId: patient.id, endDate: daysFromNow(-2) }),
  );

const onOrder = (route, allow, body) => ({
  route,
  allow,
  async request(cast) {
    const { id } = await addOrder(cast);
    const path = route.split(' ')[1].replace(/:id|:medicationId/, id);
    return { path: path.replace(':date/:slot', `${daysFromNow(0)}/08:00`), body };
  },
});

const list = (path) => ({
  route: `GET ${path}`,
  allow: RECORD_READERS,
  request: ({ patient }) => ({ path: `${path}?patientId=${patient.id}` }),
});

export default [
  list('/medications'),
  list('/doses'),
  {
    route: 'POST /medications',
    allow: RECORD_READERS,
    request: ({ patient }) => ({ body: tacrolimus({ patientId: patient.id }) }),
  },
  onOrder('GET /medications/:id', RECORD_READERS),
  onOrder('GET /medications/:id/changes', RECORD_READERS),
  onOrder('PATCH /medications/:id', ['adviser'], { version: 1, dose: 3 }),
  onOrder('POST /medications/:id/stop', ['adviser'], { version: 1 }),
  onOrder('PUT /doses/:medicationId/:date/:slot', ['patient'], { state: 'taken' }),
  onOrder('DELETE /doses/:medicationId/:date/:slot', ['patient']),
  {
    route: 'GET /drug-labels',
    allow: [...PATIENTS, ...DOCTORS],
    request: () => ({ path: '/drug-labels?name=tacrolimus' }),
  },
];
