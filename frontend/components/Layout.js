import { Children, Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, useTextScale } from '../theme';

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

// Equal columns, as many as fit: fewer on a narrow screen or with large text. `balanced` makes four
// cells two and two, not three and one.
export function Grid({ minWidth = 130, maxColumns = 2, gap = 'md', balanced, children, ...props }) {
  const [width, setWidth] = useState(Infinity);
  const cells = Children.toArray(children);
  const fitting = Math.floor(width / (minWidth * useTextScale() + space[gap]));
  const most = Math.max(1, Math.min(maxColumns, fitting));
  const columns = balanced ? Math.ceil(cells.length / Math.ceil(cells.length / most)) : most;
  return (
    // A screen that is covered by another measures zero.
    <View
      {...props}
      style={[styles.grid, { margin: -space[gap] / 2 }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
    >
      {cells.map((child) => (
        <View
          key={child.key}
          style={{ padding: space[gap] / 2, width: `${Math.floor(10000 / columns) / 100}%` }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

// A Card's rows, with a rule between each and the next.
export function Ruled({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <View style={styles.rule} />}
      {child}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  rule: { height: 1, backgroundColor: colors.divider },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
