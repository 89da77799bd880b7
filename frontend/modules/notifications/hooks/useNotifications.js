import { useInfiniteQuery } from '@tanstack/react-query';
import { openLink } from '../../../navigation/links';
import { markRead, notificationsQuery } from '../../../services/notifications';

export function useNotifications() {
  const query = useInfiniteQuery(notificationsQuery());
  function open({ id, link, readAt }) {
    // Offline it still opens, and stays unread.
    if (!readAt) markRead(id).catch(() => {});
    if (link) openLink(link);
  }
  return { query, open, unread: query.data?.pages[0].unread ?? 0 };
}
