import { discard, enqueue } from './outbox';
import { listQuery, oneQuery } from './queries';

export const VITALS_LANE = 'vitals';

export const readingsQuery = (type, patientId) => listQuery('/vitals', { type, patientId });
export const latestReadingsQuery = () => oneQuery('/vitals/latest');
export const trendQuery = (type, days, patientId) =>
  oneQuery('/vitals/trend', { type, days, patientId });

const EDITABLE = ['systolic', 'diastolic', 'value', 'measuredAt', 'note'];

// `meta` holds the reading as it will be, and what the phone made of it, for lists and the banner.
const queue = (request, reading, assessment) =>
  enqueue({
    ...request,
    lane: VITALS_LANE,
    alsoRefresh: ['alerts'],
    meta: { reading, assessment },
  });

export const addReading = (reading, assessment) =>
  queue({ method: 'post', url: '/vitals', data: reading }, reading, assessment);

export function editReading(reading, assessment, before) {
  const changed = EDITABLE.filter((name) => (reading[name] ?? null) !== (before[name] ?? null));
  const data = Object.fromEntries(changed.map((name) => [name, reading[name]]));
  return queue({ method: 'patch', url: `/vitals/${reading.id}`, data }, reading, assessment);
}

// The new entry takes the place of the refused ones, so it carries every field.
export async function correctReading(reading, assessment, [first, ...later]) {
  const request = { method: first.method, url: first.url, data: reading, replaces: first.id };
  await queue(request, reading, assessment);
  await Promise.all(later.map(({ id }) => discard(id)));
}

export const deleteReading = ({ entry, refusals, ...reading }) =>
  queue({ method: 'delete', url: `/vitals/${reading.id}` }, { ...reading, deleted: true });
