import { formatLabValue } from '../../../../domain/labAssessment.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { formatDate } from '../../../services/dates';
import { colors } from '../../../theme';
import { countOf } from '../wording';

export function ReportCard({ report: { id, date, hospital, items, attachments } }) {
  const go = useGo();
  const contents = [
    items.length > 0 && countOf(items.length, 'result'),
    attachments.length > 0 && countOf(attachments.length, 'file'),
  ];
  const flagged = items.filter(({ level }) => level !== 'none');
  return (
    <Card onPress={() => go.to('LabReport', { id })}>
      <ListRow
        icon="description"
        title={formatDate(date)}
        detail={hospital}
        trailing={<Icon name="chevron-right" color={colors.muted} />}
      >
        <Text variant="muted">{contents.filter(Boolean).join(' · ')}</Text>
      </ListRow>
      {flagged.map((item) => (
        <Badge
          key={item.id}
          tone={item.level}
          label={`${item.critical ? 'Critical' : 'Needs attention'}: ${item.name} ${formatLabValue(item)}`}
        />
      ))}
    </Card>
  );
}
