import { ActionButton } from '../../../components/ActionButton';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { AdviceLabel, Byline } from '../../../components/Post';
import { Text } from '../../../components/Text';
import { setHelpful } from '../../../services/questions';
import { useUser } from '../../../services/session';
import { PostFooter } from './PostFooter';

function Helpful({ answer }) {
  const { id, role } = useUser();
  const { authorId, helpfulCount, votedHelpful } = answer;
  if (authorId === id || role === 'moderator') {
    return <Text variant="muted">{helpfulCount} found this helpful</Text>;
  }
  return (
    <ActionButton
      variant={votedHelpful ? 'filled' : 'outlined'}
      icon={votedHelpful ? 'thumb-up' : 'thumb-up-off-alt'}
      label={`${votedHelpful ? 'Helped me' : 'Helpful'} (${helpfulCount})`}
      action={() => setHelpful(answer, !votedHelpful)}
    />
  );
}

export function AnswerCard({ answer }) {
  const { authorName, hospital, createdAt, byVerifiedDoctor, body, disclaimer } = answer;
  return (
    <Card role="article">
      <Byline name={authorName} detail={hospital} at={createdAt} />
      {byVerifiedDoctor && <Badge tone="good" icon="verified" label="Verified doctor" />}
      {!disclaimer && <Badge icon="person-outline" label="Not a doctor" />}
      <Text selectable>{body}</Text>
      <AdviceLabel label={disclaimer} />
      <PostFooter targetType="answer" post={answer}>
        <Helpful answer={answer} />
      </PostFooter>
    </Card>
  );
}
