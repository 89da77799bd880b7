import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { clockTime, cueIndexAt, oneLine } from '../../../../domain/playback.js';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space, textSize, useTextScale } from '../../../theme';

// A long talk has a thousand lines, which a cheap phone cannot draw at once.
const LINES_PER_PART = 50;
const LEAVE_ALONE_MS = 5000;

export function FollowingTranscript({ cues, playback }) {
  const current = useStore(playback.store, ({ position }) => cueIndexAt(cues, position));
  const playingPart = Math.floor(Math.max(current, 0) / LINES_PER_PART);
  const [browsed, setBrowsed] = useState({});
  const part = browsed.from === playingPart ? browsed.part : playingPart;
  const browse = (step) => setBrowsed({ from: playingPart, part: part + step });
  const first = part * LINES_PER_PART;
  return (
    <>
      <Text variant="muted">Tap a line to go there in the video.</Text>
      {part > 0 && (
        <Button
          variant="text"
          icon="expand-less"
          label="Earlier lines"
          onPress={() => browse(-1)}
        />
      )}
      <Lines
        key={part}
        cues={cues.slice(first, first + LINES_PER_PART)}
        current={current - first}
        onSeek={playback.seek}
      />
      {first + LINES_PER_PART < cues.length && (
        <Button variant="text" icon="expand-more" label="Later lines" onPress={() => browse(1)} />
      )}
    </>
  );
}

// Only this box scrolls to the current line, never the page, and not while it is being handled.
function Lines({ cues, current, onSeek }) {
  const box = useRef(null);
  const tops = useRef([]);
  const handledAt = useRef(0);
  const [measured, setMeasured] = useState(0);
  const noteHandling = () => (handledAt.current = Date.now());
  const noteTop = useCallback((index, top) => {
    tops.current[index] = top;
    setMeasured((count) => count + 1);
  }, []);

  useEffect(() => {
    const top = tops.current[current];
    if (top === undefined || Date.now() - handledAt.current < LEAVE_ALONE_MS) return;
    box.current.scrollTo({ y: Math.max(top - space.xl, 0) });
  }, [current, measured]);

  const maxHeight = Math.min(280 * useTextScale(), useWindowDimensions().height * 0.6);
  return (
    <ScrollView
      ref={box}
      role="group"
      aria-label="Transcript lines"
      nestedScrollEnabled
      persistentScrollbar
      onTouchMove={noteHandling}
      onScrollBeginDrag={noteHandling}
      onWheel={noteHandling}
      style={[styles.box, { maxHeight }]}
    >
      {cues.map((cue, index) => (
        <Line
          key={index}
          cue={cue}
          index={index}
          isCurrent={index === current}
          onSeek={onSeek}
          onTop={noteTop}
        />
      ))}
    </ScrollView>
  );
}

const Line = memo(function Line({ cue, index, isCurrent, onSeek, onTop }) {
  const ink = isCurrent ? colors.onPrimary : undefined;
  return (
    <Touchable
      aria-current={isCurrent || undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onSeek(cue.start)}
      onLayout={({ nativeEvent }) => onTop(index, nativeEvent.layout.y)}
      style={[styles.line, isCurrent && styles.current]}
    >
      <Text variant="muted" color={ink} style={styles.time}>
        {clockTime(cue.start)}
      </Text>
      <Text color={ink} style={styles.words}>
        {oneLine(cue.text)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  box: { borderRadius: radius.field, backgroundColor: colors.inset },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
    margin: space.xs,
    padding: space.sm,
    borderRadius: radius.field - space.xs,
  },
  current: { backgroundColor: colors.text },
  time: { fontVariant: ['tabular-nums'] },
  words: { ...textSize(18), flexGrow: 1, flexBasis: 180 },
});
