import { picturesOf, readingBlocks } from '../../domain/article.js';
import { api } from './api';
import {
  downloadedItems,
  keepPicture,
  readText,
  remove,
  storedNames,
  writeText,
} from './articleFiles';
import { queryClient } from './queries';
import { useSession } from './session';

const COPIES_KEY = ['savedCopies'];
const copyName = (id) => `${id}.json`;
const stamp = ({ updatedAt, saved, length, progress }) =>
  JSON.stringify([updatedAt, saved, length, progress]);

async function readCopies() {
  const names = storedNames().filter((name) => name.endsWith('.json'));
  // A copy cut short by a crash is passed over, and the next sync replaces it.
  const read = (name) =>
    readText(name)
      .then(JSON.parse)
      .catch(() => null);
  return (await Promise.all(names.map(read))).filter(Boolean);
}

function pictureKeysOf(item) {
  const inText = picturesOf(readingBlocks(item)).map((picture) => picture.key);
  return [item.coverKey ?? item.posterKey, ...inText].filter(Boolean);
}

async function sync() {
  const { token } = useSession.getState();
  // A write after sign-out would bring back the folder that was just wiped.
  function checkSession() {
    if (useSession.getState().token !== token) throw new Error('You have signed out.');
  }
  const copies = await readCopies();
  const wanted = new Set();

  async function keep(card) {
    const copy = copies.find(({ id }) => id === card.id);
    const isCurrent = copy && card.kind !== 'course' && stamp(copy) === stamp(card);
    const item = isCurrent ? copy : await api.get(`/content/${card.id}`);
    for (const key of pictureKeysOf(item)) {
      wanted.add(key);
      checkSession();
      if (!storedNames().includes(key)) await keepPicture(key);
    }
    for (const lesson of item.lessons) await keep(lesson);
    checkSession();
    if (!isCurrent) writeText(copyName(item.id), JSON.stringify(item));
    wanted.add(copyName(item.id));
  }

  const { items } = await api.get('/content', { params: { saved: true, limit: 1000 } });
  for (const card of items) await keep(card);
  checkSession();
  for (const name of storedNames()) if (!wanted.has(name)) remove(name);
  return items.length;
}

let lastSync = Promise.resolve();

// Makes the device hold exactly what is saved. Filed under "content", it reruns on every change.
export const syncCopiesQuery = () => ({
  queryKey: ['content', 'sync copies'],
  queryFn: () => {
    lastSync = lastSync.then(sync, sync);
    return lastSync.finally(() => queryClient.invalidateQueries({ queryKey: COPIES_KEY }));
  },
  meta: { keep: false },
});

async function readAllOnDevice() {
  const videos = downloadedItems().map((item) => ({ ...item, downloaded: true }));
  const copies = await readCopies();
  return [...videos, ...copies.filter(({ id }) => !videos.some((video) => video.id === id))];
}

// Saved items, the lessons of saved courses, and downloaded videos.
export const copiesQuery = () => ({
  queryKey: COPIES_KEY,
  queryFn: readAllOnDevice,
  networkMode: 'always',
  meta: { keep: false },
});
