import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useGo } from '../../../navigation/useGo';
import { useCurrentMedications } from '../hooks/useCurrentMedications';
import { CurrentMedications } from './CurrentMedications';
import { TodaysDoses } from './TodaysDoses';

// The current list, under the patient's own doses for today. On its own screen it is `main`.
// Children go between the two, where a long list cannot bury them.
export function MedicationsCard({ patientId, main, children }) {
  const go = useGo();
  const { query, medications } = useCurrentMedications(patientId);
  return (
    <>
      {!patientId && <TodaysDoses medications={medications} />}
      {children}
      <Card title="Current medicines" icon="medication">
        <CurrentMedications query={query} medications={medications} patientId={patientId} />
        <Button
          variant={main ? 'filled' : 'outlined'}
          icon="add"
          label={patientId ? 'Add an order' : 'Add a medicine'}
          onPress={() => go.to('MedicationForm', { patientId })}
        />
        {!main && Boolean(patientId) && (
          <Button
            variant="text"
            label="All medicines"
            onPress={() => go.to('Medications', { patientId })}
          />
        )}
      </Card>
    </>
  );
}
