import { useQuery } from '@tanstack/react-query';
import { rangeStart, trendOf, trendWithChanges } from '../../../../domain/vitalTrends';
import { readableData } from '../../../components/QueryState';
import { trendQuery } from '../../../services/vitals';
import { isRefused, useChangedReadings } from './useReadings';

export function useTrend(type, days, patientId) {
  const query = useQuery(trendQuery(type, days, patientId));
  const changes = useChangedReadings(type).filter((reading) => !isRefused(reading));
  const stored = readableData(query) ?? trendOf([]);
  return { query, trend: trendWithChanges(stored, changes, rangeStart(days, Date.now())) };
}
