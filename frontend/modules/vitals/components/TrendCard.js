import { VITALS } from '../../../../domain/vitals';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { QueryState } from '../../../components/QueryState';
import { StatisticsRow } from '../../../components/StatisticsRow';
import { Text } from '../../../components/Text';
import { TimeChart } from '../../../components/TimeChart';
import { useTrend } from '../hooks/useTrend';
import { ICONS } from '../looks';

const RANGES = [
  ...[7, 30, 90].map((days) => ({ value: days, label: `${days} days` })),
  { value: undefined, label: 'All time' },
];

function countText({ count, points }, days) {
  const readings = `${count} ${count === 1 ? 'reading' : 'readings'}`;
  const period = days ? `in the last ${days} days` : 'in all';
  const thinned = points.length < count ? ' The chart shows their highs and lows.' : '';
  return `${readings} ${period}.${thinned}`;
}

export function TrendCard({ type, days, onDays, patientId }) {
  const { query, trend } = useTrend(type, days, patientId);
  const { label, unit, fields, decimals } = VITALS[type];
  const lines = fields.map((field) => field.label);
  return (
    <Card title={`${label} (${unit})`} icon={ICONS[type]}>
      <Chips label="Period" options={RANGES} value={days} onChange={onDays} evenFrom={72} />
      <QueryState query={query}>
        {() => (
          <>
            <TimeChart label={label} unit={unit} lines={lines} points={trend.points} />
            {trend.statistics.map((statistics, line) => (
              <StatisticsRow
                key={line}
                title={lines.length > 1 && lines[line]}
                statistics={statistics}
                decimals={Math.min(decimals, 1)}
              />
            ))}
            <Text variant="muted">{countText(trend, days)}</Text>
          </>
        )}
      </QueryState>
    </Card>
  );
}
