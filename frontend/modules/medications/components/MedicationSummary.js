import { describeAmount, describeTiming } from '../../../../domain/medications.js';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatDate, today } from '../../../services/dates';
import { useUser } from '../../../services/session';

function datesNote({ stoppedAt, startDate, endDate, active }) {
  if (stoppedAt) return `Stopped ${formatDate(stoppedAt)}`;
  if (!active) return `Ended ${formatDate(endDate)}`;
  if (startDate > today()) return `Starts ${formatDate(startDate)}`;
  return endDate && `Last day ${formatDate(endDate)}`;
}

export function MedicationSummary({ medication, onPress }) {
  const { name, source, active, reminderOn, times } = medication;
  const addedBy = useUser().role === 'doctor' ? 'Added by patient' : 'Added by you';
  const dates = datesNote(medication);
  return (
    <ListRow
      title={`${name} ${describeAmount(medication)}`}
      titleVariant={onPress ? 'strong' : 'figure'}
      onPress={onPress}
    >
      <Text>{describeTiming(medication)}</Text>
      <Row wrap gap="xs">
        {source === 'doctor' ? (
          <Badge icon="medical-services" label="Ordered by doctor" />
        ) : (
          <Badge icon="person" label={addedBy} />
        )}
        {Boolean(dates) && <Badge tone="advisory" icon="event" label={dates} />}
        {active && !reminderOn && times.length > 0 && (
          <Badge tone="advisory" icon="alarm-off" label="Reminder off" />
        )}
      </Row>
    </ListRow>
  );
}
