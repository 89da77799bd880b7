import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, widths } from '../theme';
import { OverlayLayer } from './taps/Layer';
import { Text } from './Text';

// Shown while mounted. React Native's Modal, unlike Paper's, keeps keyboard and reader focus inside.
export function Dialog({ title, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const clearOfBars = { paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <OverlayLayer>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={[styles.centre, clearOfBars]}
          >
            <Surface elevation={2} style={styles.sheet}>
              <Text variant="heading">{title}</Text>
              {children}
            </Surface>
          </ScrollView>
        </KeyboardAvoidingView>
      </OverlayLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  sheet: {
    width: '100%',
    maxWidth: widths.form,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
