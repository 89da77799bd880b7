import { File, UploadType } from 'expo-file-system';
import { api, ApiError, authHeaders } from './api';
import { isOnline } from './connection';
import { fileSource } from './files';
import { SERVER_URL } from './serverUrl';
import { downloadedUri } from './videoDownloads';

// What can be tried without asking the server first.
export function knownSource({ key }) {
  const uri = downloadedUri(key);
  if (uri) return { uri };
  return isOnline() ? fileSource(key) : null;
}

export async function playableSource(key) {
  const uri = downloadedUri(key);
  if (uri) return { uri };
  // A player cannot tell an ended session or a withdrawn video from a bad signal. This call can.
  await api.get(`/videos/${key}`);
  return fileSource(key);
}

// The system streams the file from disk. On iOS, a FormData upload would hold all of it in memory.
export async function sendVideo({ uri }, { signal, onProgress }) {
  const { status, body } = await new File(uri)
    .upload(`${SERVER_URL}/videos`, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: authHeaders(),
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    })
    .catch(() => {
      throw new ApiError({});
    });
  // A proxy's error page is not JSON.
  const data = body.startsWith('{') ? JSON.parse(body) : null;
  if (status !== 201) throw new ApiError({ response: { status, data } });
  return data;
}
