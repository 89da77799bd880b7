import { doseKey } from '../../../domain/doses.js';
import { doseLogsQuery } from '../../services/medications';
import { useOutboxStore } from '../../services/outbox';
import { queryClient } from '../../services/queries';

// The server's logs with the outbox's on top. A refused one counts: the dose was still taken.
export function withQueuedLogs(logs, entries) {
  const byDose = new Map(logs.map((log) => [doseKey(log), log]));
  for (const { method, meta, data, reply } of entries) {
    if (method === 'delete') byDose.delete(doseKey(meta));
    else byDose.set(doseKey(meta), reply ?? { ...meta, ...data });
  }
  return [...byDose.values()];
}

// If the connection drops between a send and the next read, a taken dose must not look due again.
export function keepSentLogs() {
  return useOutboxStore.subscribe(({ entries }, before) => {
    const justSent = entries.filter(
      (entry) =>
        entry.lane === 'doses' && entry.state === 'sent' && !before.entries.includes(entry),
    );
    if (justSent.length === 0) return;
    queryClient.setQueryData(
      doseLogsQuery().queryKey,
      (page) => page && { ...page, items: withQueuedLogs(page.items, justSent) },
    );
  });
}
