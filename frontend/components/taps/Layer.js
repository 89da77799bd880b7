import { createContext, useContext, useId, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { ignoreTapsWhile, NOTICE_MS, useSettling } from './useSettling';

const useOverlays = create(() => ({ open: [] }));
const LayerContext = createContext({ inFront: true, unsettle() {} });

export const useLayer = () => useContext(LayerContext);

function Layer({ inFront, children }) {
  const { settling, unsettle } = useSettling(NOTICE_MS, inFront);
  const layer = useMemo(() => ({ inFront, unsettle }), [inFront, unsettle]);
  return (
    <View {...ignoreTapsWhile(settling, { flex: 1 })}>
      <LayerContext value={layer}>{children}</LayerContext>
    </View>
  );
}

// A screen ignores taps for a moment when it opens, is returned to, or a dialog over it closes.
export function ScreenLayer({ focused, children }) {
  const covered = useOverlays(({ open }) => open.length > 0);
  return <Layer inFront={focused && !covered}>{children}</Layer>;
}

// The same for what a Modal holds.
export function OverlayLayer({ children }) {
  const id = useId();
  useLayoutEffect(() => {
    useOverlays.setState(({ open }) => ({ open: [...open, id] }));
    return () => useOverlays.setState(({ open }) => ({ open: open.filter((each) => each !== id) }));
  }, [id]);
  const topmost = useOverlays(({ open }) => open.at(-1) === id);
  return <Layer inFront={topmost}>{children}</Layer>;
}
