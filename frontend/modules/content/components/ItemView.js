import { memo, useDeferredValue, useRef } from 'react';
import { currentProgress } from '../../../services/contentProgress';
import { VideoLesson } from '../../videos/components/VideoLesson';
import { useAskAuthor } from '../hooks/useAskAuthor';
import { useHeadStart } from '../hooks/useHeadStart';
import { useProgress, useProgressReporter } from '../hooks/useProgress';
import { ItemActions } from './ItemActions';
import { ItemEnding } from './ItemEnding';
import { Lessons } from './Lessons';
import { MediaPage } from './MediaPage';
import { Reader } from './Reader';

function TextPage({ item, courseId, startAt }) {
  const { report } = useProgressReporter(item);
  const askAt = useAskAuthor(item);
  return (
    <Reader
      item={item}
      startAt={startAt ?? currentProgress(item).position}
      startLabel={startAt === undefined ? 'You were here' : 'The question is about this'}
      report={report}
      onAsk={askAt}
      actions={<ItemActions item={item} />}
      footer={<ItemEnding item={item} courseId={courseId} />}
    />
  );
}

// With `isCard`, `item` is only the video's card, which is enough to start loading its picture.
function VideoPage({ item, isCard, courseId, startAt }) {
  const progress = useProgress(item);
  const playingAt = useRef(0);
  const [headStart, endHeadStart] = useHeadStart();
  // Deferred, so that the rest is drawn in slices, between which the video's events get through.
  const pictureOnly = useDeferredValue(isCard || headStart) || isCard;
  const { report, flush } = useProgressReporter(item, !pictureOnly);
  function save(update) {
    report(update);
    flush({ quiet: true });
  }
  const footer = <ItemEnding item={item} courseId={courseId} placeNow={() => playingAt.current} />;
  return (
    <MediaPage item={item} footer={footer} topOnly={pictureOnly}>
      <VideoLesson
        item={{ ...item, progress }}
        startAt={startAt}
        pictureOnly={pictureOnly}
        onFirstFrame={endHeadStart}
        onProgress={save}
        onPosition={(second) => (playingAt.current = second)}
      />
    </MediaPage>
  );
}

function CoursePage({ item }) {
  useProgressReporter(item);
  return (
    <MediaPage item={item} footer={<ItemEnding item={item} />}>
      <Lessons course={item} />
    </MediaPage>
  );
}

const PAGES = { article: TextPage, experience: TextPage, video: VideoPage, course: CoursePage };

// `startAt` overrides the saved place, for a link to the spot that a question was about.
export const ItemView = memo(function ItemView(props) {
  const Page = PAGES[props.item.kind];
  return <Page {...props} />;
});
