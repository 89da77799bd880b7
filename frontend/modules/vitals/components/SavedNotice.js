import { formatVital } from '../../../../domain/vitals';
import { Notice } from '../../../components/Notice';
import { counts } from '../hooks/useReadings';

// Confirms a save, since the list is out of sight. A critical or refused one has a louder notice.
export function SavedNotice({ reading }) {
  if (!reading || !counts(reading) || reading.critical) return null;
  const value = formatVital(reading);
  return reading.entry?.state === 'pending' ? (
    <Notice icon="schedule" message={`${value} is kept here, and will be sent.`} />
  ) : (
    <Notice icon="cloud-done" message={`${value} is saved.`} />
  );
}
