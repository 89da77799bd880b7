import { formatVital } from '../../../../domain/vitals';
import { Notice } from '../../../components/Notice';
import { useBanner } from '../../alerts/hooks/useBanner';
import { counts } from '../hooks/useReadings';

// Confirms a save, since the list is out of sight. A refused one has a louder notice, and so has a
// critical one unless something more urgent holds the banner.
export function SavedNotice({ reading }) {
  const onBanner = useBanner().banner?.alert;
  if (!reading || !counts(reading)) return null;
  if (reading.critical && (!onBanner || onBanner.sourceId === reading.id)) return null;
  const value = formatVital(reading);
  const look = reading.critical && { tone: 'error', title: 'This reading is critical' };
  return reading.entry?.state === 'pending' ? (
    <Notice {...look} icon="schedule" message={`${value} is kept here, and will be sent.`} />
  ) : (
    <Notice {...look} icon="cloud-done" message={`${value} is saved.`} />
  );
}
