import { StyleSheet } from 'react-native';
import { TOPICS } from '../../../../domain/contentKinds.js';
import { Avatar } from '../../../components/Avatar';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../services/dates';
import { useUser } from '../../../services/session';
import { radius, useTextScale } from '../../../theme';
import { kindAndLength } from '../labels';
import { Cover } from './Cover';

function datesOf({ publishedAt, editedAt }) {
  if (!publishedAt) return 'Draft';
  return formatDate(publishedAt) + (editedAt ? ` · Updated ${formatDate(editedAt)}` : '');
}

// An unsaved draft has no author yet: it is the person looking at it.
export function ItemHeading({ item, withCover = true }) {
  const user = useUser();
  const { displayName, hospital } = item.author ?? user;
  const largeText = useTextScale() >= 1.5;
  return (
    <Stack>
      {withCover && <Cover item={item} style={item.coverKey ? styles.picture : styles.drawing} />}
      <Stack gap="xs">
        <Text variant="muted">{`${TOPICS[item.topic ?? 'general']} · ${kindAndLength(item)}`}</Text>
        <Text variant={largeText ? 'heading' : 'title'}>{item.title || 'No title yet'}</Text>
      </Stack>
      <Row gap="md">
        {!largeText && <Avatar name={displayName} size={44} />}
        <Stack grow style={styles.byline}>
          <Text variant="strong">{displayName}</Text>
          {Boolean(hospital) && <Text variant="muted">{hospital}</Text>}
          <Text variant="muted">{datesOf(item)}</Text>
        </Stack>
      </Row>
      {item.hidden && (
        <Notice tone="advisory" title="Hidden" message="This was reported. Others cannot see it." />
      )}
      {item.kind === 'experience' && (
        <Notice
          tone="advisory"
          title="A patient’s story, not from a doctor"
          message="What helped one person may not suit you. Ask your doctor before you change anything."
        />
      )}
      {item.recommendation && (
        <Notice
          icon="star"
          title="Your doctor recommends this"
          message={item.recommendation.note}
        />
      )}
    </Stack>
  );
}

export function InformationNotice() {
  return (
    <Text variant="muted">
      This is information only. It does not replace a face-to-face diagnosis. The author is
      responsible for what they publish.
    </Text>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, maxHeight: 280, borderRadius: radius.card },
  drawing: { height: 120, borderRadius: radius.card },
  byline: { gap: 0 },
});
