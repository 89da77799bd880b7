import { Divider } from 'react-native-paper';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Byline } from '../../../components/Post';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { answerCountLabel } from '../wording';

export function QuestionCard({ question }) {
  const { id, authorName, createdAt, title, body, topic, answerCount, hidden } = question;
  const go = useGo();
  return (
    <Card onPress={() => go.to('Question', { id })}>
      <Byline name={authorName} at={createdAt} />
      {hidden && <Badge tone="advisory" icon="visibility-off" label="Hidden from others" />}
      <Text variant="heading">{title}</Text>
      <Text numberOfLines={3}>{body}</Text>
      <Divider />
      <Row wrap spread>
        <Row style={{ flexShrink: 1 }}>
          <Icon name="chat-bubble-outline" size={20} />
          <Text variant="strong">{answerCountLabel(answerCount)}</Text>
        </Row>
        <Badge icon="label-outline" label={topic} />
      </Row>
    </Card>
  );
}
