import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../hooks/useIsCramped';
import { space, widths } from '../theme';
import { checkForMovement } from './taps/movement';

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

const alsoChecking =
  (handler) =>
  (...change) => {
    checkForMovement();
    handler?.(...change);
  };

export function Screen({ width, style, onLayout, onContentSizeChange, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Only with this does React Native scroll the field in use above an iOS keyboard.
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      contentContainerStyle={[useColumnStyle(width), style]}
      onLayout={alsoChecking(onLayout)}
      onContentSizeChange={alsoChecking(onContentSizeChange)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Only as tall as its content, so that a short page also reports what grows in it.
  column: { width: '100%', alignSelf: 'center', gap: space.lg, paddingTop: space.sm },
});
