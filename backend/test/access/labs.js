import { addReport, dateDaysAgo, labItem } from '../../../testing/labs.js';
import { PATIENTS } from '../support/cast.js';

const READERS = ['patient', 'adviser'];
const items = [labItem('potassium', 4.4)];

const reportPath = async ({ patient }) => `/labs/${(await addReport(patient, 0, items)).id}`;

export default [
  {
    route: 'POST /labs',
    allow: PATIENTS,
    request: () => ({ body: { date: dateDaysAgo(0), items } }),
  },
  ...['/labs', '/labs/tests', '/labs/results', '/labs/series'].map((path) => ({
    route: `GET ${path}`,
    allow: READERS,
    request: ({ patient }) => ({ path: `${path}?patientId=${patient.id}&test=potassium` }),
  })),
  {
    route: 'GET /labs/:id',
    allow: READERS,
    request: async (cast) => ({ path: await reportPath(cast) }),
  },
  {
    route: 'PATCH /labs/:id',
    allow: ['patient'],
    request: async (cast) => ({ path: await reportPath(cast), body: { hospital: 'Example' } }),
  },
  {
    route: 'DELETE /labs/:id',
    allow: ['patient'],
    request: async (cast) => ({ path: await reportPath(cast) }),
  },
  {
    route: 'GET /files/:key',
    allow: READERS,
    async request({ patient }) {
      const { key } = await patient.must.upload();
      await addReport(patient, 0, items, { attachmentKeys: [key] });
      return { path: `/files/${key}` };
    },
  },
];
