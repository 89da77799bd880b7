import { describeWhen } from '../../../../domain/schedule.js';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../services/dates';

const BADGES = {
  changed: { tone: 'advisory', icon: 'update', label: 'Changed' },
  cancelled: { tone: 'error', icon: 'event-busy', label: 'Cancelled' },
};

export function SessionRow({ session, showDoctor, onPress }) {
  const { state, location, doctorName, previous, changedAt } = session;
  return (
    <ListRow
      icon={state === 'cancelled' ? 'event-busy' : 'event'}
      title={describeWhen(session)}
      onPress={onPress}
    >
      {BADGES[state] && <Badge {...BADGES[state]} />}
      {showDoctor && <Text>{doctorName}</Text>}
      <Text>{location}</Text>
      {state === 'changed' && <Text variant="muted">{`Was ${previous}`}</Text>}
      {Boolean(changedAt) && <Text variant="muted">{`Updated: ${formatMoment(changedAt)}`}</Text>}
    </ListRow>
  );
}
