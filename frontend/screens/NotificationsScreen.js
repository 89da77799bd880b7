import { ActionButton } from '../components/ActionButton';
import { PagedList } from '../components/PagedList';
import { NotificationCard } from '../modules/notifications/components/NotificationCard';
import { PermissionNotice } from '../modules/notifications/components/PermissionNotice';
import { useNotifications } from '../modules/notifications/hooks/useNotifications';
import { markAllRead } from '../services/notifications';

export function NotificationsScreen() {
  const { query, open, unread } = useNotifications();
  return (
    <PagedList
      query={query}
      header={
        <>
          <PermissionNotice />
          {unread > 0 && (
            <ActionButton
              variant="outlined"
              icon="done-all"
              label="Mark all as read"
              action={markAllRead}
            />
          )}
        </>
      }
      empty={{
        icon: 'notifications-none',
        message: 'Alerts, replies and reminders will appear here.',
      }}
      renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
    />
  );
}
