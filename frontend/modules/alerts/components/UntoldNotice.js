import { useEffect, useState } from 'react';
import { ageOf } from '../../../../domain/alerts';
import { SEEK_CARE } from '../../../../domain/alertWords';
import { Notice } from '../../../components/Notice';
import { everyonesEntries } from '../../../services/outboxStorage';
import { useSession } from '../../../services/session';

const isUrgent = ({ meta }) =>
  meta?.assessment?.level === 'critical' && !ageOf(meta.reading, { now: Date.now() }).pastResult;

// For the sign-in screen, which anyone may see: it names no person and no value.
export function UntoldNotice() {
  const lostInForm = useSession((session) => session.lostCriticalValue);
  const [inOutbox, setInOutbox] = useState(false);
  useEffect(() => {
    everyonesEntries().then((entries) => setInOutbox(entries.some(isUrgent)));
  }, []);
  if (!inOutbox && !lostInForm) return null;
  const what = lostInForm
    ? 'A critical value was not saved. Sign in and enter it again.'
    : 'A critical reading is still on this device. Sign in to send it.';
  return (
    <Notice
      tone="critical"
      title="Your doctor has not been told"
      message={`${what} ${SEEK_CARE}`}
    />
  );
}
