import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space, tones } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export function Notice({ tone = 'info', icon, title, message, children }) {
  const { color, background, icon: toneIcon } = tones[tone];
  const urgent = tone === 'critical' || tone === 'error';
  useAnnouncement(urgent && [title, message].filter(Boolean).join(' '));
  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Row top>
        <Icon name={icon ?? toneIcon} color={color} />
        <Stack gap="xs" grow>
          {Boolean(title) && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text color={color}>{message}</Text>}
        </Stack>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.md, borderRadius: radius.field },
});
