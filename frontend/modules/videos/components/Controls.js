import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { SKIP_SECONDS, SPEEDS } from '../../../../domain/playback.js';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Dialog } from '../../../components/Dialog';
import { Row, Stack } from '../../../components/Layout';
import { useTextScale } from '../../../theme';
import { ControlButton } from './ControlButton';
import { Timeline } from './Timeline';

const ROOM_FOR_THREE_LABELS = 270;
const ROOM_FOR_ONE_ROW = 560;
const SPEED_OPTIONS = SPEEDS.map((value) => ({
  value,
  label: `${value}× ${value === 1 ? 'normal' : value < 1 ? 'slower' : 'faster'}`,
}));

export function Controls({ playback, settings, cues, full, onToggleFull }) {
  const playing = useStore(playback.store, (state) => state.playing);
  const ended = useStore(playback.store, (state) => state.position >= playback.duration);
  const [choosingSpeed, setChoosingSpeed] = useState(false);
  const { width, height } = useWindowDimensions();
  const cramped = width / useTextScale() < ROOM_FOR_THREE_LABELS;
  const oneRow = full && width > height && width >= ROOM_FOR_ONE_ROW;
  const shape = full && (oneRow || cramped) ? 'icon' : cramped ? 'line' : 'tile';
  const Group = shape === 'line' ? Stack : Row;
  const groupStyle = !oneRow && shape !== 'line' && styles.spread;

  const transport = (
    <Group gap="sm" style={groupStyle}>
      <ControlButton
        shape={shape}
        icon="replay-10"
        label={`Back ${SKIP_SECONDS} s`}
        name={`Back ${SKIP_SECONDS} seconds`}
        onPress={() => playback.skip(-SKIP_SECONDS)}
      />
      <ControlButton
        shape={shape}
        filled
        icon={playing ? 'pause' : ended ? 'replay' : 'play-arrow'}
        label={playing ? 'Pause' : ended ? 'Play again' : 'Play'}
        onPress={playback.toggle}
      />
      <ControlButton
        shape={shape}
        icon="forward-10"
        label={`Ahead ${SKIP_SECONDS} s`}
        name={`Ahead ${SKIP_SECONDS} seconds`}
        onPress={() => playback.skip(SKIP_SECONDS)}
      />
    </Group>
  );
  const options = (
    <Group gap="sm" style={groupStyle}>
      <ControlButton
        shape={shape}
        quiet
        icon="speed"
        label={`Speed ${settings.speed}×`}
        onPress={() => setChoosingSpeed(true)}
      />
      {cues.length > 0 && (
        <ControlButton
          shape={shape}
          quiet
          icon={settings.captions ? 'closed-caption' : 'closed-caption-disabled'}
          label={settings.captions ? 'Captions on' : 'Captions off'}
          onPress={() => settings.change({ captions: !settings.captions })}
        />
      )}
      <ControlButton
        shape={shape}
        quiet
        icon={full ? 'fullscreen-exit' : 'fullscreen'}
        label={full ? 'Close' : 'Full screen'}
        name={full ? 'Close full screen' : undefined}
        onPress={onToggleFull}
      />
    </Group>
  );
  const Bar = oneRow ? Row : Stack;

  function chooseSpeed(speed) {
    settings.change({ speed });
    setChoosingSpeed(false);
  }

  return (
    <Bar gap="sm">
      <Timeline playback={playback} stacked={cramped && !oneRow} style={oneRow && styles.grow} />
      {transport}
      {options}
      {choosingSpeed && (
        <Dialog title="Speed" onClose={() => setChoosingSpeed(false)}>
          <Chips
            label="Speed"
            options={SPEED_OPTIONS}
            value={settings.speed}
            onChange={chooseSpeed}
          />
          <Button variant="outlined" label="Cancel" onPress={() => setChoosingSpeed(false)} />
        </Dialog>
      )}
    </Bar>
  );
}

const styles = StyleSheet.create({
  spread: { alignItems: 'stretch', justifyContent: 'space-around' },
  grow: { flex: 1 },
});
