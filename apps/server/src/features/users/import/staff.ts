import type { StaffImport } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { lock } from '../../../platform/db/lock';
import { readContext } from '../../../platform/services';
import { transact, type WriteServices } from '../../../platform/transaction';
import { lockRoster } from '../../students/changes';
import { refuseBadRows } from '../../students/import/remarks';
import { readImportFile } from '../../students/import/table';
import { findOrAddUser } from '../accounts';
import { addUser } from '../changes';
import { staffLayout } from './layout';
import { planStaff } from './staffPlan';

/** Stores the whole file or, on a dry run or if any row is wrong, nothing. */
export async function importStaff(
  services: WriteServices,
  bytes: Buffer,
  { dryRun, caller }: { dryRun?: boolean; caller?: Caller },
): Promise<StaffImport> {
  const file = await readImportFile(bytes, staffLayout);
  const first = await planStaff(await readContext(services), file);
  if (dryRun || first.preview.wrong) return first.preview;

  return transact(services, caller?.id ?? null, async (tx) => {
    // Users are locked before the roster, as when one is edited by hand.
    const ids = [];
    for (const phone of first.phones.sort()) ids.push((await findOrAddUser(tx, phone)).id);
    await lock(tx, { table: 'users', ids });
    await lockRoster(tx);
    const { gains, preview } = await planStaff(tx, file);
    refuseBadRows(preview);
    for (const gain of gains) await addUser(tx, gain);
    return preview;
  });
}
