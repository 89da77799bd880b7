import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { clockTime } from '../../../../domain/playback.js';
import { sizeInWords } from '../../../../domain/videos.js';
import { StoredImage } from '../../../components/files/StoredImage';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { videoQuery } from '../../../services/videos';
import { colors, radius } from '../../../theme';

export function UploadedVideo({ videoKey }) {
  const query = useQuery(videoQuery(videoKey));
  return (
    <Stack gap="sm" aria-live="polite">
      <QueryState query={query}>{(video) => <Outcome {...video} />}</QueryState>
    </Stack>
  );
}

function Outcome({ state, reason, name, durationSeconds, size, coverKey }) {
  if (state === 'failed')
    return <Notice tone="error" title="This video cannot be used" message={reason} />;
  if (state === 'processing') {
    const message = 'This can take a few minutes. You can keep writing, or come back later.';
    return <Notice icon="hourglass-top" title="Preparing the video for phones" message={message} />;
  }
  return (
    <>
      {Boolean(coverKey) && (
        <StoredImage fileKey={coverKey} contentFit="contain" style={styles.cover} />
      )}
      <Notice
        tone="good"
        title="Video ready"
        message={`${name}, ${clockTime(durationSeconds)}, ${sizeInWords(size)}`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', height: 180, borderRadius: radius.field, backgroundColor: colors.black },
});
