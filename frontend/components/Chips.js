import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Grid, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, selected = false, role = 'checkbox', style, ...props }) {
  const ink = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant={selected ? 'strong' : 'body'} color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

// One choice among options of { value, label, icon? }. With `evenFrom`, the least width of a chip,
// they fill equal columns.
export function Chips({ label, options, value, onChange, evenFrom }) {
  const group = { role: 'radiogroup', 'aria-label': label };
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
      style={evenFrom && styles.even}
    />
  ));
  return evenFrom ? (
    <Grid {...group} balanced gap="sm" minWidth={evenFrom} maxColumns={options.length}>
      {chips}
    </Grid>
  ) : (
    <Row {...group} wrap>
      {chips}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  even: { flexGrow: 1, paddingHorizontal: space.xs },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
