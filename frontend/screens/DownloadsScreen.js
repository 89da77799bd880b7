import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { DownloadedVideo } from '../modules/videos/components/Downloads';
import { useDownloads } from '../modules/videos/hooks/useDownloads';
import { useGo } from '../navigation/useGo';

export function DownloadsScreen() {
  const items = useDownloads();
  const go = useGo();
  return (
    <Screen>
      {items.map((item) => (
        <DownloadedVideo
          key={item.video.key}
          item={item}
          onOpen={() => go.to('Content', { id: item.id })}
        />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon="file-download"
          message="Open a video and tap Download to watch it with no connection."
          action={{ label: 'Find a video', onPress: () => go.to('Learn') }}
        />
      )}
    </Screen>
  );
}
