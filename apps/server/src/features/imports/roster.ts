import type { RosterImport } from '@pesantren/contract';
import type { Caller } from '../../access/caller';
import { audit } from '../../platform/audit';
import { lockCounter } from '../../platform/counters';
import { insertMany } from '../../platform/db/batches';
import type { Db } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { transact, type Work } from '../../platform/work';
import { touchStudents } from '../records/changes';
import { changedFields, planRoster, type RosterPlan } from './rosterPlan';
import { selectStoredStudents } from './studentIndex';
import { readImportFile } from './table';

async function storeRoster(work: Work, { additions, updates }: RosterPlan): Promise<void> {
  await touchStudents(
    work,
    updates.map(({ student }) => student.id),
    'profile',
  );
  for (const { student, values } of updates)
    await work.db.updateTable('students').set(values).where('id', '=', student.id).execute();
  await insertMany(work.db, 'students', additions);
  await audit(work, [
    ...additions.map(({ id }) => ({ action: 'student.added', studentId: id })),
    ...updates.map((update) => ({
      action: 'student.changed',
      studentId: update.student.id,
      detail: { fields: changedFields(update) },
    })),
  ]);
}

/** Stores the whole file or, on a dry run or if any row is wrong, nothing. */
export async function importRoster(
  services: Services,
  bytes: Buffer,
  { dryRun, caller }: { dryRun?: boolean; caller?: Caller },
): Promise<RosterImport> {
  const file = await readImportFile(bytes);
  const planOn = async (db: Db) => planRoster(file, await selectStoredStudents(db).execute());
  if (dryRun) return (await planOn(services.db)).preview;

  return transact(services, caller?.id ?? null, async (work) => {
    // Two imports at once would both find a student missing.
    await lockCounter(work, 'import:students', 0);
    const plan = await planOn(work.db);
    if (!plan.preview.wrong) await storeRoster(work, plan);
    return plan.preview;
  });
}
