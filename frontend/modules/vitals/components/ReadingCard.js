import { formatVital, VITALS } from '../../../../domain/vitals';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OutboxStatus } from '../../../components/OutboxStatus';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { formatMoment } from '../../../services/dates';
import { counts, isRefused } from '../hooks/useReadings';
import { ReadingMarks } from './ReadingMarks';

export function ReadingCard({ reading, readOnly, named }) {
  const go = useGo();
  const { id, type, note, deleted } = reading;
  const edit = () => go.to('VitalEntry', { type, id });
  const value = formatVital(reading);
  const when = formatMoment(reading.measuredAt);
  return (
    <Card testID="reading">
      <ListRow
        title={named ? `${VITALS[type].label} ${value}` : value}
        titleVariant="figure"
        detail={deleted ? `${when}. To be deleted.` : when}
        trailing={
          !readOnly &&
          counts(reading) && (
            <IconButton icon="edit" label={`Edit or delete ${value}, ${when}`} onPress={edit} />
          )
        }
      >
        {Boolean(note) && <Text>{note}</Text>}
        <ReadingMarks reading={reading} />
      </ListRow>
      {isRefused(reading) && (
        <OutboxStatus entry={reading.entry} onCorrect={deleted ? undefined : edit} />
      )}
    </Card>
  );
}
