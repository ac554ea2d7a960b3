import { shiftDate } from '@pesantren/contract';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Job } from '../jobs';
import { readContext } from '../services';
import { type Storage, writeBackup } from './archive';

async function backupFolder({ dataDir }: Storage): Promise<string> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Named after the upgrade, so that one which fails and is retried does not fill the disk. */
export async function backUpBeforeUpgrade(storage: Storage, now: string): Promise<void> {
  if ('postgresUrl' in storage.location) return;
  const name = `${now.slice(0, 10)}-before-${Object.keys(storage.migrations).at(-1)}.backup`;
  await writeBackup(storage, join(await backupFolder(storage), name));
}

/** Backs an embedded school up once on each of its days, and deletes automatic backups after `keepDays`. */
export const dailyBackups = (storage: Storage, keepDays: number): Job =>
  async function backUpDaily(services, signal) {
    const { today } = await readContext(services);
    const folder = await backupFolder(storage);
    const file = join(folder, `${today}-daily.backup`);
    const dropWhere = async (isDue: (date: string, isPartial: boolean) => boolean) => {
      for (const name of await readdir(folder)) {
        const [, date, partial] =
          /^([\d-]{10})-(?:daily|before-.+)\.backup(\.partial-\w+)?$/.exec(name) ?? [];
        if (date && isDue(date, Boolean(partial)))
          await rm(join(folder, name), { recursive: true, force: true });
      }
    };

    await dropWhere((_date, isPartial) => isPartial);
    if (keepDays && 'sqlitePath' in storage.location && !existsSync(file))
      await writeBackup(storage, file, signal);
    // Only once today's is safe, so that a run of failures never eats the last good one.
    await dropWhere((date) => date < shiftDate(today, -keepDays));
  };
