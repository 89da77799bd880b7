import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { clockTime, spokenTime } from '../../../../domain/playback.js';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SeekBar } from './SeekBar';

const STEADY_DIGITS = { fontVariant: ['tabular-nums'], flexShrink: 0 };

export function Timeline({ playback, stacked, style }) {
  const { duration } = playback;
  const length = Math.max(Math.floor(duration), 1);
  const playedTo = useStore(playback.store, (state) => Math.floor(state.position));
  const [draggedTo, setDraggedTo] = useState(null);
  const second = draggedTo ?? playedTo;

  function seek(to) {
    playback.seek(to >= length ? duration : to);
    setDraggedTo(null);
  }

  const bar = (
    <SeekBar
      label="Position"
      second={playedTo}
      length={length}
      spoken={`${spokenTime(second)} of ${spokenTime(length)}`}
      onDrag={setDraggedTo}
      onSeek={seek}
    />
  );
  return (
    <View style={style}>
      {stacked && <Row>{bar}</Row>}
      <Row spread>
        <Text testID="elapsed" variant="strong" style={STEADY_DIGITS}>
          {clockTime(second)}
        </Text>
        {!stacked && bar}
        <Text variant="muted" style={STEADY_DIGITS}>
          {clockTime(length)}
        </Text>
      </Row>
    </View>
  );
}
