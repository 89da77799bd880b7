import { open } from 'node:fs/promises';

const KEPT_OPEN_MS = 1000;
const MOST_KEPT_OPEN = 64;

async function openWithStats(path) {
  const handle = await open(path);
  try {
    const { size, mtime } = await handle.stat();
    return { handle, size, etag: `"${size.toString(16)}-${mtime.getTime().toString(16)}"` };
  } catch (error) {
    await handle.close();
    throw error;
  }
}

/**
 * Gives `withFile(path, async ({handle, size, etag}) => …)`. Requests that come within a second
 * share one descriptor, which saves each of them three trips to the thread pool.
 */
export function shareOpenFiles() {
  const kept = new Map();

  function release(entry) {
    entry.holders -= 1;
    if (entry.holders === 0) entry.opened.then(({ handle }) => handle.close()).catch(() => {});
  }

  function add(path) {
    const entry = { opened: openWithStats(path), holders: 0 };
    if (kept.size >= MOST_KEPT_OPEN) return entry;
    const forget = () => {
      clearTimeout(timer);
      kept.delete(path);
      release(entry);
    };
    const timer = setTimeout(forget, KEPT_OPEN_MS).unref();
    // A video that is not ready yet has no file, and may have one a moment later.
    entry.opened.catch(() => kept.get(path) === entry && forget());
    entry.holders = 1;
    kept.set(path, entry);
    return entry;
  }

  return async function withFile(path, use) {
    const entry = kept.get(path) ?? add(path);
    entry.holders += 1;
    try {
      return await use(await entry.opened);
    } finally {
      release(entry);
    }
  };
}
