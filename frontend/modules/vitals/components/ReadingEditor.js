import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { useGo } from '../../../navigation/useGo';
import { useReadings } from '../hooks/useReadings';
import { VitalForm } from './VitalForm';

// Opens the copy that the phone holds, so that editing works offline.
export function ReadingEditor({ type, id }) {
  const go = useGo();
  const { query, readings } = useReadings(type);
  const current = readings.find((reading) => reading.id === id && !reading.deleted);
  // If the list moves on while the form is open, what was typed must stay.
  const [opened, setOpened] = useState(current);
  if (current && !opened) setOpened(current);

  if (opened) return <VitalForm type={type} existing={current ?? opened} />;
  const action = { label: 'See all readings', onPress: () => go.backTo('Trends', { type }) };
  return (
    <QueryState query={query}>
      {() => (
        <EmptyState
          icon="search-off"
          message="Choose this reading from the list to edit it."
          action={action}
        />
      )}
    </QueryState>
  );
}
