import { useQuery } from '@tanstack/react-query';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { unreadQuery } from '../../../services/content';
import { colors, useTextScale } from '../../../theme';

export function AdviserWelcome({ adviser }) {
  const unread = useQuery(unreadQuery()).data?.count;
  const roomForAvatar = useTextScale() < 1.5;
  return (
    <Card style={{ backgroundColor: colors.primary }}>
      <Row gap="md">
        {roomForAvatar && <Avatar name={adviser.displayName} size={56} />}
        <Stack gap="xs" grow>
          <Text variant="heading" color={colors.onPrimary}>
            {adviser.displayName}
          </Text>
          {unread !== undefined && (
            <Text variant="strong" color={colors.onPrimary}>
              {unread > 0 ? `${unread} unread` : 'Nothing unread'}
            </Text>
          )}
        </Stack>
      </Row>
      <Text variant="muted" color={colors.pageLight}>
        Your doctor can see which of their articles and videos you have opened and finished.
      </Text>
    </Card>
  );
}

export function NoAdviser() {
  const go = useGo();
  return (
    <Card title="Learn from your own doctor" icon="medical-services">
      <Text>
        Ask a doctor to supervise you, and their articles and videos will come first here.
      </Text>
      <Button variant="outlined" label="Find a doctor" onPress={() => go.to('Doctors')} />
    </Card>
  );
}
