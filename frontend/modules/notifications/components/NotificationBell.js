import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { IconButton } from '../../../components/Button';
import { useGo } from '../../../navigation/useGo';
import { unreadCountQuery } from '../../../services/notifications';

export function NotificationBell() {
  const go = useGo();
  const { data: unread = 0 } = useQuery(unreadCountQuery());
  return (
    <IconButton
      icon={unread ? 'notifications' : 'notifications-none'}
      label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
      onPress={() => go.to('Notifications')}
    >
      {unread > 0 && (
        <Badge aria-hidden size={22} style={styles.count}>
          {unread > 99 ? '99+' : unread}
        </Badge>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: 0, right: 0, fontSize: 13, fontWeight: '700' },
});
