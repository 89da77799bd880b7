import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space, textSize } from '../../../theme';

// `shape` is a tile with the label under the icon, a line with it beside, or the icon alone.
export function ControlButton({ shape, icon, label, name = label, filled, quiet, onPress }) {
  const ink = filled ? colors.onPrimary : colors.primary;
  return (
    <Touchable
      aria-label={name}
      onPress={onPress}
      style={[styles.button, styles[shape], filled && styles.filled, quiet && styles.quiet]}
    >
      <Icon name={icon} size={quiet ? 28 : 36} color={ink} />
      {shape !== 'icon' && (
        <Text color={ink} center={shape === 'tile'} style={[styles.label, !quiet && styles.bold]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.field, backgroundColor: colors.inset },
  tile: { flex: 1, paddingVertical: space.sm, paddingHorizontal: 2 },
  line: { flexDirection: 'row', gap: space.sm, padding: space.sm },
  icon: { width: 52, height: 52, justifyContent: 'center' },
  filled: { backgroundColor: colors.primary },
  quiet: { backgroundColor: 'transparent' },
  label: textSize(16, 1.25),
  bold: { fontWeight: '700' },
});
