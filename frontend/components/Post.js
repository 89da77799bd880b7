import { View } from 'react-native';
import { formatMoment } from '../services/dates';
import { useTextScale } from '../theme';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Row } from './Layout';
import { Text } from './Text';

// Who wrote a question, answer or message, and when.
export function Byline({ name, detail, at, trailing }) {
  const roomForAvatar = useTextScale() < 1.5;
  return (
    <Row gap="md">
      {roomForAvatar && <Avatar name={name} size={40} />}
      <View style={{ flex: 1 }}>
        <Text variant="strong">{name}</Text>
        {Boolean(detail) && <Text variant="muted">{detail}</Text>}
        <Text variant="muted">{formatMoment(at)}</Text>
      </View>
      {trailing}
    </Row>
  );
}

export const AdviceLabel = ({ label }) => label && <Badge label={label} />;
