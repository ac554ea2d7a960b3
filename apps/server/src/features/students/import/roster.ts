import type { RosterImport } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { audit } from '../../../platform/audit';
import { insertMany } from '../../../platform/db/batches';
import type { Db } from '../../../platform/db/tables';
import type { Services } from '../../../platform/services';
import { transact, type Transaction } from '../../../platform/transaction';
import { lockRoster, recordRosterChanges } from '../changes';
import { readGroupSpeller } from '../groupNames';
import { changedFields, planRoster, type RosterPlan } from './rosterPlan';
import { selectStoredStudents } from './studentIndex';
import { readImportFile } from './table';

async function storeRoster(tx: Transaction, { additions, updates }: RosterPlan): Promise<void> {
  for (const { student, values } of updates)
    await tx.db.updateTable('students').set(values).where('id', '=', student.id).execute();
  await insertMany(tx.db, 'students', additions);
  await audit(
    tx,
    additions.map(({ id }) => ({ action: 'student.added', studentId: id })),
  );
  await recordRosterChanges(
    tx,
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

  return transact(services, caller?.id ?? null, async (tx) => {
    await lockRoster(tx);
    const plan = await planOn(tx.db);
    if (!plan.preview.wrong) await storeRoster(tx, plan);
    return plan.preview;
  });
}
