import {
  contactFields,
  groupKinds,
  type InputOf,
  type RosterImport,
  rosterMeanings,
} from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { audit } from '../../../platform/audit';
import { readContext, type RequestContext } from '../../../platform/services';
import { transact, type Transaction, type WriteServices } from '../../../platform/transaction';
import { lockRoster, recordRosterChanges } from '../changes';
import { storeContacts } from '../contacts';
import { enrolStudents } from '../history/arrivals';
import { GroupDirectory } from '../history/groups';
import { placeStudents } from '../history/placement';
import { planRoster, type RosterPlan } from './rosterPlan';
import { contactsIn } from './rosterValues';
import { readRoster } from './storedRoster';
import { readImportFile, studentLayout } from './table';

const ownColumns = ['studentNo', 'nisn', 'name', 'gender', 'birthDate'] as const;

async function storeRoster(tx: Transaction, { additions, updates }: RosterPlan): Promise<void> {
  const touching = (fields: readonly string[]) =>
    updates.filter(({ changes }) => changes.some(({ field }) => fields.includes(field)));
  for (const { student, details } of touching(ownColumns))
    await tx.db
      .updateTable('students')
      .set(Object.fromEntries(ownColumns.map((column) => [column, details[column]])))
      .where('id', '=', student.id)
      .execute();
  await placeStudents(
    tx,
    touching([...groupKinds, 'status', 'firstDay']).map(({ student, move }) => ({
      ...move,
      studentId: student.id,
    })),
  );
  await enrolStudents(
    tx,
    additions.map(({ student }) => student),
  );
  await storeContacts(tx.db, [
    ...additions.map(({ student, contacts }) => ({ id: student.id, contacts })),
    ...touching(Object.values(contactFields).flatMap(({ name, phone }) => [name, phone])).map(
      ({ student: { nisn, ...student }, details }) => ({
        id: student.id,
        contacts: contactsIn({ ...student, ...details }),
      }),
    ),
  ]);
  if (additions.length) await audit(tx, { action: 'student.imported', detail: { count: additions.length } });
  await audit(
    tx,
    additions.map(({ student }) => ({ action: 'student.added', studentId: student.id })),
  );
  await recordRosterChanges(
    tx,
    updates.map(({ student, changes, move }) => ({
      action: 'student.changed',
      studentId: student.id,
      detail: {
        fields: changes.map(({ field }) => field),
        date: move.from === tx.today ? undefined : move.from,
      },
    })),
  );
}

/** Stores the whole file or, on a dry run or if any row is wrong, nothing. */
export async function importRoster(
  services: WriteServices,
  bytes: Buffer,
  { dryRun, from, caller, ...answers }: InputOf<'importStudents'> & { caller?: Caller },
): Promise<RosterImport> {
  const file = await readImportFile(bytes, studentLayout(rosterMeanings), answers);
  const planOn = async (context: RequestContext) =>
    planRoster(file, await readRoster(context.db), await GroupDirectory.read(context), {
      today: context.today,
      from,
    });
  if (dryRun) return (await planOn(await readContext(services))).preview;

  return transact(services, caller?.id ?? null, async (tx) => {
    await lockRoster(tx);
    const plan = await planOn(tx);
    if (!plan.preview.wrong) await storeRoster(tx, plan);
    return plan.preview;
  });
}
