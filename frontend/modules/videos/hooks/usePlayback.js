import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { resumeSecond } from '../../../../domain/playback.js';
import { createPlayback } from '../playback';

export function usePlayback({ item, startAt, speed, onProgress, onPosition }) {
  const duration = item.video.durationSeconds;
  const start = Math.min(startAt ?? resumeSecond(item.progress, duration), duration);
  const latestOnProgress = useRef(onProgress);
  const [playback] = useState(() =>
    createPlayback({
      video: item.video,
      start,
      onProgress: (progress) => latestOnProgress.current?.(progress),
    }),
  );
  const focused = useIsFocused();
  const announce = useEffectEvent((position) => onPosition?.(Math.floor(position)));

  useEffect(() => {
    latestOnProgress.current = onProgress;
  });
  useEffect(() => playback.open(), [playback]);
  useEffect(() => playback.setSpeed(speed), [playback, speed]);
  useEffect(() => playback.suggestStart(start), [playback, start]);

  useEffect(() => {
    if (!focused) playback.pause();
  }, [playback, focused]);

  // An app in the background may be closed without another word.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // expo-video pauses a phone's video by itself, but on Android not one that is buffering.
      if (state === 'background' && Platform.OS !== 'web') playback.pause();
      playback.report();
    });
    return () => subscription.remove();
  }, [playback]);

  useEffect(() => {
    announce(playback.store.getState().position);
    return playback.store.subscribe(({ position }, before) => {
      if (Math.floor(position) !== Math.floor(before.position)) announce(position);
    });
  }, [playback]);

  return playback;
}
