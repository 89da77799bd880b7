import { useQuery } from '@tanstack/react-query';
import { bannerOf } from '../../../../domain/alerts';
import { unseenAlertsQuery } from '../../../services/alerts';
import { useUnsentAlerts } from './useUnsentAlerts';

export function useBanner() {
  const query = useQuery(unseenAlertsQuery());
  const { items: stored = [], total: storedTotal = 0 } = query.data ?? {};
  return { query, banner: bannerOf({ unsent: useUnsentAlerts(stored), stored, storedTotal }) };
}
