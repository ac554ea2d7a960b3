import type { Flags, SchoolSettings } from '@pesantren/contract';
import { prepared } from './db/prepared';
import type { Db } from './db/tables';
import { found } from './errors';

export interface SchoolState {
  school: SchoolSettings;
  flags: Flags;
  isDemo: boolean;
  /** Grows with every change to this state. */
  schoolVersion: number;
  /** The day whose groups and status the `students` table shows. */
  rosterDay: string;
}

const selectSchool = prepared([], (db) => db.selectFrom('school').selectAll());

export async function findSchoolState(db: Db): Promise<SchoolState | undefined> {
  const [row] = await selectSchool(db, {});
  return (
    row && {
      school: JSON.parse(row.settings) as SchoolSettings,
      flags: JSON.parse(row.flags) as Flags,
      isDemo: row.kind === 'demo',
      schoolVersion: row.version,
      rosterDay: row.rosterDay,
    }
  );
}

export const readSchoolState = async (db: Db): Promise<SchoolState> => found(await findSchoolState(db));

const lastRead = new WeakMap<Db, SchoolState>();

/** For a caller that has just read the version: the row is read again only if it has changed. */
export async function schoolStateAt(db: Db, version: number): Promise<SchoolState> {
  let state = lastRead.get(db);
  if (state?.schoolVersion !== version) lastRead.set(db, (state = await readSchoolState(db)));
  return state;
}

/** Has every process read the state again, and holds off other changes to it until the commit. */
export async function touchSchool(db: Db): Promise<void> {
  await db
    .updateTable('school')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .execute();
}
