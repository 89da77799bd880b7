import { Ruled } from '../../../components/Layout';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { MedicationSummary } from './MedicationSummary';

export function MedicationRows({ medications, empty }) {
  const go = useGo();
  if (medications.length === 0) return <Text>{empty}</Text>;
  return (
    <Ruled>
      {medications.map((medication) => (
        <MedicationSummary
          key={medication.id}
          medication={medication}
          onPress={() => go.to('Medication', { id: medication.id })}
        />
      ))}
    </Ruled>
  );
}

export function CurrentMedications({ query, medications, patientId }) {
  const empty = patientId
    ? 'This patient has no medicines listed.'
    : 'Add the medicines that you take, and the app will remind you.';
  return (
    <QueryState query={query}>
      {() => <MedicationRows medications={medications} empty={empty} />}
    </QueryState>
  );
}
