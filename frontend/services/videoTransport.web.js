import { api } from './api';
import { ticketUrl } from './files';

// A video element sends no headers.
export const playableSource = async (key) => ({ uri: await ticketUrl(key) });

export function sendVideo({ file }, { signal, onProgress }) {
  const form = new FormData();
  form.append('file', file);
  return api.post('/videos', form, {
    signal,
    timeout: 0,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}
