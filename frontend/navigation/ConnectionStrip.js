import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { useOnline } from '../services/connection';
import { useLiveStatus } from '../services/pushChannel';
import { colors, space } from '../theme';

export function ConnectionStrip() {
  const online = useOnline();
  const { status } = useLiveStatus();
  if (online && status !== 'lost') return null;
  return (
    <Row role="status" style={styles.strip}>
      <Icon name="cloud-off" size={20} color={colors.onPrimary} />
      <Text variant="muted" color={colors.onPrimary}>
        {online ? 'Cannot reach the server' : 'You are offline'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.text,
  },
});
