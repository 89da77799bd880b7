import { discard, enqueue, useOutboxStore } from './outbox';
import { listQuery, oneQuery } from './queries';

export const VITALS_LANE = 'vitals';

export const readingsQuery = (type, patientId) => listQuery('/vitals', { type, patientId });
export const latestReadingsQuery = () => oneQuery('/vitals/latest');
export const trendQuery = (type, days, patientId) =>
  oneQuery('/vitals/trend', { type, days, patientId });

const EDITABLE = ['systolic', 'diastolic', 'value', 'measuredAt', 'note'];

const unsentFor = ({ id }) =>
  useOutboxStore
    .getState()
    .entries.filter(
      ({ lane, state, meta }) => lane === VITALS_LANE && state !== 'sent' && meta.reading.id === id,
    );

// The entry takes the place of the reading's unsent ones, so a value that was put right or deleted
// never leaves as it was. `meta` holds the reading as it will be, and what the phone made of it.
async function queue(request, reading, assessment) {
  const [first, ...later] = unsentFor(reading);
  await enqueue({
    url: `/vitals/${reading.id}`,
    ...request,
    lane: VITALS_LANE,
    alsoRefresh: ['alerts'],
    meta: { reading, assessment },
    replaces: first?.id,
  });
  await Promise.all(later.map(({ id }) => discard(id)));
}

export const addReading = (reading, assessment) =>
  queue({ method: 'post', url: '/vitals', data: reading }, reading, assessment);

export function editReading(reading, assessment, before) {
  const unsent = unsentFor(reading);
  // An unsent create may have arrived without our hearing of it, and PUT is right either way.
  if (unsent.some(({ method }) => method !== 'patch'))
    return queue({ method: 'put', data: reading }, reading, assessment);
  const isChanged = (name) =>
    (reading[name] ?? null) !== (before[name] ?? null) || unsent.some(({ data }) => name in data);
  const data = Object.fromEntries(EDITABLE.filter(isChanged).map((name) => [name, reading[name]]));
  return queue({ method: 'patch', data }, reading, assessment);
}

export const deleteReading = ({ entry, ...reading }) =>
  queue({ method: 'delete' }, { ...reading, deleted: true });
