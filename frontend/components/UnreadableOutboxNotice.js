import { useOutboxStore } from '../services/outbox';
import { Notice } from './Notice';

export function UnreadableOutboxNotice() {
  const count = useOutboxStore((outbox) => outbox.unreadable);
  if (count === 0) return null;
  return (
    <Notice
      tone="error"
      title={`${count} unsent ${count === 1 ? 'entry' : 'entries'} could not be read`}
      message="Your doctor has not seen this. It is kept on this device. Please check your recent readings and enter again any that are missing."
    />
  );
}
