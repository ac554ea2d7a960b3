import {
  instantAt,
  type Mark,
  type Role,
  type StudentStatus,
  type TodayCategory,
  type Whereabouts,
  whereaboutsOf,
} from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import { isAdmin } from '../../../access/caller';
import { type Viewer, viewStudents } from '../../../access/students';
import { isTaughtBy } from '../../../access/teaching';
import { epochDay, instantOfEpochMs } from '../../../platform/db/epoch';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import { excuseLeavers } from '../attendance/spells/leavers';
import { asSeenBy, selectSpells, spellsIn, type StudentSpell } from '../attendance/spells/read';

/** A student who has an absence, an illness or a time out today. */
interface Case {
  status: StudentStatus;
  spells: StudentSpell[];
  marks: Pick<Mark, 'date' | 'session' | 'status' | 'markedAt'>[];
}

export interface BoardEntry {
  studentId: string;
  category: TodayCategory;
  whereabouts: Whereabouts;
  missed: string[];
}

/** Each read has two shapes: of the whole school, and of the students whom `userId` leads. */
const readsOver = (isShown: (userId: string) => ReturnType<typeof isTaughtBy>) => ({
  spells: prepared(['userId', 'since'], (db: Db, { userId, since }) =>
    selectSpells(db, since)
      .clearSelect()
      .innerJoin('students', 'students.id', 'studentId')
      .selectAll('spells')
      .select('students.status as studentStatus')
      .where('kind', '<>', sql.lit('approved'))
      .where(isShown(userId)),
  ),
  // Other students' marks can't put them on the board, and can't take a lasting state away.
  marks: prepared(['userId', 'day'], (db: Db, { userId, day }) =>
    db
      .selectFrom('studentKeys')
      .innerJoin('students', 'students.id', 'studentKeys.id')
      .innerJoin('attendance', 'studentKey', 'key')
      .select([
        'students.id',
        'students.status as studentStatus',
        'session',
        'attendance.status',
        'markedAtMs',
      ])
      .where(sql<SqlBool>`day = ${day}`)
      // The literals let both engines use the partial index.
      .where(
        sql<SqlBool>`key in (select "studentKey" from attendance where day = ${day} and status in ('absent', 'sick'))`,
      )
      .where(isShown(userId)),
  ),
});
const schoolReads = readsOver(() => sql`1 = 1`);
const leadReads = readsOver((userId) => isTaughtBy(userId, undefined, sql`a.role = 'lead'`));

async function readCases(viewer: Viewer): Promise<Map<string, Case>> {
  const { db, caller, today, school, flags } = viewer;
  const reads = isAdmin(caller) ? schoolReads : leadReads;
  const userId = caller.id;
  const cases = new Map<string, Case>();
  function caseOf(id: string, status: StudentStatus): Case {
    const known = cases.get(id) ?? { status, spells: [], marks: [] };
    cases.set(id, known);
    return known;
  }
  const spells = await reads.spells(db, { userId, since: instantAt(today, '00:00', school.timeZone) });
  for (const row of await excuseLeavers(viewer, spells))
    caseOf(row.studentId, row.studentStatus).spells.push(...spellsIn([row], flags));
  const marks = await reads.marks(db, { userId, day: epochDay(today) });
  for (const { id, studentStatus, session, status, markedAtMs } of marks)
    caseOf(id, studentStatus).marks.push({
      date: today,
      session,
      status,
      markedAt: instantOfEpochMs(markedAtMs),
    });
  return cases;
}

function categoryOf(where: Whereabouts, hasMissed: boolean): TodayCategory | undefined {
  const state = where.kind === 'marked' ? where.record.status : where.kind;
  switch (state) {
    case 'absent':
    case 'overdue':
      return state;
    case 'out':
    case 'gate':
      return 'out';
    case 'referred':
    case 'home':
    case 'resting':
    case 'sick':
      return 'sick';
    case 'not_enrolled':
      return undefined;
    default:
      return hasMissed ? 'absentEarlier' : undefined;
  }
}

/** The caller's students who are on today's board, each as her own view of their profile has them. */
export async function boardEntries(viewer: Viewer): Promise<BoardEntry[]> {
  const { caller, flags, now, school } = viewer;
  const cases = await readCases(viewer);
  // A lead may be the guardian of one of her students.
  const views = isAdmin(caller) ? undefined : await viewStudents(viewer, [...cases.keys()]);
  const entries: BoardEntry[] = [];
  for (const [studentId, { status, spells, marks }] of cases) {
    const roles: Role[] = views?.get(studentId)?.roles ?? (views ? [] : caller.roles);
    const seen = spells.length ? asSeenBy(roles, flags, spells) : spells;
    const whereabouts = whereaboutsOf({ status, spells: seen, marks }, now, school);
    const missed = marks.filter((mark) => mark.status === 'absent').map(({ session }) => session);
    const category = categoryOf(whereabouts, missed.length > 0);
    if (category) entries.push({ studentId, category, whereabouts, missed });
  }
  return entries;
}
