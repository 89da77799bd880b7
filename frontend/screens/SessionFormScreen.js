import { ListedItem } from '../components/ListedItem';
import { Screen } from '../components/Screen';
import { SessionForm } from '../modules/schedule/components/SessionForm';
import { useSchedule } from '../modules/schedule/hooks/useSchedule';

export function SessionFormScreen({ route }) {
  const { id } = route.params ?? {};
  const { query, sessions } = useSchedule();
  return (
    <Screen>
      {id ? (
        <ListedItem query={query} items={sessions} id={id}>
          {(session) => <SessionForm session={session} />}
        </ListedItem>
      ) : (
        <SessionForm />
      )}
    </Screen>
  );
}
