import { format } from 'date-fns/format';
import { Platform, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { formatNumber } from '../../../domain/numbers';
import { colors, space, useTextScale } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { nearestPoint, plotBox, valueRange } from './geometry';
import { BAND, LINE_COLORS, Mark, SelectionRing } from './marks';

const HEIGHT = 230;
const DAY_MS = 86_400_000;
// Beyond this many, ordinary marks would hide the line.
const MAX_MARKS = 45;

const formatTick = (value) => formatNumber(value, 3);

// chart-kit labels every nth point, which collides on a true time axis, so dates are drawn here.
function DateAxis({ points, dateOnly, roomForMiddle, inset }) {
  const [start, end] = [points[0].time, points.at(-1).time];
  const days = (end - start) / DAY_MS;
  const short = days < 1 && !dateOnly ? 'HH:mm' : 'd MMM';
  const pattern = days > 300 ? 'MMM yyyy' : short;
  const times = roomForMiddle && days > 3 ? [start, (start + end) / 2, end] : [start, end];
  return (
    <Row spread aria-hidden style={{ paddingLeft: inset }}>
      {times.map((time, place) => (
        <Text key={place} variant="muted">
          {format(time, pattern)}
        </Text>
      ))}
    </Row>
  );
}

export function ChartPlot({ width, points, band, dateOnly, selected, summary, onSelect }) {
  const textScale = useTextScale();
  if (width === 0) return <View style={styles.plot} />;

  const range = valueRange(points, band);
  const fontSize = 15 * Math.min(textScale, 1.4);
  const decimals = range[1] - range[0] < 0.3 ? 2 : Number(range[1] - range[0] < 3);
  const labelWidth = Math.ceil(range[1].toFixed(decimals).length * fontSize * 0.6);
  const box = plotBox(width, HEIGHT, labelWidth);
  const sparse = points.length <= MAX_MARKS;

  function renderDot({ x, y, dataIndex, seriesKey }) {
    const { critical } = points[dataIndex];
    if (!critical && !sparse) return null;
    const testID = `chart-${critical ? 'critical' : 'point'}-${seriesKey}`;
    return <Mark x={x} y={y} line={Number(seriesKey)} critical={critical} testID={testID} />;
  }

  return (
    <>
      {/* chart-kit's own tap handler selects on touch down, so scrolling past would select too. */}
      <View
        testID="chart-plot"
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) =>
          onSelect(nearestPoint(points, box, range, { x, y }))
        }
        style={styles.plot}
      >
        <View style={styles.drawing}>
          <LineChart
            accessibilityLabel={summary}
            data={points.map(({ time, values }) => ({ ...values, date: new Date(time) }))}
            xKey="date"
            series={points[0].values.map((_, line) => ({
              yKey: String(line),
              color: LINE_COLORS[line],
              strokeWidth: sparse ? 2.5 : 2,
            }))}
            width={width}
            height={HEIGHT}
            yDomain={range}
            yAxisLabelWidth={labelWidth}
            formatYLabel={formatTick}
            formatXLabel={() => ''}
            labelStrategy="hide"
            legend={false}
            decimation={false}
            showHorizontalGridLines
            referenceBands={
              band ? [{ ...BAND, y1: band.low ?? range[0], y2: band.high ?? range[1] }] : []
            }
            renderDot={renderDot}
            selectedIndex={selected}
            renderActiveDot={({ x, y }) => <SelectionRing x={x} y={y} />}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.divider,
              mutedText: colors.muted,
              typography: {
                axisLabelSize: fontSize,
                fontFamily: Platform.select({ web: '-apple-system, Segoe UI, Roboto, sans-serif' }),
              },
            }}
          />
        </View>
      </View>
      <DateAxis
        points={points}
        dateOnly={dateOnly}
        roomForMiddle={width / textScale > 290}
        inset={textScale < 1.5 ? box.left - space.lg : 0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: 'hidden' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
