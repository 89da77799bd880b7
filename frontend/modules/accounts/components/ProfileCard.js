import { STAGES } from '../../../../domain/accounts.js';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';

function describe({ patientProfile, doctorProfile }) {
  if (doctorProfile) return `${doctorProfile.department}, ${doctorProfile.hospital}`;
  const stage = STAGES.find(({ value }) => value === patientProfile.stage);
  return `${stage.label} · Born ${patientProfile.birthYear}`;
}

function NewDetails({ profile: { newDisplayName, newHospital, verifyState, verifyReason } }) {
  if (newDisplayName) {
    const message = `${newDisplayName}, ${newHospital}. You stay verified meanwhile.`;
    return (
      <Notice icon="hourglass-top" title="New details wait for a moderator" message={message} />
    );
  }
  if (verifyState !== 'verified' || !verifyReason) return null;
  return (
    <Notice tone="advisory" title="Your new details were not approved" message={verifyReason} />
  );
}

export function ProfileCard({ user }) {
  const go = useGo();
  const hasProfile = user.role !== 'moderator';
  const name = user.displayName ?? 'Moderator';
  return (
    <Card>
      <Stack gap="xs" style={{ alignItems: 'center' }}>
        <Avatar name={name} size={72} />
        <Text variant="title" center>
          {name}
        </Text>
        {hasProfile && <Text center>{describe(user)}</Text>}
        <Text variant="muted" center>
          {user.email ?? user.phone}
        </Text>
      </Stack>
      {user.doctorProfile && <NewDetails profile={user.doctorProfile} />}
      {hasProfile && (
        <Button
          variant="outlined"
          icon="edit"
          label="Edit profile"
          onPress={() => go.to('EditProfile')}
        />
      )}
    </Card>
  );
}
