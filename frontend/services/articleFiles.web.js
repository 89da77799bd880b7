import { api } from './api';
import { useSession } from './session';

// A browser cannot load the app without a connection, so its copies last as long as the page.
const files = new Map();

export const downloadedItems = () => [];
export const storedNames = () => [...files.keys()];
export const readText = async (name) => files.get(name).text;
export const writeText = (name, text) => files.set(name, { text });
export const keptPictureUri = (key) => files.get(key)?.uri;

export function remove(name) {
  URL.revokeObjectURL(files.get(name).uri);
  files.delete(name);
}

export async function keepPicture(key) {
  const blob = await api.get(`/files/${key}`, { responseType: 'blob' });
  files.set(key, { uri: URL.createObjectURL(blob) });
}

useSession.subscribe(({ token }) => token || storedNames().forEach(remove));
