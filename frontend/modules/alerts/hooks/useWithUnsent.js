import { formatVital } from '../../../../domain/vitals';
import { useOutbox } from '../../../services/outbox';

const onlyEditsNote = ({ method, data }) =>
  method === 'patch' && Object.keys(data).every((name) => name === 'note');

// Once the server has answered, its verdict replaces the phone's.
const isCritical = ({ meta, reply }) =>
  !meta.reading.deleted && (reply?.critical ?? meta.assessment.level === 'critical');

function alertOf({ id, state, meta: { reading, assessment } }) {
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
    measuredAt: reading.measuredAt,
  };
}

// Alerts for the critical readings in the outbox that `stored` does not hold yet, oldest first.
export function useUnsentAlerts(stored) {
  const entries = useOutbox('vitals').filter((entry) => !onlyEditsNote(entry));
  const lastOfEach = new Map(entries.map((entry) => [entry.meta.reading.id, entry]));
  const isStored = ({ sourceId, valueText }) =>
    stored.some(
      (alert) =>
        alert.sourceId === sourceId && alert.valueText === valueText && !alert.valueCorrected,
    );
  return [...lastOfEach.values()]
    .filter(isCritical)
    .map(alertOf)
    .filter((alert) => !isStored(alert));
}
