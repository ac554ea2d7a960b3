import {
  BEGINNING,
  classLevel,
  FOREVER,
  type GroupKind,
  groupKinds,
  groupNameKey,
  shiftDate,
  termIn,
  termOf,
  type YearlyKind,
  yearlyKinds,
  yearOfTerm,
} from '@pesantren/contract';
import { onDay, overlaps } from '../../../access/teaching';
import { insertMany } from '../../../platform/db/batches';
import type { Row } from '../../../platform/db/tables';
import { newId } from '../../../platform/ids';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { isTermGraded } from '../records/assessed';

export type GroupRow = Row<'groups'>;

/** The group that a student comes from. */
type LeftGroup = Pick<GroupRow, 'name' | 'year'>;

/** These kinds are new groups each school year. */
export const isYearly = (kind: GroupKind): kind is YearlyKind =>
  yearlyKinds.some((yearly) => yearly === kind);

/** This near to a year's end, a class that moves up is next year's. */
const CLOSING_DAYS = 60;

/** The school's groups, found by name however it is typed. Those that it adds are stored by `store`. */
export class GroupDirectory {
  private readonly byName = new Map<string, GroupRow[]>();
  private readonly added: { group: GroupRow; predecessor?: GroupRow }[] = [];

  private constructor(
    private readonly context: RequestContext,
    groups: readonly GroupRow[],
    /** The last day on which each group has a student. */
    private readonly lastDays: ReadonlyMap<string, string>,
    /** The school years that today's classes belong to. */
    private readonly yearsInUse: ReadonlySet<number>,
    /** Today's term, if it has finished grades. */
    private readonly gradedTerm?: string,
  ) {
    for (const group of groups) this.named(group.kind, group.name).push(group);
  }

  static async read(context: RequestContext): Promise<GroupDirectory> {
    const groups = await context.db
      .selectFrom('groups')
      .selectAll()
      .select((eb) =>
        eb
          .selectFrom('memberships')
          .select((inner) => inner.fn.max('lastDay').as('day'))
          .whereRef('groupId', '=', 'groups.id')
          .as('lastDay'),
      )
      .orderBy('year')
      .orderBy('id')
      .execute();
    const years = await context.db
      .selectFrom('memberships')
      .select('year')
      .distinct()
      .where('kind', '=', 'class')
      .where(overlaps('memberships', onDay(context.today)))
      .execute();
    const term = termOf(context.today, context.school);
    return new GroupDirectory(
      context,
      groups.map(({ lastDay, ...group }) => group),
      new Map(groups.flatMap(({ id, lastDay }) => (lastDay ? [[id, lastDay] as const] : []))),
      new Set(years.map(({ year }) => year)),
      (await isTermGraded(context.db, term, { isFinished: true })) ? term : undefined,
    );
  }

  /** Oldest year first. */
  named(kind: GroupKind, name: string): GroupRow[] {
    const key = `${kind} ${groupNameKey(name)}`;
    const groups = this.byName.get(key) ?? [];
    this.byName.set(key, groups);
    return groups;
  }

  /** The fields, with each group spelt as the school spells it. A name that is new keeps its first spelling. */
  respell<Fields extends { [Kind in GroupKind]?: string }>(fields: Fields): Fields {
    const respelt = { ...fields };
    for (const kind of groupKinds) {
      const typed = fields[kind];
      if (!typed) continue;
      const known = this.named(kind, typed);
      if (!known.some(({ name }) => name === typed))
        respelt[kind] = (known.at(-1) ?? this.groupFor(kind, typed, this.context.today)).name;
    }
    return respelt;
  }

  /** Whether the group has a student on that day or a later one. */
  isInUse({ id }: GroupRow, date = this.context.today): boolean {
    return (this.lastDays.get(id) ?? '') >= date;
  }

  /** The groups that have a student today or later. */
  inUse(): GroupRow[] {
    return [...this.byName.values()].flat().filter((group) => this.isInUse(group));
  }

  private yearOn(date: string): number {
    const { school, today } = this.context;
    return yearOfTerm(termOf(date === BEGINNING ? today : date, school));
  }

  /** Schools also move their classes up before the new year's first day, and last year's cards must not follow. */
  private yearFor(kind: GroupKind, name: string, date: string, left?: LeftGroup): number {
    if (!isYearly(kind)) return 0;
    const year = this.yearOn(date);
    if (date === BEGINNING) return year;
    if (left && left.year > year) return left.year;
    const isNearEnd = this.yearOn(shiftDate(date, CLOSING_DAYS)) > year;
    const hasMovedUp = this.yearsInUse.has(year + 1);
    if ((classLevel(name) ?? 0) > (classLevel(left?.name ?? '') ?? Infinity))
      return isNearEnd || hasMovedUp || this.gradedTerm === termIn(year, 2) ? year + 1 : year;
    const isVacant = !this.named(kind, name).some((group) => group.year <= year && this.isInUse(group, date));
    return isVacant && hasMovedUp ? year + 1 : year;
  }

  /** The group that a student joins on that day, added if the school has none.  */
  groupFor(kind: GroupKind, name: string, date: string, left?: LeftGroup): GroupRow {
    const year = this.yearFor(kind, name, date, left);
    const known = this.named(kind, name);
    const spelling = known.some((group) => group.name === name) ? name : (known.at(-1)?.name ?? name);
    const existing = known.find((group) => group.year === year && group.name === spelling);
    if (existing) return existing;
    const group = { id: newId(), kind, name: spelling, year };
    this.added.push({ group, predecessor: known.findLast((other) => other.year < year) });
    known.push(group);
    known.sort((a, b) => a.year - b.year);
    return group;
  }

  /** The teachers of last year's VII-A get the new VII-A, until the office says otherwise. */
  async store({ db }: Transaction): Promise<void> {
    const added = this.added.splice(0);
    await insertMany(
      db,
      'groups',
      added.map(({ group }) => group),
    );
    for (const { group, predecessor } of added) {
      if (!predecessor) continue;
      const held = await db
        .selectFrom('assignments')
        .selectAll()
        .where('groupId', '=', predecessor.id)
        .where('lastDay', '=', FOREVER)
        .execute();
      await insertMany(
        db,
        'assignments',
        held.map((assignment) => ({ ...assignment, groupId: group.id })),
      );
    }
  }
}
