import { historyKindOf } from '../../../../domain/history.js';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OutboxStatus } from '../../../components/OutboxStatus';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../services/dates';

const ICONS = {
  diagnosis: 'assignment',
  hospitalization: 'local-hospital',
  dialysisStart: 'water-drop',
  surgery: 'healing',
  transplant: 'volunteer-activism',
  biopsy: 'biotech',
  other: 'event-note',
};

export function HistoryEventCard({ event, onEdit }) {
  const { kind, date, title, notes, entry } = event;
  const deleting = entry?.method === 'delete';
  const edit = deleting ? undefined : onEdit;
  return (
    <Card>
      <ListRow
        icon={ICONS[kind]}
        title={title}
        detail={`${formatDate(date)} · ${deleting ? 'To be deleted' : historyKindOf(kind).label}`}
        onPress={edit}
      >
        {Boolean(notes) && <Text>{notes}</Text>}
      </ListRow>
      <OutboxStatus entry={entry} onCorrect={edit} />
    </Card>
  );
}
