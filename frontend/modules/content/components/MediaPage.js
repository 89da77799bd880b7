import { View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { colors } from '../../../theme';
import { ItemActions } from './ItemActions';
import { InformationNotice, ItemHeading } from './ItemHeading';
import { useBlocks } from './Reader';
import { Block } from './reader/Block';

function Notes({ item, footer }) {
  const blocks = useBlocks(item);
  return (
    <>
      <View>
        {blocks.map((_, index) => (
          <Block key={index} blocks={blocks} index={index} />
        ))}
      </View>
      <ItemActions item={item} />
      <InformationNotice />
      {footer}
    </>
  );
}

// A video's or a course's page: the player or the lessons, then whatever the author wrote.
export function MediaPage({ item, footer, topOnly, children }) {
  return (
    <View style={{ flex: 1, backgroundColor: colors.card }}>
      <Screen>
        <ItemHeading item={item} withCover={item.kind === 'course'} />
        {children}
        {!topOnly && <Notes item={item} footer={footer} />}
      </Screen>
    </View>
  );
}
