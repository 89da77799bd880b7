import { useQuery } from '@tanstack/react-query';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { useSteadyRows } from '../../../components/taps/useSteadyRows';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { openAlertsQuery } from '../../../services/alerts';
import { AlertCard } from '../../alerts/components/AlertCard';

// The most urgent few, of one patient or of all. `folded` leaves only their count.
export function OpenAlerts({ limit, patientId, folded }) {
  const query = useQuery(openAlertsQuery(limit, patientId));
  const go = useGo();
  const openAll = () => go.to('Alerts', { patientId });
  const total = query.data?.total ?? 0;
  const rows = useSteadyRows({
    query,
    items: query.data?.items ?? [],
    renderItem: (alert) => <AlertCard alert={alert} named={!patientId} />,
  });
  return (
    <>
      <Row wrap spread>
        <Text variant="heading">{total > 0 ? `Open alerts (${total})` : 'Open alerts'}</Text>
        <Button variant="text" label="All alerts" onPress={openAll} />
      </Row>
      <QueryState query={query}>
        {({ items }) =>
          !folded && (
            <>
              {rows.map(({ view }) => view)}
              {rows.length === 0 && <Notice icon="done-all" message="No open alerts." />}
              {total > items.length && (
                <Button
                  variant="outlined"
                  label={`See ${total - items.length} more`}
                  onPress={openAll}
                />
              )}
            </>
          )
        }
      </QueryState>
    </>
  );
}
