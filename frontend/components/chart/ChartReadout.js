import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Badge } from '../Badge';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';

// The chosen point in full-size text, with buttons for people who cannot aim at a dot.
export function ChartReadout({ value, when, critical, onEarlier, onLater }) {
  return (
    <Row gap="xs" style={styles.readout}>
      <IconButton
        icon="chevron-left"
        label="Earlier point"
        disabled={!onEarlier}
        onPress={onEarlier}
      />
      <View testID="chart-readout" aria-live="polite" style={styles.middle}>
        <Text variant="strong" center>
          {value}
        </Text>
        <Text variant="muted" center>
          {when}
        </Text>
        {critical && (
          <View>
            <Badge tone="critical" label="Critical" />
          </View>
        )}
      </View>
      <IconButton icon="chevron-right" label="Later point" disabled={!onLater} onPress={onLater} />
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { paddingVertical: space.sm, borderRadius: radius.field, backgroundColor: colors.inset },
  middle: { flex: 1, alignItems: 'center' },
});
