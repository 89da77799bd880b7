import { useInfiniteQuery } from '@tanstack/react-query';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { patientsQuery } from '../../../services/patients';
import { colors } from '../../../theme';
import { URGENCY_BADGES } from '../../alerts/wording';
import { describePatient } from '../describePatient';

const NO_PATIENTS = 'No patients yet. Ask yours to find you under Doctors and apply.';

function PatientCard({ patient }) {
  const go = useGo();
  const { id, displayName, urgency, openAlerts } = patient;
  return (
    <Card onPress={() => go.to('Patient', { patientId: id })}>
      <ListRow
        title={displayName}
        detail={describePatient(patient)}
        trailing={<Icon name="chevron-right" color={colors.muted} />}
      >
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

// The patients whose name has `q`, or all. Children scroll with the list, above it.
export function PatientList({ q, children }) {
  const query = useInfiniteQuery(patientsQuery(q));
  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          <Text variant="heading">{q ? 'Patients found' : 'My patients'}</Text>
        </>
      }
      empty={{ icon: 'groups', message: q ? 'No patient has that name.' : NO_PATIENTS }}
      renderItem={(patient) => <PatientCard patient={patient} />}
    />
  );
}
