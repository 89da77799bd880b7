import { useInfiniteQuery } from '@tanstack/react-query';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { useGo } from '../../../navigation/useGo';
import { doctorsQuery } from '../../../services/doctors';
import { itemsOf } from '../../../services/queries';
import { RequestForm } from './RequestForm';

const likeliest = (doctors) =>
  doctors.length === 1 ? doctors[0] : doctors.find(({ isAdviser }) => isAdviser);

export function RequestToFollowed({ doctorId, labReportId }) {
  const go = useGo();
  const query = useInfiniteQuery(doctorsQuery({ following: true, limit: 200 }));
  const doctors = itemsOf(query.data);
  return (
    <QueryState query={query}>
      {() =>
        doctors.length > 0 ? (
          <RequestForm
            doctors={doctors}
            doctorId={doctorId ?? likeliest(doctors)?.id}
            doctorHint="You can ask any doctor that you follow."
            labReportId={labReportId}
          />
        ) : (
          <EmptyState
            icon="medical-services"
            message="Follow a doctor first. Then you can ask them here."
            action={{ label: 'Find a doctor', onPress: () => go.to('Doctors') }}
          />
        )
      }
    </QueryState>
  );
}
