import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readingsWithChanges } from '../../../../domain/vitalTrends';
import { readableData } from '../../../components/QueryState';
import { useOutbox } from '../../../services/outbox';
import { itemsOf } from '../../../services/queries';
import { latestReadingsQuery, readingsQuery, VITALS_LANE } from '../../../services/vitals';

function changeOf(entry, earlier) {
  const { reading, assessment } = entry.meta;
  const critical = assessment ? assessment.level === 'critical' : reading.critical;
  // The first refusal is the cause of any later one, so it is the one to show.
  return {
    ...reading,
    critical,
    ...entry.reply,
    entry: isRefused(earlier) ? earlier.entry : entry,
  };
}

// Each reading that the outbox is adding, editing or deleting, as it will be, with its `entry`.
export function useChangedReadings(type) {
  const entries = useOutbox(VITALS_LANE);
  return useMemo(() => {
    const byId = new Map();
    for (const entry of entries) {
      const { id } = entry.meta.reading;
      byId.set(id, changeOf(entry, byId.get(id)));
    }
    return [...byId.values()].filter((reading) => !type || reading.type === type);
  }, [entries, type]);
}

export const isRefused = (reading) => reading?.entry?.state === 'failed';
export const counts = (reading) => !reading.deleted && !isRefused(reading);

// Every reading of one type, newest first, with unsent changes.
export function useReadings(type, patientId) {
  const query = useInfiniteQuery(readingsQuery(type, patientId));
  const changes = useChangedReadings(type);
  const readings = readingsWithChanges(itemsOf(readableData(query)), changes);
  return {
    query,
    readings: readings.filter((each) => !each.deleted || each.entry.state !== 'sent'),
  };
}

// The newest stored reading of each type and the unsent ones, newest first.
export function useRecentReadings() {
  const query = useQuery(latestReadingsQuery());
  const changes = useChangedReadings().filter((reading) => !isRefused(reading));
  return { query, readings: readingsWithChanges(query.data?.items ?? [], changes).filter(counts) };
}
