import { sizeInWords } from '../../../../domain/videos.js';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useUser } from '../../../services/session';
import {
  downloadedUri,
  downloadVideo,
  removeDownload,
  useTransfers,
} from '../../../services/videoDownloads';
import { Transfer } from './Transfer';

export function DownloadCard({ item }) {
  const { key, size } = item.video;
  const transfer = useTransfers()[key];
  // Only a patient's app keeps what it needs to open with no connection.
  if (useUser().role !== 'patient') return null;
  return (
    <Card title="Watch offline">
      {transfer?.stop ? (
        <Transfer
          label="Downloading"
          fraction={transfer.fraction}
          size={size}
          cancelLabel="Cancel download"
          onCancel={transfer.stop}
        />
      ) : downloadedUri(key) ? (
        <>
          <Notice
            tone="good"
            message={`On this phone (${sizeInWords(size)}). It plays with no connection.`}
          />
          <RemoveDownload item={item} />
        </>
      ) : (
        <>
          {transfer?.error && <Notice tone="error" message={transfer.error} />}
          <Button
            variant="outlined"
            icon="file-download"
            label={`Download (${sizeInWords(size)})`}
            onPress={() => downloadVideo(item)}
          />
        </>
      )}
    </Card>
  );
}

export function RemoveDownload({ item }) {
  return (
    <ActionButton
      variant="text"
      icon="delete-outline"
      label="Remove download"
      ask={{
        title: 'Remove this download?',
        message: `You will need a connection to watch "${item.title}" again.`,
        confirmLabel: 'Remove',
      }}
      action={() => removeDownload(item.video.key)}
    />
  );
}
