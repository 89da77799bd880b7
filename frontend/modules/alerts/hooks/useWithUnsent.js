import { ageOf, isWithdrawn } from '../../../../domain/alerts';
import { formatVital } from '../../../../domain/vitals';
import { useOutbox } from '../../../services/outbox';

const onlyEditsNote = ({ method, data }) =>
  method === 'patch' && Object.keys(data).every((name) => name === 'note');

// Once the server has answered, its verdict replaces the phone's.
const isCritical = ({ meta, reply }) =>
  !meta.reading.deleted && (reply?.critical ?? meta.assessment.level === 'critical');

function alertOf({ id, state, meta: { reading, assessment } }) {
  const { measuredAt } = reading;
  return {
    id,
    onPhone: true,
    unsent: state !== 'sent',
    state: 'open',
    sourceType: 'vital',
    sourceId: reading.id,
    tag: reading.type,
    summary: assessment.summary,
    valueText: formatVital(reading),
    measuredAt,
    routineHaemodialysis: assessment.onHaemodialysis,
    ...ageOf({ measuredAt, latestAt: assessment.latestAt }, { now: Date.now() }),
  };
}

// A stored alert as an entry will leave it. One for a new critical value takes its place.
function afterEntry(alert, entry) {
  if (!entry || entry.state === 'failed' || isWithdrawn(alert)) return [alert];
  const { reading } = entry.meta;
  // The server has judged this very value, with more history than the phone may hold.
  if (!reading.deleted && alert.valueText === formatVital(reading)) return [alert];
  if (isCritical(entry)) return [];
  const marks = reading.deleted
    ? { sourceDeleted: true }
    : { valueCorrected: true, correctedValue: formatVital(reading) };
  return [{ ...alert, ...marks, unsent: entry.state === 'pending' }];
}

// The `stored` alerts with what the outbox adds to them and changes. Its own come first, newest first.
export function useWithUnsent(stored) {
  const entries = useOutbox('vitals').filter((entry) => !onlyEditsNote(entry));
  const lastOfEach = new Map(entries.map((entry) => [entry.meta.reading.id, entry]));
  const isStored = ({ sourceId, valueText }) =>
    stored.some(
      (alert) =>
        alert.sourceId === sourceId && alert.valueText === valueText && !alert.valueCorrected,
    );
  const onPhone = [...lastOfEach.values()].filter(isCritical).map(alertOf);
  return [
    ...onPhone.filter((alert) => !isStored(alert)).reverse(),
    ...stored.flatMap((alert) => afterEntry(alert, lastOfEach.get(alert.sourceId))),
  ];
}
