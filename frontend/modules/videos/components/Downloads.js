import { clockTime } from '../../../../domain/playback.js';
import { sizeInWords } from '../../../../domain/videos.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useGo } from '../../../navigation/useGo';
import { useDownloads } from '../hooks/useDownloads';
import { RemoveDownload } from './DownloadCard';

export function DownloadsLink() {
  const { length } = useDownloads();
  const go = useGo();
  if (length === 0) return null;
  return (
    <Button
      variant="outlined"
      icon="download-done"
      label={`Downloaded videos (${length})`}
      onPress={() => go.to('Downloads')}
    />
  );
}

export function DownloadedVideo({ item, onOpen }) {
  const { durationSeconds, size } = item.video;
  return (
    <Card>
      <ListRow
        icon="play-arrow"
        title={item.title}
        detail={`${item.author.displayName} · ${clockTime(durationSeconds)} · ${sizeInWords(size)}`}
        onPress={onOpen}
      />
      <RemoveDownload item={item} />
    </Card>
  );
}
