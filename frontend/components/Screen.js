import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../hooks/useIsCramped';
import { space, widths } from '../theme';

// The readable column that every scrolling page uses, clear of the notch and the home bar.
export function useColumnStyle(width = 'column') {
  const { bottom, left, right } = useSafeAreaInsets();
  const margin = useIsCramped() ? space.sm : space.lg;
  return [
    styles.column,
    {
      maxWidth: widths[width],
      paddingBottom: space.xl + bottom,
      paddingHorizontal: margin + Math.max(left, right),
    },
  ];
}

export function Screen({ width, style, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Only with this does React Native scroll the field in use above an iOS keyboard.
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      contentContainerStyle={[useColumnStyle(width), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: space.lg, paddingTop: space.sm },
});
