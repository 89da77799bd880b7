import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Row, Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useTextScale } from '../../../theme';

export function DoctorRow({ doctor, onPress }) {
  const { displayName, title, department, hospital, isAdviser, following } = doctor;
  const detail = `${[title, department].filter(Boolean).join(', ')}\n${hospital}`;
  return (
    <Row gap="md">
      {useTextScale() < 1.5 && <Avatar name={displayName} />}
      <Stack grow>
        <ListRow title={displayName} detail={detail} onPress={onPress}>
          {isAdviser && <Badge tone="good" icon="verified-user" label="Your supervising doctor" />}
          {following && !isAdviser && <Badge icon="star" label="Following" />}
        </ListRow>
      </Stack>
    </Row>
  );
}
