import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../services/dates';
import { describeChange, formatRounded, NOT_CHECKED } from '../wording';
import { StatusBadge } from './StatusBadge';

export function LatestResult({ test: { latest, unit, change, checked } }) {
  return (
    <Stack gap="xs">
      <Row wrap spread>
        <Text variant="figure">{formatRounded(latest, unit)}</Text>
        <StatusBadge result={latest} />
      </Row>
      {Boolean(latest.category) && <Text>Category {latest.category}</Text>}
      <Text variant="muted">Latest, on {formatDate(latest.date)}</Text>
      {change && <Text>{describeChange(change, unit)}</Text>}
      {!checked && <Text variant="muted">{NOT_CHECKED}</Text>}
    </Stack>
  );
}
