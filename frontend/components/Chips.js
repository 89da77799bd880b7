import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, selected = false, role = 'checkbox', ...props }) {
  const ink = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant={selected ? 'strong' : 'body'} color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

// One choice among options of { value, label, icon? }.
export function Chips({ label, options, value, onChange }) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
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
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
