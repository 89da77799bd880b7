import { useQuery } from '@tanstack/react-query';
import { bannerOf, isCalm } from '../../../../domain/alerts';
import { unseenAlertsQuery } from '../../../services/alerts';
import { useWithUnsent } from './useWithUnsent';

// `raised` is the `alert` that a save has just raised. It stands in until the alerts have been read
// since `at`.
export function useBanner(raised) {
  const query = useQuery(unseenAlertsQuery());
  const { items = [], total = 0, calm = 0 } = query.data ?? {};
  const notes = calm - items.filter(isCalm).length;
  const unlisted = { notes, warnings: total - items.length - notes };

  const known = useWithUnsent(items);
  const standIn = query.dataUpdatedAt < raised?.at && raised.alert;
  const alerts = standIn
    ? [standIn, ...known.filter(({ sourceId }) => sourceId !== standIn.sourceId)]
    : known;
  return { query, banner: bannerOf(alerts, unlisted) };
}
