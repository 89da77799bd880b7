import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../services/dates';
import { useTextScale } from '../../../theme';
import { describePatient } from '../describePatient';

export function PatientProfile({ patient }) {
  const { displayName, transplantDate, boundAt } = patient;
  const largeText = useTextScale() >= 1.5;
  return (
    <Card>
      <Row gap="md">
        {!largeText && <Avatar name={displayName} size={56} />}
        <Stack gap="xs" grow>
          <Text variant={largeText ? 'heading' : 'title'}>{displayName}</Text>
          <Text>{describePatient(patient)}</Text>
          {transplantDate && <Text>{`Transplant on ${formatDate(transplantDate)}`}</Text>}
          {boundAt && <Text variant="muted">{`Your patient since ${formatDate(boundAt)}`}</Text>}
        </Stack>
      </Row>
    </Card>
  );
}
