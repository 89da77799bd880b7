import { publishItem } from '../../../testing/content.js';
import { DOCTORS, MEMBERS, PATIENTS } from '../support/cast.js';

const draft = (doctor, kind = 'article') =>
  doctor.must.post('/content', { kind, title: 'Draft', body: 'Text' });
const videoDraft = (doctor) => draft(doctor, 'video');

function row(route, allow, make, extra = () => ({})) {
  const request = async (cast) => {
    const { id } = await make(cast.adviser);
    return { path: route.split(' ')[1].replace(':id', id), ...extra(cast) };
  };
  return { route, allow, request };
}

const captions = { name: 'a.srt', bytes: '1\n00:00:00,000 --> 00:00:01,000\nHello\n' };

export default [
  { route: 'GET /content', allow: MEMBERS },
  { route: 'GET /content/unread', allow: PATIENTS },
  { route: 'POST /content', allow: DOCTORS, request: () => ({ body: { kind: 'article' } }) },
  { route: 'POST /content', allow: PATIENTS, request: () => ({ body: { kind: 'experience' } }) },
  row('GET /content/:id', MEMBERS, publishItem),
  row('GET /content/:id', ['adviser'], draft),
  row('PATCH /content/:id', ['adviser'], publishItem, () => ({ body: { version: 1 } })),
  row('DELETE /content/:id', ['adviser'], publishItem),
  row('POST /content/:id/publish', ['adviser'], draft),
  row('POST /content/:id/unpublish', ['adviser'], publishItem),
  row('PUT /content/:id/captions', ['adviser'], videoDraft, () => ({ file: captions })),
  row('DELETE /content/:id/captions', ['adviser'], videoDraft),
  row('PUT /content/:id/progress', MEMBERS, publishItem, () => ({
    body: { position: 0, at: null },
  })),
  row('PUT /content/:id/understood', PATIENTS, publishItem),
  row('PUT /content/:id/saved', MEMBERS, publishItem),
  row('DELETE /content/:id/saved', MEMBERS, publishItem),
  row('POST /content/:id/recommendations', ['adviser'], publishItem, ({ patient }) => ({
    body: { patientIds: [patient.id] },
  })),
  row('GET /content/:id/learners', ['adviser'], publishItem),
];
