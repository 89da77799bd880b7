import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, statfsSync } from 'node:fs';
import { join } from 'node:path';
import { tempFolder } from '../../../testing/serverProcess.js';

export const cannotMount =
  spawnSync('unshare', ['--mount', 'true']).status !== 0 && 'needs the right to mount, on Linux';

/** A file system in memory that really runs out of space. `folder` is an empty folder on it. */
export function mountSmallDisk() {
  const mountPoint = tempFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', mountPoint]);
  const resize = (size) => execFileSync('mount', ['-o', `remount,size=${size}`, mountPoint]);
  const [folder, filler] = [join(mountPoint, 'folder'), join(mountPoint, 'filler')];
  mkdirSync(folder);

  return {
    folder,
    fill() {
      const { blocks, bfree, bsize } = statfsSync(mountPoint);
      resize((blocks - bfree) * bsize + 2 ** 24);
      // It ends, with an error, when nothing more fits.
      spawnSync('dd', ['if=/dev/zero', `of=${filler}`, 'bs=1M', 'count=256']);
    },
    free: () => resize('256m'),
    remove() {
      execFileSync('umount', ['--lazy', mountPoint]);
      rmSync(mountPoint, { recursive: true });
    },
  };
}
