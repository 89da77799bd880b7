import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { watchMovement } from './movement';

// How long it takes to notice that something is there, and to read enough of it to decide.
export const NOTICE_MS = 500;
export const READ_MS = 700;

// `settling` is true for `ms` from the start, from a change of `subject`, and from `unsettle()`.
export function useSettling(ms, subject) {
  const [settling, setSettling] = useState(true);
  const timer = useRef(null);
  const unsettle = useCallback(() => {
    setSettling(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setSettling(false), ms);
  }, [ms]);
  useLayoutEffect(() => {
    unsettle();
    return () => clearTimeout(timer.current);
  }, [unsettle, subject]);
  return { settling, unsettle };
}

// The same, and also from whenever the View that has `ref` is pushed to another place.
export function useSettlingInPlace(ms, subject) {
  const ref = useRef(null);
  const { settling, unsettle } = useSettling(ms, subject);
  useLayoutEffect(() => watchMovement(ref.current, unsettle), [unsettle]);
  return { ref, settling, unsettle };
}

// A View's props. Disabling its controls instead would take the keyboard's focus from them.
export const ignoreTapsWhile = (settling, style) => ({
  // Otherwise a phone makes and drops the view at each change, and moves its children.
  collapsable: false,
  // In a browser a child can take pointer events back, as tabs do. public/index.html forbids it.
  dataSet: settling ? { settling } : undefined,
  style: [style, settling && styles.inert],
});

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
