import { useQuery } from '@tanstack/react-query';
import { readableData } from '../components/QueryState';
import { Text } from '../components/Text';
import { patientQuery } from '../services/patients';

// Says whose record a doctor is looking at, since one patient's chart looks like another's.
export function PatientName({ patientId }) {
  const patient = readableData(useQuery(patientQuery(patientId)));
  return patient ? (
    <Text variant="strong" center style={{ alignSelf: 'center' }}>
      {patient.displayName}
    </Text>
  ) : null;
}
