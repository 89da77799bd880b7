import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors, space } from '../theme';
import { Button } from './Button';
import { OverlayLayer } from './taps/Layer';

// A dark sheet over the whole app, shown while mounted.
export function FullScreen({ label, onClose, closeButton = true, children }) {
  return (
    <Modal
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <OverlayLayer>
        <SafeAreaProvider>
          <SafeAreaView style={styles.sheet}>
            {closeButton && (
              <Button
                variant="outlined"
                icon="close"
                label="Close"
                onPress={onClose}
                style={styles.close}
              />
            )}
            {children}
          </SafeAreaView>
        </SafeAreaProvider>
      </OverlayLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.black },
  close: { alignSelf: 'flex-end', margin: space.md },
});
