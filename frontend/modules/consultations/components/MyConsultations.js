import { useInfiniteQuery } from '@tanstack/react-query';
import { Button } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { useGo } from '../../../navigation/useGo';
import { consultationsQuery } from '../../../services/consultations';
import { ConsultationCard } from './ConsultationCard';

export function MyConsultations() {
  const go = useGo();
  return (
    <PagedList
      query={useInfiniteQuery(consultationsQuery())}
      header={
        <Button icon="add" label="New consultation" onPress={() => go.to('ConsultationRequest')} />
      }
      empty={{ icon: 'chat', message: 'Ask a doctor in private, for example about a new result.' }}
      renderItem={(item) => <ConsultationCard consultation={item} />}
    />
  );
}
