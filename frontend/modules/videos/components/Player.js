import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { colors, space } from '../../../theme';
import { useMovable } from '../hooks/useMovable';
import { CaptionStrip } from './Captions';
import { Controls } from './Controls';
import { FullScreenPlayer } from './FullScreenPlayer';
import { Picture, Trouble } from './Picture';

// Android's default makes a faster or slower voice higher or lower too.
const keepPitch = (player) => (player.preservesPitch = true);

export function Player({ item, playback, settings, pictureOnly, onFirstFrame }) {
  const { width, height } = item.video;
  const source = useStore(playback.store, (state) => state.source);
  const player = useVideoPlayer(source, keepPitch);
  const [full, setFull] = useState(false);
  const leaveFull = useCallback(() => setFull(false), []);
  useEffect(() => (source ? playback.attach(player) : undefined), [playback, player, source]);

  const { anchor, view } = useMovable(
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      surfaceType="textureView"
      onFirstFrameRender={onFirstFrame}
      style={styles.video}
    />,
  );
  const picture = (
    <Picture playback={playback} coverKey={item.coverKey ?? item.posterKey}>
      {view}
    </Picture>
  );
  const shared = { playback, settings, cues: item.cues };
  // An upright video must leave room for its controls.
  const maxHeight = useWindowDimensions().height / 2;

  return (
    <Card role="group" aria-label="Video player" style={styles.card}>
      {anchor}
      <View style={styles.stage}>
        <View style={{ width: '100%', aspectRatio: width / height, maxHeight }}>
          {!full && picture}
        </View>
        {!pictureOnly && settings.captions && item.cues.length > 0 && <CaptionStrip {...shared} />}
      </View>
      {!pictureOnly && (
        <View style={styles.controls}>
          {!full && <Trouble playback={playback} />}
          <Controls {...shared} onToggleFull={() => setFull(true)} />
        </View>
      )}
      {full && (
        <FullScreenPlayer {...shared} title={item.title} wide={width > height} onClose={leaveFull}>
          {picture}
        </FullScreenPlayer>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  stage: { backgroundColor: colors.black },
  video: { width: '100%', height: '100%' },
  controls: { padding: space.md, paddingTop: space.xs, gap: space.sm },
});
