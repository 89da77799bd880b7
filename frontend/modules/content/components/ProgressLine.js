import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../theme';
import { progressWords } from '../labels';

export function ProgressLine({ kind, progress: { opened, fraction, finished, understoodAt } }) {
  if (understoodAt) return <Badge tone="good" label="Understood" />;
  if (finished) return <Badge tone="good" label="Finished" />;
  if (fraction === 0 && kind !== 'course') return opened && <Text variant="muted">Opened</Text>;
  if (!opened && fraction === 0) return null;
  return (
    <Stack gap="xs">
      <View aria-hidden style={styles.track}>
        <View style={[styles.done, { width: `${fraction * 100}%` }]} />
      </View>
      <Text variant="muted">{progressWords(kind, fraction)}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.divider },
  done: { height: '100%', backgroundColor: colors.primary },
});
