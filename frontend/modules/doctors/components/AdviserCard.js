import { useQuery } from '@tanstack/react-query';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { latestApplicationQuery } from '../../../services/doctors';
import { useUser } from '../../../services/session';
import { DoctorRow } from './DoctorRow';
import { LeaveButton } from './LeaveButton';

const NOBODY_TOLD = 'No doctor is told of your critical results';

function Unlinked({ application }) {
  const { state, doctorName } = application ?? {};
  if (state === 'pending') {
    const title = `Waiting for ${doctorName} to answer`;
    return <Notice tone="advisory" icon="schedule" title={title} message={`${NOBODY_TOLD} yet.`} />;
  }
  if (state === 'accepted') {
    const title = `We are checking new details for ${doctorName}`;
    return <Notice tone="advisory" title={title} message={`${NOBODY_TOLD} until then.`} />;
  }
  return (
    <>
      {state === 'declined' && <Notice message={`${doctorName} declined your application.`} />}
      <Text>{`${NOBODY_TOLD}. Find your doctor and ask them to supervise you.`}</Text>
    </>
  );
}

// Who supervises the patient, or where their application stands. Me shows it with every action.
export function AdviserCard({ onDoctorsTab }) {
  const { adviser } = useUser();
  const query = useQuery(latestApplicationQuery());
  const go = useGo();
  return (
    <Card title="My supervising doctor" icon="verified-user">
      {adviser && (
        <DoctorRow doctor={adviser} onPress={() => go.to('Doctor', { id: adviser.id })} />
      )}
      <QueryState query={query}>
        {({ items: [application] }) => {
          const isOpen = ['pending', 'accepted'].includes(application?.state);
          return (
            <>
              {!adviser && <Unlinked application={application} />}
              {isOpen && !(adviser && onDoctorsTab) && <LeaveButton application={application} />}
              {!isOpen && !onDoctorsTab && (
                <Button
                  variant="outlined"
                  icon="search"
                  label="Find a doctor"
                  onPress={() => go.to('Doctors')}
                />
              )}
            </>
          );
        }}
      </QueryState>
    </Card>
  );
}
