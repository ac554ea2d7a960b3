import {
  type Group,
  holidayOn,
  type SchoolSettings,
  standingOf,
  type Target,
  targetKinds,
  type TargetProgress,
  termDates,
  termOf,
} from '@pesantren/contract';
import { VERSE_COUNT } from '@pesantren/islamic';
import { sql } from 'kysely';
import { holds, inTerm, lastGroup } from '../../../access/teaching';
import { prepared } from '../../../platform/db/prepared';
import type { Db, Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { dayAfter, spanOn } from '../../students/history/spans';
import type { TermWork } from './replay';

type StoredTarget = Pick<Row<'groupTargets'>, 'unit' | 'tenths'>;

export const storedTarget = ({ unit, count }: Target): StoredTarget => ({
  unit,
  tenths: Math.round(count * 10),
});

const targetOf = ({ unit, tenths }: StoredTarget): Target => ({ unit, count: tenths / 10 });

/** Today's members of the group that goes by this name. */
export const selectMemberships = (db: Db, { kind, name }: Group) =>
  db.selectFrom('memberships as m').where('m.kind', '=', kind).where('m.name', '=', name).where(holds('m'));

export async function groupTargetOf(
  { db, today, school }: RequestContext,
  group: Group,
): Promise<Target | undefined> {
  const row = await db
    .selectFrom('groupTargets')
    .select(['unit', 'tenths'])
    .where('term', '=', termOf(today, school))
    .where('groupId', 'in', selectMemberships(db, group).select('m.groupId'))
    .executeTakeFirst();
  return row && targetOf(row);
}

const selectTargets = prepared(['studentId', 'term', 'first', 'last', 'year'], (db, slots) => {
  const { studentId, term, first, last } = slots;
  const when = { first, last, year: sql<number>`${slots.year}` };
  const ofGroups = targetKinds.map(
    (kind) => sql`select ${sql.lit(kind)}, t.unit, t.tenths from students, "groupTargets" t
      where students.id = ${studentId} and t.term = ${term} and t."groupId" = ${lastGroup('groupId', kind, when)}`,
  );
  const own = sql`select 'student' as source, unit, tenths from "studentTargets"
    where "studentId" = ${studentId} and term = ${term}`;
  const all = sql<
    StoredTarget & Pick<TargetProgress, 'source'>
  >`(${sql.join([own, ...ofGroups], sql` union all `)})`;
  return db.selectFrom(all.as('targets')).select(['source', 'unit', 'tenths']);
});

/** The student's own target, or else that of their last halaqah or class in the term. */
async function studentTarget(context: RequestContext, studentId: string, term: string) {
  const rows = await selectTargets(context.db, { studentId, term, ...inTerm(context, term) });
  const [row] = ['student', ...targetKinds].flatMap((wanted) =>
    rows.filter(({ source }) => source === wanted),
  );
  return row && { source: row.source, target: targetOf(row) };
}

const selectActiveDays = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('enrolments')
    .select(['firstDay', 'lastDay'])
    .where('studentId', '=', studentId)
    .where('status', '=', 'active'),
);

const calendars = new WeakMap<SchoolSettings, Map<string, string[]>>();

/** A term's days without its holidays. They are every student's, so they are listed once for these settings. */
function schoolDaysIn(school: SchoolSettings, term: string): readonly string[] {
  const terms = calendars.get(school) ?? new Map<string, string[]>();
  let days = terms.get(term);
  if (days) return days;
  const { first, last } = termDates(term, school);
  days = [];
  for (let day = first; day <= last; day = dayAfter(day)) if (!holidayOn(school, day)) days.push(day);
  calendars.set(school, terms.set(term, days));
  return days;
}

/** Nothing if the student has no target for the term, or knew the whole Quran before it could be met. */
export async function targetProgress(
  context: RequestContext,
  studentId: string,
  term: string,
  work: Partial<TermWork> & { firstRecorded?: string; knownVerses: number },
): Promise<TargetProgress | undefined> {
  const { db, today, school } = context;
  const set = await studentTarget(context, studentId, term);
  if (!set) return undefined;
  const { learnt = { juz: 0, pages: 0, verses: 0 } } = work;
  const active = await selectActiveDays(db, { studentId });
  const schoolDays = schoolDaysIn(school, term);
  const verdict = standingOf({
    firstRecorded: work.firstRecorded,
    lastRecorded: work.lastRecorded,
    target: set.target,
    learnt,
    daysPast: schoolDays.filter((day) => day < today && spanOn(active, day)),
    daysLeft: schoolDays.filter((day) => day >= today).length,
    isOver: today > termDates(term, school).last,
    isAway: !spanOn(active, today),
  });
  if (work.knownVerses === VERSE_COUNT && verdict.standing !== 'reached') return undefined;
  return { term, ...set, learnt, ...verdict, elapsed: Number(verdict.elapsed.toFixed(3)) };
}
