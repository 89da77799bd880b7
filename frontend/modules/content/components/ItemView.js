import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { colors } from '../../../theme';
import { VideoLesson } from '../../videos/components/VideoLesson';
import { useAskAuthor } from '../hooks/useAskAuthor';
import { useProgress } from '../hooks/useProgress';
import { ItemActions } from './ItemActions';
import { ItemEnding } from './ItemEnding';
import { InformationNotice, ItemHeading } from './ItemHeading';
import { Lessons } from './Lessons';
import { Reader, useBlocks } from './Reader';
import { Block } from './reader/Block';

// A video's or a course's page: the player or the lessons, then whatever the author wrote.
function MediaPage({ item, footer, children }) {
  const blocks = useBlocks(item);
  return (
    <View style={{ flex: 1, backgroundColor: colors.card }}>
      <Screen>
        <ItemHeading item={item} withCover={item.kind === 'course'} />
        {children}
        <View>
          {blocks.map((_, index) => (
            <Block key={index} blocks={blocks} index={index} />
          ))}
        </View>
        <ItemActions item={item} />
        <InformationNotice />
        {footer}
      </Screen>
    </View>
  );
}

// `startAt` overrides the saved place, for a link to the spot that a question was about.
export function ItemView({ item, courseId, startAt }) {
  const { progress, report, flush } = useProgress(item);
  const playingAt = useRef(null);
  useEffect(() => {
    report({});
    flush();
  }, [report, flush]);

  const askAt = useAskAuthor(item);
  const ask = askAt && (() => askAt(playingAt.current ?? progress.position));
  const footer = <ItemEnding item={item} courseId={courseId} progress={progress} onAsk={ask} />;
  if (item.kind === 'course') {
    return (
      <MediaPage item={item} footer={footer}>
        <Lessons course={item} />
      </MediaPage>
    );
  }
  if (item.kind === 'video') {
    const save = (update) => {
      report(update);
      flush({ quiet: true });
    };
    return (
      <MediaPage item={item} footer={footer}>
        <VideoLesson
          item={{ ...item, progress }}
          startAt={startAt}
          onProgress={save}
          onPosition={(second) => (playingAt.current = second)}
        />
      </MediaPage>
    );
  }
  return (
    <Reader
      item={item}
      startAt={startAt ?? progress.position}
      startLabel={startAt === undefined ? 'You were here' : 'The question is about this'}
      report={report}
      onAsk={askAt}
      actions={<ItemActions item={item} />}
      footer={footer}
    />
  );
}
