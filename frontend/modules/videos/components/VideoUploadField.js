import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { Grid } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { pickFromFiles, pickFromGallery } from '../../../services/videos';
import { useVideoUpload } from '../hooks/useVideoUpload';
import { Transfer } from './Transfer';
import { UploadedVideo } from './UploadedVideo';

// `onChange(key)` is called once the upload has arrived, while the video may still be processing.
// Until then `value` is untouched, so a failed replacement keeps the earlier video.
export function VideoUploadField({ value, onChange, error }) {
  const upload = useVideoUpload(onChange);
  useLeaveGuard(() => upload.uploading);
  const choice = (label, icon, picker) => (
    <Button variant="outlined" icon={icon} label={label} onPress={() => upload.choose(picker)} />
  );
  return (
    <Field
      label="Video"
      hint={
        value
          ? 'Choose another video to replace it.'
          : 'Up to 2 GB. The filming location is removed.'
      }
      error={error}
    >
      <Card inset>
        {upload.uploading ? (
          <Transfer
            label={upload.fraction < 1 ? `Uploading ${upload.picked.name}` : 'Checking the video'}
            fraction={upload.fraction}
            size={upload.picked.size}
            cancelLabel="Cancel upload"
            onCancel={upload.cancel}
          />
        ) : (
          <>
            {Boolean(value) && <UploadedVideo videoKey={value} />}
            {Boolean(upload.error) && (
              <Notice tone="error" title="Not uploaded" message={upload.error}>
                {upload.picked && (
                  <Button variant="outlined" label="Retry upload" onPress={upload.retry} />
                )}
              </Notice>
            )}
            <Grid minWidth={200}>
              {choice('Video from gallery', 'video-library', pickFromGallery)}
              {choice('Video from files', 'folder-open', pickFromFiles)}
            </Grid>
          </>
        )}
      </Card>
    </Field>
  );
}
