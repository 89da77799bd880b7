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
  // Without minWidth, a browser lets a long word push out of its row.
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
