import { DAY_MS, later } from '@pesantren/contract';
import type { Services } from '../../platform/services';
import { readNote, writeNote } from '../../platform/upkeep';

/** A term, so that a family that looks only at report time has missed nothing. */
const NOTICE_LIFETIME_MS = 180 * DAY_MS;

declare module '../../platform/upkeep' {
  interface UpkeepNotes {
    noticesDroppedOn: string;
  }
}

/** Once a day, since it reads every notice: an index by age would add half to their size. */
export async function dropOldNotices({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const day = now.slice(0, 10);
  if ((await readNote(db, 'noticesDroppedOn')) === day) return;
  // There is no hurry, and a clock that has lately leapt may yet be set back.
  if ((await readNote(db, 'clock'))?.leap) return;
  await db.deleteFrom('notices').where('createdAt', '<', later(now, -NOTICE_LIFETIME_MS)).execute();
  await writeNote(db, 'noticesDroppedOn', day);
}
