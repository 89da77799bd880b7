import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { SearchBox } from '../../../components/SearchBox';
import { Text } from '../../../components/Text';
import { useSearch } from '../../../hooks/useSearch';
import { useGo } from '../../../navigation/useGo';
import { patientsQuery } from '../../../services/patients';
import { URGENCY_BADGES } from '../../alerts/wording';
import { describePatient } from '../describePatient';

const NO_PATIENTS = 'No patients yet. Ask yours to find you under Doctors and apply.';

function PatientCard({ patient }) {
  const go = useGo();
  const { id, displayName, urgency, openAlerts } = patient;
  return (
    <Card onPress={() => go.to('Patient', { patientId: id })}>
      <ListRow title={displayName} detail={describePatient(patient)}>
        {urgency && (
          <Row wrap>
            <Badge {...URGENCY_BADGES[urgency]} />
            <Text variant="muted">{`${openAlerts} open ${openAlerts === 1 ? 'alert' : 'alerts'}`}</Text>
          </Row>
        )}
      </ListRow>
    </Card>
  );
}

// Children scroll with the list, above it.
export function PatientList({ children }) {
  const { q, box } = useSearch();
  const query = useInfiniteQuery({ ...patientsQuery(q), placeholderData: keepPreviousData });
  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          <Text variant="heading">My patients</Text>
          <SearchBox label="Search patients" {...box} />
        </>
      }
      empty={{ icon: 'groups', message: q ? 'No patient has that name.' : NO_PATIENTS }}
      renderItem={(patient) => <PatientCard patient={patient} />}
    />
  );
}
