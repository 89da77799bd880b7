import { useInfiniteQuery } from '@tanstack/react-query';
import { describeChange } from '../../../../domain/medications.js';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { QueryState } from '../../../components/QueryState';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../services/dates';
import { medicationChangesQuery } from '../../../services/medications';
import { itemsOf } from '../../../services/queries';
import { useUser } from '../../../services/session';

function Change({ change }) {
  const { changedBy, changedByName, byDoctor, at } = change;
  const someoneElse = changedByName || (byDoctor ? 'a former doctor' : 'the patient');
  const who = useUser().id === changedBy ? 'you' : someoneElse;
  return (
    <Card inset>
      <Stack gap="xs">
        {describeChange(change).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Text variant="muted">{`${formatMoment(at)}, by ${who}`}</Text>
      </Stack>
    </Card>
  );
}

export function ChangeHistory({ medicationId }) {
  const query = useInfiniteQuery(medicationChangesQuery(medicationId));
  return (
    <Card title="Changes" icon="history">
      <QueryState query={query}>
        {(data) => itemsOf(data).map((change) => <Change key={change.id} change={change} />)}
      </QueryState>
      <ShowMore query={query} />
    </Card>
  );
}
