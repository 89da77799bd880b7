import { View } from 'react-native';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useUser } from '../../../services/session';
import { ReportButton } from '../../moderation/components/ReportButton';

// What can be done about a question or an answer. Children go before the report button.
export function PostFooter({ targetType, post, children }) {
  const isOwn = useUser().id === post.authorId;
  if (post.hidden) {
    const message = 'Only its author and moderators can see this.';
    return <Notice tone="advisory" icon="visibility-off" title="Hidden" message={message} />;
  }
  return (
    <Row wrap spread>
      <View style={{ maxWidth: '100%' }}>{children}</View>
      {!isOwn && <ReportButton targetType={targetType} targetId={post.id} />}
    </Row>
  );
}
