import { useEffect } from 'react';
import { keepSentLogs } from '../doseLogs';
import { useCurrentMedications } from '../hooks/useCurrentMedications';
import { useDeviceReminders } from '../hooks/useDeviceReminders';

// Keeps this device's dose reminders in step with the patient's list.
export function Reminders() {
  useDeviceReminders(useCurrentMedications().medications);
  useEffect(keepSentLogs, []);
  return null;
}
