import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const KEY_FILE = 'secret.key';

// Linking is atomic, so two servers that start together end up with the same whole key.
function createKey(path) {
  const draft = `${path}.${randomUUID()}`;
  writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true });
  try {
    linkSync(draft, path);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    rmSync(draft);
  }
}

/** The key stays outside the database, so a copy of that alone reveals no code or identity. */
export function loadKeyedHash(dataDir) {
  const path = join(dataDir, KEY_FILE);
  if (!existsSync(path)) createKey(path);
  const key = readFileSync(path);
  return (...parts) => createHmac('sha256', key).update(parts.join('\n')).digest('base64url');
}

export function isSameHash(first, second) {
  const [a, b] = [Buffer.from(first), Buffer.from(second)];
  return a.length === b.length && timingSafeEqual(a, b);
}
