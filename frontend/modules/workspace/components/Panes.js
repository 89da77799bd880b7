import { StyleSheet, View } from 'react-native';
import { Stack } from '../../../components/Layout';
import { widths } from '../../../theme';

// Two scrolling pages side by side, for a desktop window.
export function Panes({ left, right }) {
  return (
    <View style={styles.panes}>
      <Stack grow>{left}</Stack>
      <Stack grow>{right}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: widths.wide,
  },
});
