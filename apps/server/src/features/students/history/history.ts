import { type GroupKind, groupKinds, isEnrolled, type Student } from '@pesantren/contract';
import { inBatches, insertMany } from '../../../platform/db/batches';
import type { Db, Row } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { spanOn } from './spans';

/** One student's status and groups over time. */
export type History = { enrolments: Row<'enrolments'>[] } & Record<GroupKind, Row<'memberships'>[]>;

export const emptyHistory = (): History => ({
  enrolments: [],
  class: [],
  diniyah: [],
  halaqah: [],
  dorm: [],
  room: [],
});

export async function readHistories(db: Db, studentIds: readonly string[]): Promise<Map<string, History>> {
  const histories = new Map(studentIds.map((id) => [id, emptyHistory()]));
  const ids = [...histories.keys()];
  for (const row of await inBatches(ids, (batch) =>
    db.selectFrom('enrolments').selectAll().where('studentId', 'in', batch).orderBy('firstDay').execute(),
  ))
    histories.get(row.studentId)?.enrolments.push(row);
  for (const row of await inBatches(ids, (batch) =>
    db.selectFrom('memberships').selectAll().where('studentId', 'in', batch).orderBy('firstDay').execute(),
  ))
    histories.get(row.studentId)?.[row.kind].push(row);
  return histories;
}

export async function insertHistories(db: Db, histories: readonly History[]): Promise<void> {
  await insertMany(
    db,
    'enrolments',
    histories.flatMap(({ enrolments }) => enrolments),
  );
  await insertMany(
    db,
    'memberships',
    histories.flatMap((history) => groupKinds.flatMap((kind) => history[kind])),
  );
}

export type Standing = Pick<Student, GroupKind | 'status'>;

/** What the `students` table shows on a day. A leaver keeps their last groups, and a newcomer has their first. */
export function standingOn(history: History, date: string): Standing | undefined {
  const { enrolments } = history;
  const enrolled = enrolments.filter(isEnrolled);
  const status = spanOn(enrolments, date)?.status ?? 'incoming';
  const shownDay = isEnrolled({ status })
    ? date
    : (enrolled.findLast(({ lastDay }) => lastDay < date)?.lastDay ?? enrolled[0]?.firstDay);
  if (!shownDay) return undefined;
  const names = Object.fromEntries(
    groupKinds.map((kind) => [kind, spanOn(history[kind], shownDay)?.name ?? '']),
  );
  return { ...(names as Record<GroupKind, string>), status };
}

/** Makes the `students` table show today. Returns the students whose row changed. */
export async function showToday(
  { db, today }: Transaction,
  histories: ReadonlyMap<string, History>,
): Promise<string[]> {
  const shown = await inBatches([...histories.keys()], (ids) =>
    db
      .selectFrom('students')
      .select(['id', 'status', ...groupKinds])
      .where('id', 'in', ids)
      .execute(),
  );
  const idsByStanding = new Map<string, string[]>();
  for (const student of shown) {
    const history = histories.get(student.id) ?? emptyHistory();
    // One who was never enrolled has no groups to go by.
    const standing = standingOn(history, today) ?? {
      status: history.enrolments.at(-1)?.status ?? student.status,
    };
    const changes = Object.entries(standing).filter(
      ([field, value]) => student[field as keyof Standing] !== value,
    );
    if (!changes.length) continue;
    const key = JSON.stringify(Object.fromEntries(changes));
    idsByStanding.set(key, idsByStanding.get(key) ?? []);
    idsByStanding.get(key)?.push(student.id);
  }
  for (const [standing, ids] of idsByStanding)
    await inBatches(ids, (batch) =>
      db
        .updateTable('students')
        .set(JSON.parse(standing) as Partial<Standing>)
        .where('id', 'in', batch)
        .execute(),
    );
  return [...idsByStanding.values()].flat();
}

/** Replaces these students' histories. The roster must be locked. */
export async function storeHistories(
  tx: Transaction,
  histories: ReadonlyMap<string, History>,
): Promise<void> {
  for (const table of ['enrolments', 'memberships'] as const)
    await inBatches([...histories.keys()], (ids) =>
      tx.db.deleteFrom(table).where('studentId', 'in', ids).execute(),
    );
  await insertHistories(tx.db, [...histories.values()]);
  await showToday(tx, histories);
}
