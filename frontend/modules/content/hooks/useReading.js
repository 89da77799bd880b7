import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { createReadingPlace, TOP } from '../readingPlace';
import { useReadAloud } from './useReadAloud';

// Only what stays on screen for a moment counts as read; a fling to the end does not.
const GLANCE_MS = 1000;

export function useReading(blocks, startAt, report) {
  const scroller = useRef();
  const onShow = useIsFocused();
  const voice = useReadAloud(blocks, onShow);
  const [resumedAt] = useState(Math.min(Math.floor(startAt), blocks.length - 1) || TOP);
  const [place] = useState(() =>
    createReadingPlace({
      start: resumedAt,
      scrollTo: (y) => scroller.current?.scrollTo({ y, animated: false }),
      onMove: (position) => report({ position }),
    }),
  );

  useEffect(() => {
    if (!onShow) return;
    let last = '';
    const timer = setInterval(() => {
      const range = place.visible();
      if (String(range) !== last) report({ watched: [range] });
      last = String(range);
    }, GLANCE_MS);
    return () => clearInterval(timer);
  }, [onShow, place, report]);

  useEffect(() => {
    if (voice.index === null) return;
    place.reveal(voice.index);
    report({ position: voice.index, watched: [[voice.index, voice.index + 1]] });
  }, [voice.index, place, report]);

  const scrollProps = {
    ref: scroller,
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => place.scrolled(nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => place.setViewport(nativeEvent.layout.height),
  };
  return { place, voice, resumedAt, scrollProps };
}
