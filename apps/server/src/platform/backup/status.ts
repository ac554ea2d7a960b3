import { type BackupFailure, type BackupStatus, HOUR_MS, later } from '@pesantren/contract';
import { isCorruption } from '../db/pages';
import { diskFaultOf } from '../health';
import { WrongSecret } from '../secrets';
import type { RequestContext } from '../services';
import { readNote } from '../upkeep';
import { DamagedData } from './archive';

/** A day between two backups, and half a day for a server that is off at night. */
const OVERDUE_MS = 36 * HOUR_MS;

declare module '../upkeep' {
  interface UpkeepNotes {
    backupSchedule: { isOn: boolean; since: string };
    lastGoodBackup: { at: string; fileName: string; sizeBytes: number };
    /** Null again once a backup has succeeded. */
    failedBackup: { at: string; cause: BackupFailure } | null;
  }
}

export function causeOf(error: unknown): BackupFailure {
  if (error instanceof WrongSecret) return 'wrong_key';
  if (error instanceof DamagedData || isCorruption(error)) return 'damaged';
  return diskFaultOf(error) === 'disk_full' ? 'disk_full' : 'other';
}

export async function readBackupStatus({ db, now }: RequestContext): Promise<BackupStatus> {
  const schedule = await readNote(db, 'backupSchedule');
  const lastGood = (await readNote(db, 'lastGoodBackup')) ?? null;
  if (!schedule?.isOn) return { state: 'off', lastGood, failure: null };
  const failure = (await readNote(db, 'failedBackup')) ?? null;
  if (failure) return { state: 'failed', lastGood, failure };
  if (now > later(lastGood?.at ?? schedule.since, OVERDUE_MS)) return { state: 'overdue', lastGood, failure };
  return { state: lastGood ? 'good' : 'first', lastGood, failure };
}
