import { useQuery } from '@tanstack/react-query';
import { assessVital, formatVital, VITALS } from '../../../../domain/vitals';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { formatMoment } from '../../../services/dates';
import { oneQuery } from '../../../services/queries';

export function LatestVitals({ patientId }) {
  const query = useQuery(oneQuery('/vitals/latest', { patientId }));
  const go = useGo();
  const row = (reading) => (
    <ListRow
      key={reading.id}
      title={`${VITALS[reading.type].label} ${formatVital(reading)}`}
      detail={formatMoment(reading.measuredAt)}
      onPress={() => go.to('Trends', { type: reading.type, patientId })}
    >
      {reading.critical && <Badge tone="critical" label="Critical" />}
      {assessVital(reading).level === 'advisory' && <Badge tone="advisory" label="Low" />}
    </ListRow>
  );
  return (
    <Card title="Latest vitals" icon="monitor-heart">
      <QueryState query={query}>
        {({ items }) => (items.length > 0 ? items.map(row) : <Text>No readings yet.</Text>)}
      </QueryState>
    </Card>
  );
}
