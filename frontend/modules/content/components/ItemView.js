import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { VideoLesson } from '../../videos/components/VideoLesson';
import { useAskAuthor } from '../hooks/useAskAuthor';
import { useHeadStart } from '../hooks/useHeadStart';
import { useProgress } from '../hooks/useProgress';
import { ItemActions } from './ItemActions';
import { ItemEnding } from './ItemEnding';
import { Lessons } from './Lessons';
import { MediaPage } from './MediaPage';
import { Reader } from './Reader';

// `startAt` overrides the saved place, for a link to the spot that a question was about.
// With `isCard`, `item` is only a video's card, which is enough to start loading its picture.
export const ItemView = memo(function ItemView({ item, isCard, courseId, startAt }) {
  const { progress, report, flush } = useProgress(item);
  const playingAt = useRef(null);
  const isVideo = item.kind === 'video';
  const [headStart, endHeadStart] = useHeadStart(isVideo);
  // Deferred, so that the rest is drawn in slices, between which the video's events get through.
  const pictureOnly = useDeferredValue(isCard || headStart) || isCard;
  useEffect(() => {
    if (pictureOnly) return;
    report({});
    // Refetching the lists now would take the link from the video. Leaving does it.
    flush({ quiet: isVideo });
  }, [pictureOnly, isVideo, report, flush]);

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
  if (isVideo) {
    const save = (update) => {
      report(update);
      flush({ quiet: true });
    };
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
});
