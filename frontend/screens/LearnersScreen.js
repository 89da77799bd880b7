import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { PagedList } from '../components/PagedList';
import { LearnerCard, LearnerTotals } from '../modules/authoring/components/Learners';
import { learnersQuery } from '../services/authoring';
import { itemQuery } from '../services/content';

export function LearnersScreen({ route: { params } }) {
  const { data: item } = useQuery(itemQuery(params.id));
  const query = useInfiniteQuery(learnersQuery(params.id));
  return (
    <PagedList
      query={query}
      keyExtractor={(learner) => learner.patientId}
      header={query.data && <LearnerTotals title={item?.title} {...query.data.pages[0]} />}
      empty={{ icon: 'groups', message: 'Patients whom you supervise are listed here by name.' }}
      renderItem={(learner) => <LearnerCard learner={learner} />}
    />
  );
}
