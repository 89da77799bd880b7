import { api, authHeaders } from './api';
import { requireConnection } from './connection';
import { formWithFile } from './formWithFile';
import { SERVER_URL } from './serverUrl';

// Ten megabytes can take this long on a weak signal.
const UPLOAD_TIMEOUT_MS = 300_000;
const uploaded = new Map();

export const fileUrl = (key) => `${SERVER_URL}/files/${key}`;
export const fileSource = (key) => ({ uri: fileUrl(key), headers: authHeaders() });
export const withTicket = (key, ticket) => `${fileUrl(key)}?ticket=${encodeURIComponent(ticket)}`;

// A URL that needs no header, for players and viewers that cannot send one.
export async function ticketUrl(key) {
  const { ticket } = await api.post(`/files/${key}/ticket`);
  return withTicket(key, ticket);
}

// Sends a picked { uri, name, mimeType } as the multipart field "file".
export async function sendFile(file, { method = 'post', url = '/files' } = {}) {
  requireConnection('Uploading');
  return api.request({ method, url, ...(await formWithFile(file)), timeout: UPLOAD_TIMEOUT_MS });
}

// Resolves to the keys of a list of stored and newly picked files. A retry skips what has gone up.
export async function uploadAll(files) {
  const keys = [];
  for (const file of files) {
    if (!file.key && !uploaded.has(file.uri)) uploaded.set(file.uri, (await sendFile(file)).key);
    keys.push(file.key ?? uploaded.get(file.uri));
  }
  return keys;
}
