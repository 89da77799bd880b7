import { ListedItem } from '../components/ListedItem';
import { Screen } from '../components/Screen';
import { HistoryForm } from '../modules/history/components/HistoryForm';
import { useHistory } from '../modules/history/hooks/useHistory';
import { useTitle } from '../navigation/useTitle';

export function HistoryFormScreen({ route }) {
  const { id } = route.params ?? {};
  const { query, events } = useHistory();
  useTitle(id && 'Edit event');
  return (
    <Screen>
      {id ? (
        <ListedItem query={query} items={events} id={id}>
          {(event) => <HistoryForm event={event} />}
        </ListedItem>
      ) : (
        <HistoryForm />
      )}
    </Screen>
  );
}
