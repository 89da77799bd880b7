import { Text as NativeText, StyleSheet } from 'react-native';
import { type } from '../theme';

const HEADING_LEVELS = { title: 2, heading: 2 };

export function Text({ variant = 'body', color, center, style, ...props }) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[styles.shrink, styles[variant], color && { color }, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  shrink: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
