import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { captionAt, oneLine } from '../../../../domain/playback.js';
import { Text } from '../../../components/Text';
import { colors, space, textSize } from '../../../theme';

const MOST_RESERVED_CHARACTERS = 90;

const useCaption = (playback, cues) =>
  useStore(playback.store, ({ position }) => captionAt(cues, position));

// Below the picture, so that large text covers nothing. An unseen copy of the longest caption
// holds the height, or the controls would move under the finger at each cue.
export function CaptionStrip({ playback, cues }) {
  const caption = useCaption(playback, cues);
  const longest = useMemo(
    () => cues.reduce((most, { text }) => (text.length > most.length ? text : most), ''),
    [cues],
  );
  return (
    <View style={styles.strip}>
      <Text aria-hidden selectable={false} style={[styles.words, styles.layer, styles.unseen]}>
        {oneLine(longest).slice(0, MOST_RESERVED_CHARACTERS)}
      </Text>
      <Text testID="caption" style={[styles.words, styles.layer, styles.onTop]}>
        {caption}
      </Text>
    </View>
  );
}

export function CaptionOverlay({ playback, cues }) {
  const caption = useCaption(playback, cues);
  if (!caption) return null;
  return (
    <View style={styles.overlay}>
      <Text testID="caption" maxFontSizeMultiplier={2} style={[styles.words, styles.backed]}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    ...textSize(19, 1.3),
    color: colors.onPrimary,
    textAlign: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  strip: { flexDirection: 'row', alignItems: 'center' },
  layer: { width: '100%', flexShrink: 0 },
  unseen: { opacity: 0 },
  onTop: { marginLeft: '-100%' },
  overlay: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  backed: { backgroundColor: colors.black },
});
