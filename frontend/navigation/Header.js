import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { colors, space, TARGET, useTextScale } from '../theme';
import { ConnectionStrip } from './ConnectionStrip';
import { PatientName } from './PatientName';

// Unlike the navigator's own, this header grows with the text.
export function Header({ navigation, route, options, back, right }) {
  const insets = useSafeAreaInsets();
  const largeText = useTextScale() >= 1.5;
  // The patient's own page has the name already.
  const patientId = route.name !== 'Patient' && (options.patientId ?? route.params?.patientId);
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row gap="xs" style={styles.bar}>
        <View style={styles.side}>
          {back && (
            <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          )}
        </View>
        <Text
          variant={largeText ? 'strong' : 'title'}
          role="heading"
          aria-level={1}
          color={colors.primary}
          center
          style={styles.title}
        >
          {options.title}
        </Text>
        <View style={(right || !largeText) && styles.side}>{right}</View>
      </Row>
      {patientId ? <PatientName patientId={patientId} /> : null}
      <ConnectionStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.page },
  bar: { minHeight: 56, padding: space.xs },
  side: { width: TARGET },
  title: { flex: 1 },
});
