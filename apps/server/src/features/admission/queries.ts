import type { Application, Page } from '@pesantren/contract';
import { inBatches } from '../../platform/db/batches';
import { mapPage, wholeList } from '../../platform/db/paging';
import type { Db, Row } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import type { Work } from '../../platform/work';

export const selectApplications = (db: Db) =>
  db
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('applications')
    .select(['users.name as guardianName', 'users.phone as guardianPhone']);

type ApplicationRow = Omit<Application, 'period' | 'documents'>;

/** Adds each application's period and documents. */
export async function withDetails(db: Db, rows: Page<ApplicationRow>): Promise<Page<Application>> {
  const periods = await db.selectFrom('admissionPeriods').selectAll().execute();
  const documents = await inBatches(
    rows.items.map(({ id }) => id),
    (ids) =>
      db
        .selectFrom('applicationDocuments')
        .selectAll()
        .where('applicationId', 'in', ids)
        .orderBy('kind')
        .execute(),
  );
  return mapPage(rows, (row) => ({
    ...row,
    period: found(periods.find(({ id }) => id === row.periodId)),
    documents: documents.filter(({ applicationId }) => applicationId === row.id),
  }));
}

export async function findApplication(db: Db, id: string): Promise<Application | undefined> {
  const rows = await selectApplications(db).where('applications.id', '=', id).execute();
  return (await withDetails(db, wholeList(rows))).items[0];
}

/** Reads an application, and holds off other changes to it until the commit. */
export async function lockApplication({ db }: Work, id: string): Promise<Application | undefined> {
  await db
    .updateTable('applications')
    .set((eb) => ({ status: eb.ref('status') }))
    .where('id', '=', id)
    .execute();
  return findApplication(db, id);
}

/** Another family's application answers like one that does not exist. */
export async function lockOwnApplication(work: Work, id: string): Promise<Application> {
  const application = await lockApplication(work, id);
  return found(application?.userId === work.actorId ? application : undefined);
}

export async function updateApplication({ db }: Work, id: string, changes: Partial<Row<'applications'>>) {
  await db.updateTable('applications').set(changes).where('id', '=', id).execute();
}
