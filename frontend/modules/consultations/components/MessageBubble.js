import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Attachments } from '../../../components/files/Attachments';
import { Row } from '../../../components/Layout';
import { AdviceLabel } from '../../../components/Post';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../services/dates';
import { useUser } from '../../../services/session';
import { colors, space } from '../../../theme';

export function MessageBubble({ message, consultation: { doctorId, doctorName, patientName } }) {
  const { senderId, sentAt, body, attachments, disclaimer } = message;
  const isOwn = useUser().id === senderId;
  const name = senderId === doctorId ? doctorName : patientName;
  return (
    <Card role="article" style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
      <Row wrap spread>
        <Text variant="strong" color={colors.primary}>
          {isOwn ? 'You' : name}
        </Text>
        <Text variant="muted">{formatMoment(sentAt)}</Text>
      </Row>
      {Boolean(body) && <Text selectable>{body}</Text>}
      <Attachments files={attachments} />
      <AdviceLabel label={disclaimer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: space.sm },
  own: { marginLeft: '10%', borderBottomRightRadius: space.xs, backgroundColor: colors.inset },
  theirs: { marginRight: '10%', borderBottomLeftRadius: space.xs },
});
