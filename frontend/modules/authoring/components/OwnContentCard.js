import { CONTENT_KINDS } from '../../../../domain/contentKinds.js';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useGo } from '../../../navigation/useGo';
import { formatDay } from '../../../services/dates';
import { KIND_ICONS } from '../../content/labels';

function statusOf({ hidden, publishedAt }) {
  if (hidden) return { tone: 'error', icon: 'visibility-off', label: 'Hidden by moderation' };
  return publishedAt
    ? { tone: 'good', label: 'Published' }
    : { tone: 'advisory', icon: 'edit', label: 'Draft' };
}

export function OwnContentCard({ item }) {
  const go = useGo();
  const { id, kind, title, publishedAt, hidden, updatedAt } = item;
  return (
    <Card>
      <ListRow
        icon={KIND_ICONS[kind]}
        title={title || 'Untitled'}
        detail={`${CONTENT_KINDS[kind]} · ${formatDay(updatedAt)}`}
        onPress={() => go.to('ContentEditor', { id })}
      >
        <Badge {...statusOf(item)} />
      </ListRow>
      {publishedAt && !hidden && (
        <Row wrap gap="xs">
          <Button
            variant="text"
            icon="visibility"
            label="View"
            onPress={() => go.to('Content', { id })}
          />
          <Button
            variant="text"
            icon="recommend"
            label="Recommend"
            onPress={() => go.to('Recommend', { contentId: id })}
          />
          <Button
            variant="text"
            icon="insights"
            label="Who has learned it"
            onPress={() => go.to('Learners', { id })}
          />
        </Row>
      )}
    </Card>
  );
}
