import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../services/dates';

const ICONS = {
  alert: 'warning',
  oldResults: 'history',
  unreachable: 'unsubscribe',
  application: 'how-to-reg',
  verification: 'verified-user',
  content: 'menu-book',
  recommendation: 'recommend',
  message: 'chat',
  answer: 'forum',
  medication: 'medication',
  dose: 'alarm',
  schedule: 'event',
};

export function NotificationCard({ notification, onPress }) {
  const { kind, title, body, createdAt, readAt } = notification;
  return (
    <Card onPress={onPress}>
      <ListRow icon={ICONS[kind] ?? 'notifications'} title={title}>
        {Boolean(body) && <Text>{body}</Text>}
        <Row wrap spread>
          <Text variant="muted">{formatMoment(createdAt)}</Text>
          {!readAt && (
            <Badge
              tone={kind === 'alert' ? 'critical' : 'advisory'}
              icon="mark-email-unread"
              label="Unread"
            />
          )}
        </Row>
      </ListRow>
    </Card>
  );
}
