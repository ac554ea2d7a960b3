import type { RosterImport } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { audit } from '../../../platform/audit';
import type { Services } from '../../../platform/services';
import { readContext, type RequestContext } from '../../../platform/services';
import { transact, type Transaction } from '../../../platform/transaction';
import { lockRoster, recordRosterChanges } from '../changes';
import { enrolStudents } from '../history/arrivals';
import { GroupDirectory } from '../history/groups';
import { type Placement, placeStudents } from '../history/placement';
import { changedFields, planRoster, type RosterPlan } from './rosterPlan';
import { selectStoredStudents } from './studentIndex';
import { readImportFile } from './table';

async function storeRoster(tx: Transaction, { additions, updates }: RosterPlan): Promise<void> {
  const placements: Placement[] = [];
  for (const update of updates) {
    const { studentNo, nisn, name, ...placement } = Object.fromEntries(
      changedFields(update).map((field) => [field, update.values[field]]),
    ) as typeof update.values;
    if (studentNo ?? nisn ?? name)
      await tx.db
        .updateTable('students')
        .set({ studentNo, nisn, name })
        .where('id', '=', update.student.id)
        .execute();
    placements.push({ studentId: update.student.id, ...placement });
  }
  await placeStudents(tx, placements);
  await enrolStudents(tx, additions);
  if (additions.length) await audit(tx, { action: 'student.imported', detail: { count: additions.length } });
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
  const planOn = async (context: RequestContext) =>
    planRoster(file, await selectStoredStudents(context.db).execute(), await GroupDirectory.read(context));
  if (dryRun) return (await planOn(await readContext(services))).preview;

  return transact(services, caller?.id ?? null, async (tx) => {
    await lockRoster(tx);
    const plan = await planOn(tx);
    if (!plan.preview.wrong) await storeRoster(tx, plan);
    return plan.preview;
  });
}
