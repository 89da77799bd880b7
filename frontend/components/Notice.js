import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCramped } from '../hooks/useIsCramped';
import { radius, space, tones } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export function Notice({ tone = 'info', icon, title, message, children }) {
  const { color, background, icon: toneIcon } = tones[tone];
  const urgent = tone === 'critical' || tone === 'error';
  useAnnouncement(urgent && [title, message].filter(Boolean).join(' '));
  const cramped = useIsCramped();
  const Layout = cramped ? Stack : Row;
  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Layout gap="sm" style={!cramped && styles.beside}>
        <Icon name={icon ?? toneIcon} size={cramped ? 32 : 24} color={color} />
        <Stack gap="xs" grow={!cramped}>
          {Boolean(title) && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text color={color}>{message}</Text>}
        </Stack>
      </Layout>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.md, borderRadius: radius.field },
  beside: { alignItems: 'flex-start' },
});
