import { api } from './api';
import { isOnline } from './connection';
import { ticketUrl, withTicket } from './files';

const TICKET_MARGIN_MS = 60_000;

// What can be tried without asking the server first.
export function knownSource({ key, ticket, expiresAt }) {
  const usable = Date.parse(expiresAt) - Date.now() > TICKET_MARGIN_MS && isOnline();
  return usable ? { uri: withTicket(key, ticket) } : null;
}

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
