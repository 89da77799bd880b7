import { useInfiniteQuery } from '@tanstack/react-query';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { ShowMore } from '../../../components/ShowMore';
import { pastMedicationsQuery } from '../../../services/medications';
import { itemsOf } from '../../../services/queries';
import { MedicationRows } from './CurrentMedications';

export function PastMedications({ patientId }) {
  const query = useInfiniteQuery(pastMedicationsQuery(patientId));
  return (
    <Card title="Stopped and ended" icon="history">
      <QueryState query={query}>
        {(data) => <MedicationRows medications={itemsOf(data)} empty="None so far." />}
      </QueryState>
      <ShowMore query={query} />
    </Card>
  );
}
