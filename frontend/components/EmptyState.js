import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

// `action` is a Button's props.
export function EmptyState({ icon, message, action }) {
  return (
    <Stack style={styles.state}>
      <Icon name={icon} size={56} color={colors.accent} />
      <Text center>{message}</Text>
      {action && <Button {...action} />}
    </Stack>
  );
}

export function Loading() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { alignItems: 'center', paddingVertical: space.xl } });
