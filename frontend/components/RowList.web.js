import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { space } from '../theme';
import { Screen } from './Screen';

const ALWAYS_LAID_OUT = 50;
const ROW = { display: 'flex', flexDirection: 'column' };
// The browser skips the layout of such a row until it nears the screen. It also clips the row,
// so the padding makes room for a card's shadow.
const FAR_ROW = {
  ...ROW,
  contentVisibility: 'auto',
  containIntrinsicHeight: 'auto 100px',
  margin: -space.md,
  padding: space.md,
};

// Every row is in the page, where Find and screen readers reach it too. The web's FlatList draws
// ten and waits for requestIdleCallback, with no timeout, to draw more: a busy browser never does.
export function RowList({ rows, header, footer, onEndReached }) {
  const screen = useRef(null);
  const end = useRef(null);

  useEffect(() => {
    if (!onEndReached) return undefined;
    const observer = new IntersectionObserver(
      (changes) => changes.at(-1).isIntersecting && onEndReached(),
      { root: screen.current.getScrollableNode(), rootMargin: '100% 0px' },
    );
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [onEndReached, rows.length]);

  return (
    <Screen ref={screen}>
      {header}
      {rows.map(({ key, view }, at) => (
        <div key={key} style={at < ALWAYS_LAID_OUT ? ROW : FAR_ROW}>
          {view}
        </div>
      ))}
      <View ref={end}>{footer}</View>
    </Screen>
  );
}
