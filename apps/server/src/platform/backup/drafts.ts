import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { tryLockFile } from '../fileLock';

const LOCK_FILE = 'lock';
const DRAFT_NAME = /^(.+)\.partial-\w{6}$/;

const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** A process of its own, whose input ends when this one dies: nothing in here could react to SIGKILL. */
const removeIfKilled = (folder: string) =>
  spawn(
    process.execPath,
    [
      '-e',
      "process.stdin.resume().on('end', () => fs.rmSync(process.argv[1], { recursive: true, force: true }))",
      folder,
    ],
    { detached: true, stdio: ['pipe', 'ignore', 'ignore'], env: {} },
  ).on('error', () => {});

async function dropUnlessLocked(folder: string): Promise<void> {
  const unlock = tryLockFile(join(folder, LOCK_FILE));
  if (unlock) await remove(folder).finally(unlock);
}

/** Removes what a power cut left in `folder`: the drafts of `fileName`, or of any file, that nobody is writing. */
export async function dropAbandonedDrafts(folder: string, fileName?: string): Promise<void> {
  for (const entry of existsSync(folder) ? await readdir(folder, { withFileTypes: true }) : []) {
    const draftOf = entry.isDirectory() && DRAFT_NAME.exec(entry.name)?.[1];
    if (!draftOf || (fileName && draftOf !== fileName)) continue;
    // Its writer may have removed it just now, or be another user. Neither may stop a backup or a start.
    await dropUnlessLocked(join(folder, entry.name)).catch(() => {});
  }
}

/** Work happens in a private folder beside `path`, so that what appears there is always complete. */
export async function withDraft<T>(path: string, run: (draftPath: string) => Promise<T>): Promise<T> {
  await dropAbandonedDrafts(dirname(path), basename(path));
  const folder = mkdtempSync(`${path}.partial-`);
  const unlock = tryLockFile(join(folder, LOCK_FILE));
  const cleaner = removeIfKilled(folder);
  try {
    return await run(join(folder, 'draft'));
  } finally {
    await remove(folder).finally(unlock);
    cleaner.kill();
  }
}
