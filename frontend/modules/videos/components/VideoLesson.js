import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { usePlayback } from '../hooks/usePlayback';
import { usePlayerSettings } from '../hooks/usePlayerSettings';
import { DownloadCard } from './DownloadCard';
import { Player } from './Player';
import { Transcript } from './Transcript';

// `item` is the reply of GET /content/:id. It resumes from `item.progress`, or from `startAt`.
// `onProgress({position, watched})` is called when there is something to save; `watched` holds
// all that was played since the lesson was opened. `onPosition(second)` follows the video.
// `pictureOnly` leaves out the rest and needs only the item's card. `onFirstFrame()` is optional.
export function VideoLesson(props) {
  const { video } = props.item;
  if (video?.state === 'ready') return <ReadyLesson key={video.key} {...props} />;
  const message =
    video?.state === 'processing' ? 'The video is still being prepared.' : 'There is no video yet.';
  return <Notice icon="videocam-off" message={message} />;
}

function ReadyLesson({ item, pictureOnly, onFirstFrame, ...props }) {
  const settings = usePlayerSettings();
  const playback = usePlayback({ item, speed: settings.speed, ...props });
  return (
    <Stack gap="lg">
      <Player
        item={item}
        playback={playback}
        settings={settings}
        pictureOnly={pictureOnly}
        onFirstFrame={onFirstFrame}
      />
      {!pictureOnly && item.cues.length > 0 && <Transcript cues={item.cues} playback={playback} />}
      {!pictureOnly && <DownloadCard item={item} />}
    </Stack>
  );
}
