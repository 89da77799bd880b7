import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ChangeHistory } from '../modules/medications/components/ChangeHistory';
import { MedicationDetails } from '../modules/medications/components/MedicationDetails';
import { useMedication } from '../modules/medications/hooks/useMedication';
import { useNameInHeader } from '../navigation/PatientName';

export function MedicationScreen({ route }) {
  const query = useMedication(route.params.id);
  useNameInHeader(query.data);
  return (
    <Screen>
      <QueryState query={query}>
        {(medication) => (
          <>
            <MedicationDetails medication={medication} />
            <ChangeHistory medicationId={medication.id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
