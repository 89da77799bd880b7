import { TARGET_TYPES } from '../../../../domain/moderation.js';
import { ActionButton } from '../../../components/ActionButton';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Attachments } from '../../../components/files/Attachments';
import { Grid, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { openLink } from '../../../navigation/links';
import { formatMoment } from '../../../services/dates';
import { decideOnPost } from '../../../services/moderation';
import { HideButton } from './HideButton';

const CLOSED = { icon: 'done-all', label: 'Reports closed' };
const RESTORED = { icon: 'visibility', label: 'Post restored' };
const KEPT = { icon: 'visibility', label: 'Post stays shown' };

function Decisions({ report }) {
  const { post, state } = report;
  const show = (label, outcome) => (
    <ActionButton
      variant="outlined"
      icon="check"
      label={label}
      outcome={outcome}
      action={() => decideOnPost(report, false)}
    />
  );
  if (!post) return state === 'open' && show('Close the reports', CLOSED);
  return (
    <Grid maxColumns={state === 'open' ? 2 : 1} minWidth={170}>
      {(state === 'open' || post.hidden) &&
        (post.hidden ? show('Restore', RESTORED) : show('Keep shown', KEPT))}
      {(state === 'open' || !post.hidden) && (
        <HideButton target={report} label={post.hidden ? 'Keep hidden' : 'Hide now'} />
      )}
    </Grid>
  );
}

function Excerpt({ post }) {
  return (
    <Card inset>
      <Text variant="muted">By {post.authorName}</Text>
      {Boolean(post.title) && <Text variant="strong">{post.title}</Text>}
      <Text>{post.body}</Text>
      <Attachments files={post.images} />
      <Button variant="text" label="Open the full post" onPress={() => openLink(post.link)} />
    </Card>
  );
}

export function ReportedPostCard({ report }) {
  const { targetType, post, reasons, createdAt } = report;
  const status = post?.hidden
    ? { tone: 'advisory', icon: 'visibility-off', label: 'Hidden' }
    : { icon: 'visibility', label: 'Shown' };
  return (
    <Card role="article" title={TARGET_TYPES[targetType]} action={post && <Badge {...status} />}>
      {post ? <Excerpt post={post} /> : <Text>Its author has deleted it.</Text>}
      <Stack gap="xs">
        <Text variant="strong">
          {reasons.length === 1 ? '1 report' : `${reasons.length} reports`}
        </Text>
        {reasons.map((reason, index) => (
          <Row key={index} top>
            <Text aria-hidden style={{ flexShrink: 0 }}>
              •
            </Text>
            <Text>{reason}</Text>
          </Row>
        ))}
        <Text variant="muted">Latest: {formatMoment(createdAt)}</Text>
      </Stack>
      <Decisions report={report} />
    </Card>
  );
}
