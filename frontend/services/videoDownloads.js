// Phones only. The folder is the record: <key>.mp4 is a whole video, and <key>.json its item.
import { File, Paths } from 'expo-file-system';
import { create } from 'zustand';
import { isOnline } from './connection';
import { fileSource } from './files';
import { useSession } from './session';
import { userFolder } from './userFolder';

const SPARE_BYTES = 50 * 2 ** 20;

// By video key: { fraction, stop } while downloading, { error } after a failure.
export const useTransfers = create(() => ({}));
const setTransfer = (key, transfer) => useTransfers.setState({ [key]: transfer });

useSession.subscribe((session, before) => {
  if (session.token === before.token) return;
  Object.values(useTransfers.getState()).forEach((transfer) => transfer?.stop?.());
  useTransfers.setState({}, true);
});

const fileOf = (key, ending) => new File(userFolder('videos'), `${key}.${ending}`);
const discard = (file) => file.exists && file.delete();

export function downloadedUri(key) {
  const file = fileOf(key, 'mp4');
  return file.exists ? file.uri : null;
}

const keysWith = (ending) =>
  userFolder('videos')
    .list()
    .filter(({ name }) => name.endsWith(`.${ending}`))
    .map(({ name }) => name.split('.')[0]);

export const downloadedItems = () =>
  keysWith('mp4').map((key) => JSON.parse(fileOf(key, 'json').textSync()));

export function removeDownload(key) {
  for (const ending of ['mp4', 'json']) discard(fileOf(key, ending));
  setTransfer(key, undefined);
}

// A download that was under way when the app was closed leaves its part behind.
function discardAbandonedParts() {
  for (const key of keysWith('part')) {
    if (!useTransfers.getState()[key]?.stop) discard(fileOf(key, 'part'));
  }
}

function obstacleTo(size) {
  if (!isOnline()) return 'Downloading needs a connection.';
  discardAbandonedParts();
  if (Paths.availableDiskSpace > size + SPARE_BYTES) return null;
  return 'This phone does not have enough free space. Remove a download and try again.';
}

// Carries on when the screen is left.
export async function downloadVideo(item) {
  const { key, size } = item.video;
  if (useTransfers.getState()[key]?.stop) return;
  const error = obstacleTo(size);
  if (error) return setTransfer(key, { error });

  const controller = new AbortController();
  const { signal } = controller;
  const stop = () => controller.abort();
  const onProgress = ({ bytesWritten }) =>
    signal.aborted || setTransfer(key, { fraction: bytesWritten / size, stop });
  const [part, whole, record] = ['part', 'mp4', 'json'].map((ending) => fileOf(key, ending));
  const { uri, headers } = fileSource(key);
  onProgress({ bytesWritten: 0 });
  try {
    await File.downloadFileAsync(uri, part, { headers, idempotent: true, signal, onProgress });
    if (signal.aborted || part.size !== size) throw new Error('The download is not whole.');
    record.write(JSON.stringify(item));
    part.moveSync(whole);
    setTransfer(key, undefined);
  } catch {
    discard(part);
    const failure = { error: 'The download stopped. Check your connection and try again.' };
    setTransfer(key, signal.aborted ? undefined : failure);
  }
}
