import { shiftDate } from '@pesantren/contract';
import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { isWhole } from './archive';

const ALWAYS_KEPT = 7;
const AUTOMATIC_NAME = /^\d{4}-\d\d-\d\d-(daily|before-.+|dated-.+)\.backup$/;

const dateOf = (name: string) => name.slice(0, 10);

/** The names of the automatic backups, newest first. */
export const automaticBackupsIn = async (folder: string): Promise<string[]> =>
  (await readdir(folder))
    .filter((name) => AUTOMATIC_NAME.test(name))
    .sort()
    .reverse();

/** Deletes automatic backups after `keepDays`, but never the newest seven good ones, unless none are to be kept. */
export async function dropOldBackups(folder: string, today: string, keepDays: number): Promise<void> {
  // One named by a clock that ran ahead would pass for the newest, and outstay every deletion request.
  for (const name of await automaticBackupsIn(folder))
    if (dateOf(name) > shiftDate(today, 1))
      await rename(join(folder, name), join(folder, `${today}-dated-${name.replace(/^.*-dated-/, '')}`));

  const names = await automaticBackupsIn(folder);
  const isOld = (name: string) => dateOf(name) < shiftDate(today, -keepDays);
  if (!names.some(isOld)) return;
  let wanted = keepDays ? ALWAYS_KEPT : 0;
  for (const name of names) {
    if (wanted && (await isWhole(join(folder, name)))) wanted--;
    else if (isOld(name)) await rm(join(folder, name));
  }
}
