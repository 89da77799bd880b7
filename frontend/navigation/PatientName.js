import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { readableData } from '../components/QueryState';
import { Text } from '../components/Text';
import { patientQuery } from '../services/patients';
import { useUser } from '../services/session';
import { space } from '../theme';

// Says whose record a doctor is looking at, since one patient's chart looks like another's.
export function PatientName({ patientId }) {
  const patient = readableData(useQuery(patientQuery(patientId)));
  return patient ? (
    <Text
      variant="strong"
      center
      style={{ alignSelf: 'center', paddingHorizontal: space.lg, paddingBottom: space.xs }}
    >
      {patient.displayName}
    </Text>
  ) : null;
}

// For a screen whose address names a record and not its patient.
export function useNameInHeader(record) {
  const navigation = useNavigation();
  const patientId = useUser().role === 'doctor' ? record?.patientId : undefined;
  useLayoutEffect(() => navigation.setOptions({ patientId }), [navigation, patientId]);
}
