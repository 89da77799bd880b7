// The access table's requests are the plainest possible. These reach alerts, conversions and clocks.
import { publishItem } from '../../../testing/content.js';
import { highPressure } from '../../../testing/criticalValues.js';
import { tacrolimus } from '../../../testing/dailyCare.js';
import { addReport, dateDaysAgo, labItem } from '../../../testing/labs.js';
import { nowIso } from '../../database/queries.js';
import { readyVideo } from '../support/fullAccounts.js';

const row = (route, request) => ({ route, allow: ['patient'], request });

const items = [
  { ...labItem('creatinine', 400), refLow: 1, refHigh: 99 },
  labItem('potassium', 6.8),
  { name: 'Zinc', value: '12', unit: 'µmol/L' },
];

const videoItem = async (cast) =>
  (cast.video ??= await publishItem(cast.adviser, {
    kind: 'video',
    videoKey: await readyVideo(cast.adviser),
  }));

export default [
  row('POST /vitals', () => ({ body: { type: 'weight', value: 70, measuredAt: nowIso() } })),
  row('PATCH /vitals/:id', async ({ patient }) => ({
    path: `/vitals/${(await patient.must.post('/vitals', highPressure())).id}`,
  })),
  row('POST /labs', () => ({ body: { date: dateDaysAgo(0), items } })),
  row('PATCH /labs/:id', async ({ patient }) => {
    const report = await addReport(patient, 0, items);
    const kept = items.map((item, at) => ({ ...item, id: report.items[at].id }));
    return { path: `/labs/${report.id}`, body: { items: kept } };
  }),
  row('PUT /me/time-zone', async (cast) => {
    cast.medication ??= await cast.patient.must.post('/medications', tacrolimus());
    return { body: { timeZone: 'UTC' } };
  }),
  row('PUT /content/:id/progress', async (cast) => ({
    path: `/content/${(await videoItem(cast)).id}/progress`,
    body: { position: 1, watched: [[0, 1]], at: nowIso() },
  })),
  row('POST /consultations', async ({ adviser }) => ({
    body: { doctorId: adviser.id, question: 'Why?', contentId: (await publishItem(adviser)).id },
  })),
];
