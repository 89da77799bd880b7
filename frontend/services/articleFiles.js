import { File } from 'expo-file-system';
import { fileSource } from './files';
import { userFolder } from './userFolder';

export { downloadedItems } from './videoDownloads';

const fileNamed = (name) => new File(userFolder('articles'), name);

export const storedNames = () =>
  userFolder('articles')
    .list()
    .map((file) => file.name);

export const readText = (name) => fileNamed(name).text();
export const writeText = (name, text) => fileNamed(name).write(text);
export const remove = (name) => fileNamed(name).delete();

export async function keepPicture(key) {
  const { uri, headers } = fileSource(key);
  const [partial, whole] = [fileNamed(`${key}.part`), fileNamed(key)];
  // Android leaves what it got of a broken download, so only a whole file takes the real name.
  await File.downloadFileAsync(uri, partial, { headers, idempotent: true });
  await partial.move(whole);
}

export function keptPictureUri(key) {
  const file = fileNamed(key);
  return file.exists ? file.uri : undefined;
}
