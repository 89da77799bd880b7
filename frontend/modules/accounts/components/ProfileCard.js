import { STAGES } from '../../../../domain/accounts.js';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';

function describe({ patientProfile, doctorProfile }) {
  if (doctorProfile) return `${doctorProfile.department}, ${doctorProfile.hospital}`;
  const stage = STAGES.find(({ value }) => value === patientProfile.stage);
  return `${stage.label} · Born ${patientProfile.birthYear}`;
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
