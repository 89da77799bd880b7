import { useQuery } from '@tanstack/react-query';
import { Grid, Stack } from '../components/Layout';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { LatestVitals } from '../modules/workspace/components/LatestVitals';
import { OpenAlerts } from '../modules/workspace/components/OpenAlerts';
import { PatientProfile } from '../modules/workspace/components/PatientProfile';
import { PatientRecord } from '../modules/workspace/components/PatientRecord';
import { patientQuery } from '../services/patients';

export function PatientScreen({ route }) {
  const query = useQuery(patientQuery(route.params.patientId));
  return (
    <Screen width="wide">
      <QueryState query={query}>
        {(patient) => (
          <Grid minWidth={400}>
            <Stack>
              <PatientProfile patient={patient} />
              <OpenAlerts limit={3} patientId={patient.id} />
              <LatestVitals patientId={patient.id} />
            </Stack>
            <Stack>
              <PatientRecord patient={patient} />
            </Stack>
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
}
