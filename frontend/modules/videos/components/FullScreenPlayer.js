import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullScreen } from '../../../components/FullScreen';
import { colors, space } from '../../../theme';
import { fillDisplay } from '../fillDisplay';
import { CaptionOverlay } from './Captions';
import { Controls } from './Controls';
import { Trouble } from './Picture';

// Our own sheet, since the system's full screen would show the picture without our captions.
// The controls never hide: they are hard to call back with poor sight or an unsteady hand.
export function FullScreenPlayer({ title, wide, onClose, children, ...shared }) {
  useEffect(() => fillDisplay({ wide, onExit: onClose }), [wide, onClose]);
  return (
    <FullScreen label={title} onClose={onClose} closeButton={false}>
      <StatusBar hidden />
      <View style={styles.stage}>
        {children}
        {shared.settings.captions && <CaptionOverlay {...shared} />}
      </View>
      <View style={styles.bar}>
        <Trouble playback={shared.playback} />
        <Controls {...shared} full onToggleFull={onClose} />
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: colors.card },
});
