import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({ tone = 'info', icon, label }) {
  const { color, background, icon: toneIcon } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={icon ?? toneIcon} size={18} color={color} />
      <Text variant="muted" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
  label: { fontWeight: '600' },
});
