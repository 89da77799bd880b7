import { useInfiniteQuery } from '@tanstack/react-query';
import { readableData } from '../../../components/QueryState';
import { alertsQuery } from '../../../services/alerts';
import { itemsOf } from '../../../services/queries';
import { useWithUnsent } from './useWithUnsent';

export function useAlerts(patientId) {
  const query = useInfiniteQuery(alertsQuery(patientId));
  return { query, alerts: useWithUnsent(itemsOf(readableData(query))) };
}
