import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/numbers';
import { colors, space, useTextScale } from '../theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const FIGURES = { min: 'Lowest', mean: 'Average', max: 'Highest' };

// `statistics` is what domain/series.js `summarise` gives. Only the mean is cut to `decimals`.
export function StatisticsRow({ title, statistics, decimals = 1 }) {
  const largeText = useTextScale() >= 1.5;
  if (!statistics) return null;
  const Figures = largeText ? Stack : Row;
  return (
    <Stack gap="xs">
      {Boolean(title) && <Text variant="strong">{title}</Text>}
      <Figures gap="xs">
        {Object.entries(FIGURES).map(([key, label]) => (
          <View key={key} accessible style={largeText ? styles.line : styles.column}>
            <Text variant="muted">{label} </Text>
            <Text variant="strong" color={colors.primary}>
              {formatNumber(statistics[key], key === 'mean' ? decimals : 3)}
            </Text>
          </View>
        ))}
      </Figures>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});
