import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ChangeHistory } from '../modules/medications/components/ChangeHistory';
import { MedicationDetails } from '../modules/medications/components/MedicationDetails';
import { useMedication } from '../modules/medications/hooks/useMedication';

export function MedicationScreen({ route }) {
  return (
    <Screen>
      <QueryState query={useMedication(route.params.id)}>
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
