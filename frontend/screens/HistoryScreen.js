import { Button } from '../components/Button';
import { PagedList } from '../components/PagedList';
import { HistoryEventCard } from '../modules/history/components/HistoryEventCard';
import { useHistory } from '../modules/history/hooks/useHistory';
import { useGo } from '../navigation/useGo';

export function HistoryScreen({ route }) {
  const { patientId } = route.params ?? {};
  const go = useGo();
  const { query, events } = useHistory(patientId);
  const open = (params) => (patientId ? undefined : () => go.to('HistoryForm', params));
  return (
    <PagedList
      query={query}
      items={events}
      header={!patientId && <Button icon="add" label="Add an event" onPress={open()} />}
      empty={{
        icon: 'timeline',
        message: patientId
          ? 'This patient has not added any history.'
          : 'Keep your diagnoses, hospital stays and operations here.',
      }}
      renderItem={(event) => <HistoryEventCard event={event} onEdit={open({ id: event.id })} />}
    />
  );
}
