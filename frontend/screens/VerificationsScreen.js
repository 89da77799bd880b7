import { Chips } from '../components/Chips';
import { PagedList } from '../components/PagedList';
import { SearchBox } from '../components/SearchBox';
import { CandidateCard } from '../modules/verifications/components/CandidateCard';
import { useVerifications } from '../modules/verifications/hooks/useVerifications';

export function VerificationsScreen() {
  const { query, chips, box, emptyMessage } = useVerifications();
  return (
    <PagedList
      query={query}
      header={
        <>
          <SearchBox label="Find a doctor" {...box} />
          <Chips label="Doctors to show" {...chips} />
        </>
      }
      empty={{ icon: 'verified-user', message: emptyMessage }}
      renderItem={(doctor) => <CandidateCard doctor={doctor} />}
    />
  );
}
