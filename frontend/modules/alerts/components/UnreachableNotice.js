import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { sendTestMessage } from '../../../services/alerts';
import { formatMoment } from '../../../services/dates';
import { useUser } from '../../../services/session';

// Tells a doctor that mail or SMS about alerts is not getting through, until one does.
export function UnreachableNotice() {
  const { email, phone, doctorProfile } = useUser();
  if (!doctorProfile?.unreachableSince) return null;
  return (
    <Notice
      tone="error"
      title="Alert messages are not reaching you"
      message={`We could not deliver to ${email ?? phone} (${formatMoment(doctorProfile.unreachableSince)}). Patients with a new alert are told to call the clinic. Watch this page, and tell whoever runs the app.`}
    >
      <ActionButton variant="outlined" icon="send" label="Send a test" action={sendTestMessage} />
    </Notice>
  );
}
