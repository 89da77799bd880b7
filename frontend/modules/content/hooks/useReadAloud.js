import * as Speech from 'expo-speech';
import { useEffect, useMemo, useState } from 'react';
import { speechOf } from '../../../../domain/articleText.js';
import { stayAwake, voiceOptions } from '../readerPlatform';
import { useReaderSettings } from './useReaderSettings';

const SILENT = { at: null, paused: false, failed: false };

export function useReadAloud(blocks, onShow) {
  const sentences = useMemo(() => speechOf(blocks), [blocks]);
  const rate = useReaderSettings((settings) => settings.speed);
  const [{ at, paused, failed }, setState] = useState(SILENT);
  const { text, language, index = null } = sentences[at] ?? {};
  const speaking = text !== undefined && !paused && onShow;

  useEffect(() => (speaking ? stayAwake() : undefined), [speaking]);
  useEffect(() => {
    if (!speaking) return;
    let underWay = true;
    const endWith = (state) => () => {
      if (underWay) setState({ ...SILENT, ...state });
      underWay = false;
    };
    const onError = endWith({ failed: true });
    const onDone = endWith({ at: at + 1 });
    Speech.speak(text, { ...voiceOptions(language), rate, onDone, onError });
    return () => {
      if (underWay) Speech.stop();
      underWay = false;
    };
  }, [speaking, at, text, language, rate]);

  return {
    index,
    paused,
    failed,
    start: (block) => setState({ ...SILENT, at: sentences.findIndex((s) => s.index >= block) }),
    togglePause: () => setState({ ...SILENT, at, paused: !paused }),
    stop: () => setState(SILENT),
  };
}
