import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space, useTextScale, widths } from '../../../../theme';
import { useReaderSettings } from '../../hooks/useReaderSettings';
import { Prose } from './Prose';

const NARROWEST_COLUMN = 112;

function Columns({ header, rows }) {
  return (
    <View role="table" style={styles.frame}>
      {[header, ...rows].map((row, at) => (
        <View key={at} role="row" style={[styles.row, at === 0 ? styles.head : styles.ruled]}>
          {row.map((spans, column) => (
            <View key={column} role={at === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
              <Prose spans={spans} style={at === 0 && styles.label} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Stacked({ header, rows }) {
  return (
    <View role="list" style={styles.frame}>
      {rows.map((row, at) => (
        <View key={at} role="listitem" style={at > 0 && styles.ruled}>
          {row.map((spans, column) => {
            const label = [...header[column], { text: ': ' }].map((s) => ({ ...s, bold: true }));
            const style = [styles.line, column === 0 && styles.head];
            return <Prose key={column} spans={[...label, ...spans]} style={style} />;
          })}
        </View>
      ))}
    </View>
  );
}

// Where the columns would not fit, each row becomes labelled lines, so nothing scrolls sideways.
export function Table({ block }) {
  const scale = useTextScale() * useReaderSettings((settings) => settings.size);
  const room = Math.min(useWindowDimensions().width, widths.column) - 2 * space.lg;
  const fits = block.header.length * NARROWEST_COLUMN * scale <= room;
  return fits || block.rows.length === 0 ? <Columns {...block} /> : <Stacked {...block} />;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  head: { backgroundColor: colors.inset },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  cell: { flex: 1, padding: space.sm },
  label: { fontWeight: '700', color: colors.primary },
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
