import { StyleSheet } from 'react-native';
import { formatVital, formatVitalValue, VITAL_TYPES, VITALS } from '../../../../domain/vitals';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Grid } from '../../../components/Layout';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useGo } from '../../../navigation/useGo';
import { formatDay, formatTime } from '../../../services/dates';
import { colors, space, textSize } from '../../../theme';
import { useRecentReadings } from '../hooks/useReadings';
import { ReadingMarks } from './ReadingMarks';

function VitalTile({ type, reading, now }) {
  const go = useGo();
  const isToday =
    reading && new Date(reading.measuredAt).toDateString() === new Date(now).toDateString();
  return (
    <Card inset style={styles.tile} onPress={() => go.to('Trends', { type })}>
      <Text variant="strong">{VITALS[type].label}</Text>
      {isToday ? (
        <>
          <Text style={styles.value}>{formatVitalValue(reading)}</Text>
          <Text variant="muted">{`${VITALS[type].unit} at ${formatTime(reading.measuredAt)}`}</Text>
        </>
      ) : (
        <Text variant="muted">
          {reading
            ? `Not yet today.\n${formatDay(reading.measuredAt)}: ${formatVital(reading)}`
            : 'Not yet today'}
        </Text>
      )}
      {reading && <ReadingMarks reading={reading} />}
    </Card>
  );
}

export function TodayCard() {
  const go = useGo();
  const now = useNow();
  const { query, readings } = useRecentReadings();
  const first = {
    label: 'Add your first reading',
    icon: 'add',
    onPress: () => go.to('VitalEntry'),
  };
  return (
    <Card title="Today’s vitals" icon="today">
      {readings.length > 0 && (
        <Grid minWidth={120}>
          {VITAL_TYPES.map((type) => (
            <VitalTile
              key={type}
              type={type}
              now={now}
              reading={readings.find((each) => each.type === type)}
            />
          ))}
        </Grid>
      )}
      <QueryState query={query}>
        {({ items }) =>
          items.length + readings.length === 0 && (
            <EmptyState
              icon="monitor-heart"
              message="Your readings will show here."
              action={first}
            />
          )
        }
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.xs / 2, paddingHorizontal: space.sm },
  // As large as lets 190/100 fit one line on the smallest phone.
  value: { ...textSize(25, 1.2), fontWeight: '700', color: colors.primary },
});
