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

function Reject({ doctor, about, label }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" icon="block" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <RejectionDialog
          doctor={doctor}
          about={about}
          label={label}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function NewDetails({ doctor }) {
  const { newDisplayName, newHospital, newLicenseFileKey, licenseFileKey } = doctor;
  return (
    <Card inset title="New details, waiting">
      <Stack gap="xs">
        <Text variant="strong">{newDisplayName}</Text>
        <Text>{newHospital}</Text>
        {newLicenseFileKey !== licenseFileKey && <Text>A new licence, shown first above</Text>}
      </Stack>
      <Grid maxColumns={2}>
        <ActionButton
          variant="outlined"
          icon="check"
          label="Approve"
          ask={{ title: `Approve ${newDisplayName}?`, message: 'Patients will see these details.' }}
          subject={doctor.submittedAt}
          outcome={{ icon: 'verified-user', label: 'New details approved' }}
          action={() => decideVerification(doctor, { state: 'verified', about: 'newDetails' })}
        />
        <Reject doctor={doctor} about="newDetails" label="Reject" />
      </Grid>
    </Card>
  );
}

export function CandidateCard({ doctor }) {
  const { displayName, title, department, hospital, bio, verifyState, verifyReason } = doctor;
  const { unreachableSince } = doctor;
  const rejectLabel = verifyState === 'verified' ? 'Withdraw verification' : 'Reject';

  return (
    <Card title={displayName} action={<Badge {...BADGES[verifyState]} />}>
      {unreachableSince && (
        <Badge tone="error" label={`Not reachable: ${formatMoment(unreachableSince)}`} />
      )}
      <Stack gap="xs">
        <Text variant="strong">{hospital}</Text>
        <Text>{[title, department].filter(Boolean).join(', ')}</Text>
        {Boolean(bio) && <Text variant="muted">{bio}</Text>}
        <Text variant="muted">Sent: {formatMoment(doctor.submittedAt)}</Text>
      </Stack>
      <Attachments files={doctor.attachments.map((file) => ({ ...file, name: 'Licence' }))} />
      {Boolean(verifyReason) && <Text>Reason given: {verifyReason}</Text>}
      {doctor.newDisplayName && <NewDetails doctor={doctor} />}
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
            subject={doctor.submittedAt}
            outcome={BADGES.verified}
            action={() => decideVerification(doctor, { state: 'verified', about: 'doctor' })}
          />
        )}
        {verifyState !== 'rejected' && (
          <Reject doctor={doctor} about="doctor" label={rejectLabel} />
        )}
      </Grid>
    </Card>
  );
}
