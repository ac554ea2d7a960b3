import type { AdmissionFee, Application, Page } from '@pesantren/contract';
import { announce } from '../../access/announce';
import { inBatches } from '../../platform/db/batches';
import { lock } from '../../platform/db/lock';
import { mapPage, wholeList } from '../../platform/db/paging';
import type { Db, Row } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';

export const selectApplications = (db: Db) =>
  db
    .selectFrom('applications')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('applications')
    .select(['users.name as guardianName', 'users.phone as guardianPhone']);

type ApplicationRow = Omit<Application, 'period' | 'documents' | 'paidFees'>;

/** Adds each application's period, documents and paid fees. */
export async function withDetails(db: Db, rows: Page<ApplicationRow>): Promise<Page<Application>> {
  const periods = await db.selectFrom('admissionPeriods').selectAll().execute();
  const applicationIds = rows.items.map(({ id }) => id);
  const documents = await inBatches(applicationIds, (ids) =>
    db
      .selectFrom('applicationDocuments')
      .selectAll()
      .where('applicationId', 'in', ids)
      .orderBy('kind')
      .execute(),
  );
  const fees = await inBatches(applicationIds, (ids) =>
    db
      .selectFrom('payments')
      .select(['targetId', 'variant'])
      .where('targetId', 'in', ids)
      .where('appliedAmount', '>', 0)
      .$narrowType<{ variant: AdmissionFee['kind'] }>()
      .execute(),
  );
  return mapPage(rows, (row) => ({
    ...row,
    period: found(periods.find(({ id }) => id === row.periodId)),
    documents: documents.filter(({ applicationId }) => applicationId === row.id),
    paidFees: fees.filter(({ targetId }) => targetId === row.id).map(({ variant }) => variant),
  }));
}

export async function findApplication(db: Db, id: string): Promise<Application | undefined> {
  const rows = await selectApplications(db).where('applications.id', '=', id).execute();
  return (await withDetails(db, wholeList(rows))).items[0];
}

/** Reads an application, and holds off other changes to it until the commit. */
export async function lockApplication(tx: Transaction, id: string): Promise<Application | undefined> {
  await lock(tx, { table: 'applications', ids: [id] });
  return findApplication(tx.db, id);
}

/** Another family's application answers like one that does not exist. */
export async function lockOwnApplication(tx: Transaction, id: string): Promise<Application> {
  const application = await lockApplication(tx, id);
  return found(application?.userId === tx.actorId ? application : undefined);
}

export async function updateApplication(tx: Transaction, id: string, changes: Partial<Row<'applications'>>) {
  const owners = await tx.db
    .updateTable('applications')
    .set(changes)
    .where('id', '=', id)
    .returning('userId')
    .execute();
  await announce(
    tx,
    'admission',
    owners.map(({ userId }) => userId),
  );
}
