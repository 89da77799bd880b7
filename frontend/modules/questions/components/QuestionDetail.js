import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Attachments } from '../../../components/files/Attachments';
import { Byline } from '../../../components/Post';
import { Text } from '../../../components/Text';
import { PostFooter } from './PostFooter';

export function QuestionDetail({ question }) {
  const { authorName, createdAt, title, body, topic, images } = question;
  return (
    <Card>
      <Byline name={authorName} at={createdAt} />
      <Text variant="heading">{title}</Text>
      <Text selectable>{body}</Text>
      <Attachments files={images} />
      <PostFooter targetType="question" post={question}>
        <Badge icon="label-outline" label={topic} />
      </PostFooter>
    </Card>
  );
}
