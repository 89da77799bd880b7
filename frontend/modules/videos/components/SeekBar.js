import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { colors, TARGET } from '../../../theme';

export function SeekBar({ label, second, length, spoken, onDrag, onSeek }) {
  // The thumb is left alone while it is held. A screen reader moves it without holding it.
  const [heldAt, setHeldAt] = useState(null);
  function release(to) {
    setHeldAt(null);
    onSeek(to);
  }
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      value={heldAt ?? second}
      maximumValue={length}
      step={1}
      tapToSeek
      thumbSize={28}
      thumbTintColor={colors.primary}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      onSlidingStart={() => setHeldAt(second)}
      onValueChange={heldAt === null ? onSeek : onDrag}
      onSlidingComplete={release}
      style={{ flex: 1, height: TARGET }}
    />
  );
}
