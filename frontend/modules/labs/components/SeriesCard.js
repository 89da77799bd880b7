import { parseISO } from 'date-fns/parseISO';
import { CALCULATED_EGFR } from '../../../../domain/egfr.js';
import { formatRange } from '../../../../domain/labRanges.js';
import { roundForDisplay } from '../../../../domain/labTrend.js';
import { Card } from '../../../components/Card';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { Text } from '../../../components/Text';
import { TimeChart } from '../../../components/TimeChart';
import { countOf, formatRounded } from '../wording';
import { LatestResult } from './LatestResult';

const ABOUT_EGFR =
  'An estimate of kidney function, worked out from creatinine, age and sex (CKD-EPI 2021). It may differ from the eGFR on a report, and does not change the stage in the profile. It is not worked out under 18, on dialysis, or when sex is set to Other.';

const rounded = (numbers, keys) => ({
  ...numbers,
  ...Object.fromEntries(keys.map((key) => [key, numbers[key] && roundForDisplay(numbers[key])])),
});

function countText({ count, statistics, points }) {
  return [
    `${countOf(count, 'result')} in all.`,
    statistics && statistics.count < count && 'Those with < or > are left out of these figures.',
    points.length < count && 'The chart shows their highs and lows.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function SeriesCard({ series }) {
  const { testKey, name, unit, latest, range, statistics } = series;
  const points = series.points.map((point) => ({
    time: parseISO(point.date).getTime(),
    values: [point.value],
    critical: point.critical,
    text: formatRounded(point, unit),
  }));
  const band = range && { ...range, label: formatRange(rounded(range, ['low', 'high']), unit) };
  return (
    <Card title={name} icon="science">
      {latest && <LatestResult test={series} />}
      <TimeChart dateOnly label={name} unit={unit} points={points} band={band} />
      {statistics && (
        <StatisticsRow statistics={rounded(statistics, ['min', 'max', 'mean'])} decimals={6} />
      )}
      <Text variant="muted">{countText(series)}</Text>
      {testKey === CALCULATED_EGFR.code && <Text variant="muted">{ABOUT_EGFR}</Text>}
    </Card>
  );
}
