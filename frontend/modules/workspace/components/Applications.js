import { useInfiniteQuery } from '@tanstack/react-query';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { ShowMore } from '../../../components/ShowMore';
import { useSteadyRows } from '../../../components/taps/useSteadyRows';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../services/dates';
import { actOnApplication, pendingApplicationsQuery } from '../../../services/doctors';
import { itemsOf } from '../../../services/queries';

const PAGE = 5;

function ApplicationCard({ application: { id, patientName, message, createdAt } }) {
  return (
    <Card>
      <ListRow icon="person-add" title={patientName} detail={formatMoment(createdAt)} />
      {Boolean(message) && <Text>{message}</Text>}
      <Row wrap top>
        <ActionButton
          variant="outlined"
          icon="check"
          label="Accept"
          outcome={{ icon: 'how-to-reg', label: 'Accepted' }}
          action={() => actOnApplication(id, 'accept')}
        />
        <ActionButton
          variant="text"
          label="Decline"
          ask={{ title: `Decline ${patientName}?`, message: 'They can then ask another doctor.' }}
          outcome={{ icon: 'person-off', label: 'Declined' }}
          action={() => actOnApplication(id, 'decline')}
        />
      </Row>
    </Card>
  );
}

export function Applications() {
  const query = useInfiniteQuery(pendingApplicationsQuery(PAGE));
  const rows = useSteadyRows({
    query,
    items: itemsOf(query.data),
    renderItem: (application) => <ApplicationCard application={application} />,
  });
  // Usually there are none, so the section takes no room until there is something to say.
  if (rows.length === 0 && !query.isError) return null;
  return (
    <>
      <Text variant="heading">Asking you to supervise them</Text>
      <QueryState query={query}>{() => rows.map(({ view }) => view)}</QueryState>
      <ShowMore query={query} label="More applications" />
    </>
  );
}
