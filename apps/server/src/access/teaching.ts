import {
  BEGINNING,
  type GroupKind,
  type Period,
  type TermCalendar,
  termDates,
  yearOfTerm,
} from '@pesantren/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** A date, or a column that holds one. */
type Day = string | RawBuilder<string>;

/** A day, a month or a term. In a term, a class of a later school year does not count. */
export interface When {
  first: Day;
  last: Day;
  year?: number | RawBuilder<number>;
}

export const onDay = (date: Day): When => ({ first: date, last: date });

/** The term so far: a move that is planned within it has not happened yet. */
export function inTerm(
  { school, today }: { school: TermCalendar; today: string },
  term: string,
): Period & { year: number } {
  const { first, last } = termDates(term, school);
  return { first, last: today < first ? first : today < last ? today : last, year: yearOfTerm(term) };
}

const today = sql<string>`(select "rosterDay" from school)`;

/** Whether the row with this alias has a day in the period, which by default is today. */
export function overlaps(alias: string, when?: When): RawBuilder<SqlBool> {
  const row = sql.table(alias);
  return sql`(${row}."firstDay" <= ${when?.last ?? today} and ${row}."lastDay" >= ${when?.first ?? today})`;
}

/** Whether the membership with this alias counts then. */
export function holds(alias: string, when?: When): RawBuilder<SqlBool> {
  if (!when?.year) return overlaps(alias, when);
  const row = sql.table(alias);
  // A first roster stands for the years before it too.
  return sql`(${overlaps(alias, when)} and (${row}.year <= ${when.year} or ${row}."firstDay" = ${BEGINNING}))`;
}

/** The student's last group of a kind in the period, as a column beside the `students` table. */
export const lastGroup = (column: 'name' | 'groupId', kind: GroupKind | RawBuilder<unknown>, when: When) =>
  sql<string>`coalesce((select ${sql.ref(`g.${column}`)} from memberships g
    where g."studentId" = students.id and g.kind = ${kind} and ${holds('g', when)}
    order by g."firstDay" desc limit 1), '')`;

/**
 * Whether the assignment aliased `a` gives the student of the membership aliased `m`. While it lasts it opens
 * the group's earlier days too, so that a new teacher can fill in the past. Once ended, only its own days.
 */
export const covers = (when?: When): RawBuilder<SqlBool> =>
  when
    ? sql`a."groupId" = m."groupId" and ${holds('m', when)} and (${overlaps('a')} or
        (${overlaps('a', when)} and a."firstDay" <= m."lastDay" and a."lastDay" >= m."firstDay"))`
    : sql`a."groupId" = m."groupId" and ${holds('m')} and ${overlaps('a')}`;

/** A condition on the `students` table. `also` narrows the assignment `a` and the membership `m`. */
export const isTaughtBy = (
  userId: string | RawBuilder<string>,
  when?: When,
  also: RawBuilder<SqlBool> = sql`1 = 1`,
) =>
  sql<SqlBool>`exists (select 1 from memberships m, assignments a
    where m."studentId" = students.id and a."userId" = ${userId} and ${covers(when)} and ${also})`;
