import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useGo } from '../../../navigation/useGo';
import { useUser } from '../../../services/session';

const STATES = {
  pending: {
    icon: 'hourglass-top',
    message:
      'A moderator is checking your licence. This page will open by itself once you are verified.',
  },
  rejected: {
    icon: 'gpp-bad',
    message: 'Your licence could not be verified. Check your details and send a clear photo.',
  },
};

export function VerificationStatus() {
  const go = useGo();
  const { verifyState, verifyReason } = useUser().doctorProfile;
  return (
    <Card>
      <EmptyState
        {...STATES[verifyState]}
        action={{ label: 'Edit my details', onPress: () => go.to('EditProfile') }}
      />
      {Boolean(verifyReason) && (
        <Notice tone="advisory" message={`The moderator wrote: ${verifyReason}`} />
      )}
    </Card>
  );
}
