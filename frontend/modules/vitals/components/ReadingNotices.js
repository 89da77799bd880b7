import { assessVital } from '../../../../domain/vitals';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { AlertBanner } from '../../alerts/components/AlertBanner';
import { isRefused, useChangedReadings, useRecentReadings } from '../hooks/useReadings';
import { ReadingCard } from './ReadingCard';

const ADVISORY_SHOWN_MS = 12 * 3_600_000;

function LowPressureAdvisory() {
  const now = useNow();
  const latest = useRecentReadings().readings.find(({ type }) => type === 'bp');
  if (!latest || now - Date.parse(latest.measuredAt) > ADVISORY_SHOWN_MS) return null;
  const { level, summary, note } = assessVital(latest);
  if (level !== 'advisory') return null;
  return <Notice tone="advisory" title={summary} message={note} />;
}

// What the patient must not miss, at the top of Health and Trends.
export function ReadingNotices({ explain }) {
  const refused = useChangedReadings().filter(isRefused);
  return (
    <>
      <AlertBanner explain={explain} />
      <LowPressureAdvisory />
      {refused.map((reading) => (
        <ReadingCard key={reading.id} reading={reading} named />
      ))}
    </>
  );
}
