import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const clipPath = (name) =>
  fileURLToPath(new URL(`../fixtures/videos/${name}`, import.meta.url));

/** The argument of a person's `upload`. */
export const clip = (name) => ({ path: '/videos', name, bytes: readFileSync(clipPath(name)) });
