import { useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Attachments } from '../../../components/files/Attachments';
import { Grid, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../services/dates';
import { decideVerification } from '../../../services/verifications';
import { RejectionDialog } from './RejectionDialog';

const BADGES = {
  pending: { tone: 'advisory', icon: 'hourglass-top', label: 'Waiting' },
  verified: { tone: 'good', icon: 'verified-user', label: 'Verified' },
  rejected: { tone: 'error', icon: 'gpp-bad', label: 'Rejected' },
};

export function CandidateCard({ doctor }) {
  const [rejecting, setRejecting] = useState(false);
  const { displayName, title, department, hospital, bio, verifyState, verifyReason } = doctor;
  const rejectLabel = verifyState === 'verified' ? 'Withdraw verification' : 'Reject';

  return (
    <Card title={displayName} action={<Badge {...BADGES[verifyState]} />}>
      <Stack gap="xs">
        <Text variant="strong">{hospital}</Text>
        <Text>{[title, department].filter(Boolean).join(', ')}</Text>
        {Boolean(bio) && <Text variant="muted">{bio}</Text>}
        <Text variant="muted">Sent: {formatMoment(doctor.submittedAt)}</Text>
      </Stack>
      <Attachments files={doctor.attachments.map((file) => ({ ...file, name: 'Licence' }))} />
      {Boolean(verifyReason) && <Text>Reason given: {verifyReason}</Text>}
      <Grid maxColumns={verifyState === 'pending' ? 2 : 1}>
        {verifyState !== 'verified' && (
          <ActionButton
            variant="outlined"
            icon="check"
            label="Verify"
            ask={{
              title: `Verify ${displayName}?`,
              message:
                'Check that the licence is theirs. Patients will be able to share their records with them.',
            }}
            action={() => decideVerification(doctor, 'verified')}
          />
        )}
        {verifyState !== 'rejected' && (
          <Button
            variant="danger"
            icon="block"
            label={rejectLabel}
            onPress={() => setRejecting(true)}
          />
        )}
      </Grid>
      {rejecting && (
        <RejectionDialog doctor={doctor} label={rejectLabel} onClose={() => setRejecting(false)} />
      )}
    </Card>
  );
}
