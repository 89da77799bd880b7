import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { PagedList } from '../components/PagedList';
import { SessionRow } from '../modules/schedule/components/SessionRow';
import { useSchedule } from '../modules/schedule/hooks/useSchedule';
import { useGo } from '../navigation/useGo';
import { useUser } from '../services/session';

export function ScheduleScreen() {
  const go = useGo();
  const isDoctor = useUser().role === 'doctor';
  const { query, sessions } = useSchedule();
  const edit = ({ id, state }) =>
    isDoctor && state !== 'cancelled' ? () => go.to('SessionForm', { id }) : undefined;
  const empty = isDoctor
    ? { message: 'Add your clinic sessions, so that patients can plan their visits.' }
    : {
        message: 'Clinic sessions of the doctors you follow will appear here.',
        action: { label: 'Find a doctor', onPress: () => go.to('Doctors') },
      };

  return (
    <PagedList
      query={query}
      items={sessions}
      header={
        isDoctor && <Button icon="add" label="Add a session" onPress={() => go.to('SessionForm')} />
      }
      empty={{ icon: 'event', ...empty }}
      renderItem={(session) => (
        <Card>
          <SessionRow session={session} showDoctor={!isDoctor} onPress={edit(session)} />
        </Card>
      )}
    />
  );
}
