import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../domain/numbers';
import { formatDate, formatMoment } from '../services/dates';
import { ChartKey } from './chart/ChartKey';
import { ChartPlot } from './chart/ChartPlot';
import { ChartReadout } from './chart/ChartReadout';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';

const iso = (point) => new Date(point.time).toISOString();

/**
 * points    [{ time (ms), values: [one per line], critical, text? }] in time order;
 *           `text` replaces the value in words, as in "<60 g/L"
 * lines     the names of the two lines, when there are two
 * band      { low, high, label }; either end may be null
 * dateOnly  for results that have a day but no time: give local midnight as `time`
 */
export function TimeChart({ label, unit, points, lines = [label], band, dateOnly }) {
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(null);
  if (points.length < 2) {
    return (
      <EmptyState
        icon="show-chart"
        message="We need more data to draw a chart. It takes at least two readings."
      />
    );
  }

  // A choice is dropped when the points change, so that the readout returns to the newest.
  const seriesKey = `${label} ${points.length} ${points[0].time} ${points.at(-1).time}`;
  const selected = chosen?.seriesKey === seriesKey ? chosen.index : points.length - 1;
  const select = (index) => setChosen({ seriesKey, index });
  const valueOf = ({ text, values }) =>
    text ?? `${values.map((value) => formatNumber(value, 3)).join('/')} ${unit}`;
  const hasCritical = points.some((point) => point.critical);
  const summary = [
    `${label} chart, ${formatDate(iso(points[0]))} to ${formatDate(iso(points.at(-1)))}.`,
    `First ${valueOf(points[0])}, latest ${valueOf(points.at(-1))}.`,
    hasCritical ? 'It includes critical values.' : '',
  ];

  return (
    <Stack>
      {/* A screen that is covered by another measures zero. */}
      <View
        testID="time-chart"
        onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
      >
        <ChartPlot
          {...{ width, points, band, dateOnly, selected }}
          summary={summary.join(' ').trim()}
          onSelect={select}
        />
      </View>
      <ChartKey lines={lines} band={band} hasCritical={hasCritical} />
      <ChartReadout
        value={valueOf(points[selected])}
        when={(dateOnly ? formatDate : formatMoment)(iso(points[selected]))}
        critical={points[selected].critical}
        onEarlier={selected > 0 ? () => select(selected - 1) : null}
        onLater={selected < points.length - 1 ? () => select(selected + 1) : null}
      />
    </Stack>
  );
}
