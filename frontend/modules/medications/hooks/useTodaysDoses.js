import { useQuery } from '@tanstack/react-query';
import { deviceClock } from '../../../../domain/calendar.js';
import { doseKey, todaysDoses } from '../../../../domain/doses.js';
import { useNow } from '../../../hooks/useNow';
import { doseLogsQuery } from '../../../services/medications';
import { useOutbox } from '../../../services/outbox';
import { withQueuedLogs } from '../doseLogs';

const TICK_MS = 10_000;

// No doses until the logs have loaded: without them, a taken dose would look due.
export function useTodaysDoses(medications) {
  const query = useQuery(doseLogsQuery());
  const entries = useOutbox('doses');
  const now = useNow(TICK_MS);
  if (!query.data || !medications) return { query, now, doses: [] };

  const latestEntries = new Map(entries.map((entry) => [doseKey(entry.meta), entry]));
  const logs = withQueuedLogs(query.data.items, entries);
  const doses = todaysDoses(medications, logs, now, deviceClock).map((dose) => ({
    ...dose,
    entry: latestEntries.get(doseKey(dose.log ?? dose)),
  }));
  return { query, now, doses };
}
