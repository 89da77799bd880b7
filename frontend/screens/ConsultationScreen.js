import { useQuery } from '@tanstack/react-query';
import { RecordScreen } from '../components/RecordScreen';
import { Thread } from '../modules/consultations/components/Thread';
import { consultationQuery } from '../services/consultations';

export function ConsultationScreen({ route }) {
  return (
    <RecordScreen query={useQuery(consultationQuery(route.params.id))}>
      {(consultation) => <Thread consultation={consultation} />}
    </RecordScreen>
  );
}
