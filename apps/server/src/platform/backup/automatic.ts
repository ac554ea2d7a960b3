import { MINUTE_MS } from '@pesantren/contract';
import { existsSync } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { isClockInDoubt } from '../clockWatch';
import { tryLockFile } from '../fileLock';
import type { Job } from '../jobs';
import { readContext, type Services } from '../services';
import { readNote, writeNote } from '../upkeep';
import { DamagedData, readBackup, type Storage, writeBackup } from './archive';
import { dropAbandonedDrafts } from './drafts';
import { dropOldBackups } from './retention';
import { causeOf } from './status';

/** Each try copies the whole school. */
const RETRY_MS = 15 * MINUTE_MS;

export const backupFolderOf = ({ dataDir }: Storage): string => join(dataDir, 'backups');

async function makeBackupFolder(storage: Storage): Promise<string> {
  const folder = backupFolderOf(storage);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Named after the upgrade, so that one which fails and is retried does not fill the disk. */
export async function backUpBeforeUpgrade(storage: Storage, now: string): Promise<void> {
  const name = `${now.slice(0, 10)}-before-${Object.keys(storage.migrations).at(-1)}.backup`;
  await writeBackup(storage, join(await makeBackupFolder(storage), name));
}

const isGood = (storage: Storage, file: string) =>
  readBackup(storage, file, async () => true).catch((error: unknown) => {
    if (error instanceof DamagedData) return false;
    throw error;
  });

/** A good one that is there already is never replaced: after a restore, it may hold more than the school does. */
async function ensureBackup({ db, clock }: Services, storage: Storage, file: string, signal?: AbortSignal) {
  const fileName = basename(file);
  const isNoted = (await readNote(db, 'lastGoodBackup'))?.fileName === fileName;
  if (isNoted && existsSync(file)) return;
  const startedAt = clock.now();
  const isKept = existsSync(file) && (await isGood(storage, file));
  if (!isKept) await writeBackup(storage, file, signal);
  const { size, mtime } = await stat(file);
  const at = isKept && mtime.toISOString() < startedAt ? mtime.toISOString() : startedAt;
  await writeNote(db, 'failedBackup', null);
  await writeNote(db, 'lastGoodBackup', { at, fileName, sizeBytes: size });
}

/** Backs the school up into this data folder once on each of its days, and notes for the admins how that went. */
export function dailyBackups(storage: Storage, keepDays: number): Job {
  const isOn = keepDays > 0;
  let isFirstRun = true;
  let failedAt: string | undefined;
  let tidiedOn: string | undefined;

  async function backUpAndTidy(services: Services, signal?: AbortSignal) {
    const { db, now, today } = await readContext(services);
    const folder = await makeBackupFolder(storage);
    await dropAbandonedDrafts(folder);
    if (isOn) await ensureBackup(services, storage, join(folder, `${today}-daily.backup`), signal);
    // Only once today's is safe, so that a run of failures never eats a good one.
    if (tidiedOn === today || (await isClockInDoubt(db, now))) return;
    await dropOldBackups(folder, today, keepDays);
    tidiedOn = today;
  }

  return async function backUpDaily(services, signal) {
    const { db, clock } = services;
    if (failedAt && Math.abs(Date.parse(clock.now()) - Date.parse(failedAt)) < RETRY_MS) return;
    // "Off" is said only at the start, so that one process which does make backups has the last word.
    if ((isOn || isFirstRun) && (await readNote(db, 'backupSchedule'))?.isOn !== isOn)
      await writeNote(db, 'backupSchedule', { isOn, since: clock.now() });
    isFirstRun = false;

    let unlock: (() => void) | undefined;
    try {
      // Processes on PostgreSQL may share a data folder.
      unlock = tryLockFile(join(storage.dataDir, 'backups.lock'));
      if (!unlock) return;
      await backUpAndTidy(services, signal);
      if (failedAt) await writeNote(db, 'failedBackup', null);
      failedAt = undefined;
    } catch (error) {
      if (signal?.aborted) return;
      failedAt = clock.now();
      // If even this can't be stored, the backup shows as overdue. The log needs the first error.
      await writeNote(db, 'failedBackup', { at: failedAt, cause: causeOf(error) }).catch(() => {});
      throw error;
    } finally {
      unlock?.();
    }
  };
}
