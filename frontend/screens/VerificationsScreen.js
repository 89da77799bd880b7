import { Chips } from '../components/Chips';
import { PagedList } from '../components/PagedList';
import { SearchBox } from '../components/SearchBox';
import { CandidateCard } from '../modules/verifications/components/CandidateCard';
import { UnreachableDoctors } from '../modules/verifications/components/UnreachableDoctors';
import { useVerifications } from '../modules/verifications/hooks/useVerifications';

export function VerificationsScreen() {
  const { query, chips, box, emptyMessage } = useVerifications();
  return (
    <PagedList
      query={query}
      header={
        <>
          <UnreachableDoctors
            onShow={chips.value !== 'unreachable' && (() => chips.onChange('unreachable'))}
          />
          <SearchBox label="Find a doctor" {...box} />
          <Chips label="Doctors to show" {...chips} />
        </>
      }
      empty={{ icon: 'verified-user', message: emptyMessage }}
      renderItem={(doctor) => <CandidateCard doctor={doctor} />}
    />
  );
}
