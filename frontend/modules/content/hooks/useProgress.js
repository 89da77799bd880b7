import { useCallback, useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import {
  currentProgress,
  discardRefusedProgress,
  LANE,
  noteProgress,
  queueProgress,
  useSeen,
} from '../../../services/contentProgress';
import { useOutbox } from '../../../services/outbox';
import { currentUser, useSession } from '../../../services/session';

const SAVE_DELAY_MS = { video: 5000, other: 1500 };

// Gives a function from any card or item to its progress, unsent progress included.
export function useProgressOf() {
  const seen = useSeen();
  const entries = useOutbox(LANE);
  return useCallback((item) => currentProgress(item, seen, entries), [seen, entries]);
}

export function useRefusedProgressCleanUp() {
  const entries = useOutbox(LANE);
  useEffect(() => discardRefusedProgress(entries), [entries]);
}

// `report({position?, watched?})` may be called often. It is saved every few seconds, on `flush()`,
// and when the screen or the app is left. Neither function changes between renders.
export function useProgressReporter(item) {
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
  return reporter;
}

export function useProgress(item) {
  return { progress: useProgressOf()(item), ...useProgressReporter(item) };
}
