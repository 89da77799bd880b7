import { assessVital } from '../../../../domain/vitals';
import { Badge } from '../../../components/Badge';
import { OutboxStatus } from '../../../components/OutboxStatus';

export function ReadingMarks({ reading }) {
  return (
    <>
      {reading.critical && <Badge tone="critical" label="Critical" />}
      {assessVital(reading).level === 'advisory' && (
        <Badge tone="advisory" label="Low, no alert sent" />
      )}
      {reading.entry?.state === 'pending' && <OutboxStatus entry={reading.entry} />}
    </>
  );
}
