import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { StoredImage } from '../../../components/files/StoredImage';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { colors } from '../../../theme';

// Tapping the picture is a shortcut. Keyboards and screen readers have the Play button.
export function Picture({ playback, coverKey, children }) {
  const playing = useStore(playback.store, (state) => state.playing);
  const loading = useStore(playback.store, (state) => state.loading);
  const unstarted = useStore(playback.store, (state) => !state.touched && state.position === 0);
  return (
    <View style={StyleSheet.absoluteFill}>
      {children}
      <Pressable aria-hidden tabIndex={-1} onPress={playback.toggle} style={styles.over}>
        {unstarted && Boolean(coverKey) && (
          <StoredImage fileKey={coverKey} contentFit="contain" style={styles.cover} />
        )}
        {(playing ? loading : unstarted) && (
          <View style={styles.disc}>
            {playing ? (
              <ActivityIndicator size="large" color={colors.onPrimary} />
            ) : (
              <Icon name="play-arrow" size={48} color={colors.onPrimary} />
            )}
          </View>
        )}
      </Pressable>
    </View>
  );
}

export function Trouble({ playback }) {
  const trouble = useStore(playback.store, (state) => state.trouble);
  return (
    <View aria-live="polite">
      {trouble && (
        <Notice tone={trouble.final ? 'error' : 'advisory'} message={trouble.message}>
          {trouble.final && (
            <Button variant="outlined" label="Try again" onPress={playback.retry} />
          )}
        </Notice>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const filling = { position: 'absolute', width: '100%', height: '100%' };
const styles = StyleSheet.create({
  over: { ...filling, ...centred },
  cover: filling,
  disc: { ...centred, width: 72, height: 72, borderRadius: 36, backgroundColor: colors.scrim },
});
