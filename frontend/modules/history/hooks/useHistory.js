import { useInfiniteQuery } from '@tanstack/react-query';
import { readableData } from '../../../components/QueryState';
import { historyQuery } from '../../../services/history';
import { useOutbox } from '../../../services/outbox';
import { itemsOf } from '../../../services/queries';

function withQueued(events, entries) {
  const byId = new Map(events.map((event) => [event.id, event]));
  for (const entry of entries) {
    const { id } = entry.meta;
    const event = { ...byId.get(id), ...entry.data, id, entry };
    // A deletion stays on show, marked, until the server has it.
    const isGone = entry.method === 'delete' && (entry.state === 'sent' || !event.date);
    if (isGone) byId.delete(id);
    else byId.set(id, event);
  }
  return [...byId.values()].sort((a, b) => b.date.localeCompare(a.date));
}

// Newest first. An event with an unsent change has its outbox `entry`.
export function useHistory(patientId) {
  const query = useInfiniteQuery(historyQuery(patientId));
  const entries = useOutbox('history');
  return { query, events: withQueued(itemsOf(readableData(query)), entries) };
}
