import { useInfiniteQuery } from '@tanstack/react-query';
import { readableData } from '../../../components/QueryState';
import { alertsQuery } from '../../../services/alerts';
import { itemsOf } from '../../../services/queries';
import { useUnsentAlerts } from './useUnsentAlerts';

export function useAlerts(patientId) {
  const query = useInfiniteQuery(alertsQuery(patientId));
  const stored = itemsOf(readableData(query));
  return { query, alerts: [...useUnsentAlerts(stored).reverse(), ...stored] };
}
