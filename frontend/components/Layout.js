import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTextScale } from '../theme';

export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View {...props} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

// Equal columns, as many as fit: fewer on a narrow screen or with large text.
export function Grid({ minWidth = 130, maxColumns = 2, children }) {
  const [width, setWidth] = useState(Infinity);
  const fitting = Math.floor(width / (minWidth * useTextScale() + space.md));
  const columns = Math.max(1, Math.min(maxColumns, fitting));
  return (
    // A screen that is covered by another measures zero.
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
    >
      {Children.toArray(children).map((child) => (
        <View
          key={child.key}
          style={[styles.cell, { width: `${Math.floor(10000 / columns) / 100}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
