import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  currentProgress,
  discardRefusedProgress,
  noteProgress,
  onProgressChange,
  queueProgress,
} from '../../../services/contentProgress';
import { useOutboxStore } from '../../../services/outbox';
import { currentUser, useSession } from '../../../services/session';

const SAVE_DELAY_MS = { video: 5000, other: 1500 };

// Gives `select()`, which may call currentProgress, and redraws only when its value changes.
// Progress changes at every paragraph, while the whole feed is still mounted under the reader.
export function useFromProgress(select) {
  const last = useRef();
  return useSyncExternalStore(
    onProgressChange,
    () => (last.current = replaceEqualDeep(last.current, select())),
  );
}

export const useProgress = (item) => useFromProgress(() => currentProgress(item));

export function useRefusedProgressCleanUp() {
  useEffect(() => {
    discardRefusedProgress();
    return useOutboxStore.subscribe(discardRefusedProgress);
  }, []);
}

// `report({position?, watched?})` may be called often. It is saved every few seconds, on `flush()`,
// and when the screen or the app is left. Neither function changes between renders.
// The item counts as opened once it is `shown`.
export function useProgressReporter(item, shown = true) {
  const latest = useRef(item);
  useEffect(() => {
    latest.current = item;
  });

  const reporter = useMemo(() => {
    let timer = null;
    let reported = false;
    function save(quiet) {
      clearTimeout(timer);
      timer = null;
      if (!reported || !useSession.getState().token) return;
      reported = quiet;
      // Every save carries all that was seen, so the next one makes up for a failure.
      queueProgress(latest.current, { quiet }).catch(() => {});
    }
    function report(update) {
      // Only patients learn here; an author's or a moderator's look leaves no trace.
      if (currentUser().role !== 'patient' || !latest.current.publishedAt) return;
      noteProgress(latest.current, update);
      reported = true;
      const delay = SAVE_DELAY_MS[latest.current.kind] ?? SAVE_DELAY_MS.other;
      timer ??= setTimeout(() => save(true), delay);
    }
    return { report, flush: ({ quiet = false } = {}) => save(quiet) };
  }, []);

  useEffect(() => {
    const watch = AppState.addEventListener('change', () => reporter.flush());
    return () => {
      watch.remove();
      reporter.flush();
    };
  }, [reporter]);

  useEffect(() => {
    if (!shown) return;
    reporter.report({});
    // Refetching the lists now would take the link from the pictures or the video. Leaving does it.
    reporter.flush({ quiet: true });
  }, [reporter, shown]);
  return reporter;
}
