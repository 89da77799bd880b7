import { CONTENT_KINDS } from '../../../../domain/contentKinds.js';
import { clockTime } from '../../../../domain/playback.js';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';

function describePlace(kind, position) {
  if (kind === 'video') return `Video, at ${clockTime(position)}`;
  return kind === 'article' ? `Article, paragraph ${position + 1}` : CONTENT_KINDS[kind];
}

// The Learn item that a question is about, and the place in it.
export function ItemPlace({ kind, title, position, quote, onPress }) {
  return (
    <Card inset>
      <ListRow
        icon={kind === 'video' ? 'play-circle-outline' : 'menu-book'}
        title={title}
        detail={describePlace(kind, position)}
        onPress={onPress}
      />
      {Boolean(quote) && <Text>“{quote}”</Text>}
    </Card>
  );
}
