import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { MedicationForm } from '../modules/medications/components/MedicationForm';
import { useMedication } from '../modules/medications/hooks/useMedication';
import { useNameInHeader } from '../navigation/PatientName';
import { useTitle } from '../navigation/useTitle';
import { useUser } from '../services/session';

function FilledForm({ id, replacing }) {
  const isDoctor = useUser().role === 'doctor';
  const query = useMedication(id);
  useNameInHeader(query.data);
  return (
    <QueryState query={query}>
      {(medication) => (
        <MedicationForm
          {...(replacing ? { replaced: medication } : { existing: medication })}
          patientId={isDoctor ? medication.patientId : undefined}
        />
      )}
    </QueryState>
  );
}

export function MedicationFormScreen({ route }) {
  const { id, replacesId, patientId } = route.params ?? {};
  useTitle(id ? 'Edit medicine' : (patientId || replacesId) && 'New order');
  return (
    <Screen>
      {id || replacesId ? (
        <FilledForm id={id ?? replacesId} replacing={!id} />
      ) : (
        <MedicationForm patientId={patientId} />
      )}
    </Screen>
  );
}
