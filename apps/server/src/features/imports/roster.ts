import type { RosterImport } from '@pesantren/contract';
import type { Caller } from '../../access/caller';
import { audit } from '../../platform/audit';
import { insertMany } from '../../platform/db/batches';
import type { Db } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { transact, type Work } from '../../platform/work';
import { lockRoster, recordRosterChanges } from '../students/changes';
import { readGroupSpeller } from '../students/groupNames';
import { changedFields, planRoster, type RosterPlan } from './rosterPlan';
import { selectStoredStudents } from './studentIndex';
import { readImportFile } from './table';

async function storeRoster(work: Work, { additions, updates }: RosterPlan): Promise<void> {
  for (const { student, values } of updates)
    await work.db.updateTable('students').set(values).where('id', '=', student.id).execute();
  await insertMany(work.db, 'students', additions);
  await audit(
    work,
    additions.map(({ id }) => ({ action: 'student.added', studentId: id })),
  );
  await recordRosterChanges(
    work,
    updates.map((update) => ({
      action: 'student.changed',
      studentId: update.student.id,
      detail: { fields: changedFields(update) },
    })),
  );
}

/** Stores the whole file or, on a dry run or if any row is wrong, nothing. */
export async function importRoster(
  services: Services,
  bytes: Buffer,
  { dryRun, caller }: { dryRun?: boolean; caller?: Caller },
): Promise<RosterImport> {
  const file = await readImportFile(bytes);
  const planOn = async (db: Db) =>
    planRoster(file, await selectStoredStudents(db).execute(), await readGroupSpeller(db));
  if (dryRun) return (await planOn(services.db)).preview;

  return transact(services, caller?.id ?? null, async (work) => {
    await lockRoster(work);
    const plan = await planOn(work.db);
    if (!plan.preview.wrong) await storeRoster(work, plan);
    return plan.preview;
  });
}
