import { Badge } from '../../../components/Badge';

const PLACES = {
  low: { tone: 'advisory', icon: 'arrow-downward', label: 'Below range' },
  high: { tone: 'advisory', icon: 'arrow-upward', label: 'Above range' },
  within: { tone: 'good', label: 'In range' },
};

export function StatusBadge({ result: { level, place } }) {
  if (level === 'critical') return <Badge tone="critical" label="Critical" />;
  // A wide printed range, or a creatinine that is rising inside it, must not look reassuring.
  if (level === 'advisory') return <Badge tone="advisory" label="Needs attention" />;
  return place ? <Badge {...PLACES[place]} /> : null;
}
