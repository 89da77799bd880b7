import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../services/dates';
import { useUser } from '../../../services/session';
import { colors, radius, space, useTextScale } from '../../../theme';
import { useOpenItem } from '../hooks/useOpenItem';
import { useProgress } from '../hooks/useProgress';
import { kindAndLength } from '../labels';
import { Cover } from './Cover';
import { ProgressLine } from './ProgressLine';

export function ContentCard({ item }) {
  const open = useOpenItem();
  const progress = useProgress(item);
  const { adviser } = useUser();
  const isNew = item.authorId === adviser?.id && !progress.opened;
  return (
    <Card onPress={() => open(item.id)} style={styles.card}>
      <Cover item={item} style={styles.cover} />
      <Stack gap="sm" style={styles.words}>
        <Text variant="heading" role={undefined} aria-level={undefined}>
          {item.title}
        </Text>
        {item.kind === 'experience' && <Badge tone="advisory" label="Not from a doctor" />}
        {Boolean(item.summary) && <Text numberOfLines={2}>{item.summary}</Text>}
        <View>
          <Text variant="muted">{kindAndLength(item)}</Text>
          <Text variant="muted">{`${item.author.displayName} · ${formatDate(item.publishedAt)}`}</Text>
        </View>
        <ProgressLine kind={item.kind} progress={progress} />
      </Stack>
      <Row wrap style={styles.marks}>
        {isNew && <Badge icon="fiber-manual-record" label="New" />}
        {item.saved && <Badge icon="bookmark" label="Saved" />}
      </Row>
    </Card>
  );
}

// The small form, for a short list inside a Card.
export function ContentRow({ item, note }) {
  const open = useOpenItem();
  const progress = useProgress(item);
  const roomForCover = useTextScale() < 1.5;
  return (
    <Card inset onPress={() => open(item.id)}>
      <Row top gap="md">
        {roomForCover && <Cover small item={item} style={styles.thumbnail} />}
        <Stack gap="xs" grow>
          <Text variant="strong" color={colors.primary}>
            {item.title}
          </Text>
          <Text variant="muted">{kindAndLength(item)}</Text>
          <ProgressLine kind={item.kind} progress={progress} />
        </Stack>
      </Row>
      {Boolean(note) && <Text>{`“${note}”`}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
  cover: {
    width: '100%',
    aspectRatio: 2,
    maxHeight: 240,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  words: { padding: space.lg },
  marks: { position: 'absolute', top: space.md, left: space.md, right: space.md },
  thumbnail: { width: 76, height: 76, borderRadius: radius.field },
});
