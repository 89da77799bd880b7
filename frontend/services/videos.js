import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { oneQuery } from './queries';

const POLL_MS = 3000;

// The live feed announces the outcome. Polling covers a feed that is down.
export const videoQuery = (key) => ({
  ...oneQuery(`/videos/${key}`),
  refetchInterval: ({ state }) => state.data?.state === 'processing' && POLL_MS,
});

// Both pickers give { uri, name, size, file? }, or undefined when the choice is cancelled.
export async function pickFromGallery() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    shouldDownloadFromNetwork: true,
  });
  const [video] = assets ?? [];
  return video && { ...video, name: video.fileName ?? 'Your video', size: video.fileSize };
}

export async function pickFromFiles() {
  const { assets } = await getDocumentAsync({ type: 'video/*', base64: false });
  return assets?.[0];
}
