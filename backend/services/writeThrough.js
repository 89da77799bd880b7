import { constants, createWriteStream } from 'node:fs';

const flags = constants.O_WRONLY | constants.O_CREAT | constants.O_SYNC;

// A stream whose writes reach the disk as they are made. Left in the system's cache, a video would
// be flushed all at once, and the commit of a critical reading would wait for the whole of it.
export const writeThrough = (path, start) =>
  createWriteStream(path, { flags, start, highWaterMark: 2 * 2 ** 20 });
