import {
  type PlannedClass,
  suggestSuccessor,
  termDates,
  termIn,
  termOf,
  termParts,
  type YearlyKind,
  yearlyKinds,
  yearOfTerm,
} from '@pesantren/contract';
import { onDay, overlaps } from '../../../access/teaching';
import type { Db, Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { byKindAndName } from '../history/assignments';
import { dayAfter, dayBefore } from '../history/spans';
import { lastRecordDay } from './records';

export interface Plan {
  year: number;
  appliedAt: string | null;
  /** The old year's last day, whose classes the plan starts from. */
  lastDay: string;
  /** The day on which it takes effect. */
  firstDay: string;
  isLate: boolean;
  classes: Map<string, PlannedClass>;
  exceptions: Map<string, Row<'yearEndExceptions'>>;
}

export const exceptionKey = ({ studentId, kind }: { studentId: string; kind: YearlyKind }): string =>
  `${kind} ${studentId}`;

/** The memberships on a day in classes of that school year or an earlier one. */
export const selectInOldClasses = (db: Db, year: number, date: string) =>
  db
    .selectFrom('memberships')
    .where('memberships.kind', 'in', yearlyKinds)
    .where('memberships.year', '<=', year)
    .where(overlaps('memberships', onDay(date)));

/** The year whose end is at hand: in a first term last year, if it has a plan or its classes have yet to move. */
async function endingYear({ db, school, today }: RequestContext, appliedYear?: number): Promise<number> {
  const term = termOf(today, school);
  const year = yearOfTerm(term);
  if (!termParts(term).isOdd || appliedYear === year) return year;
  const isBehind =
    appliedYear === year - 1 ||
    (await selectInOldClasses(db, year - 1, today)
      .select('studentId')
      .limit(1)
      .executeTakeFirst());
  return isBehind ? year - 1 : year;
}

async function readClasses(db: Db, year: number, lastDay: string, isApplied: boolean) {
  const groups = await selectInOldClasses(db, year, lastDay)
    .innerJoin('groups', 'groups.id', 'groupId')
    .select((eb) => ['groupId', 'groups.kind', 'groups.name', eb.fn.countAll<number>().as('size')])
    .groupBy(['groupId', 'groups.kind', 'groups.name'])
    .$narrowType<{ kind: YearlyKind }>()
    .execute();
  const chosen = await db.selectFrom('yearEndClasses').selectAll().where('year', '=', year).execute();
  const namesOf = (kind: YearlyKind) => groups.filter((group) => group.kind === kind).map(({ name }) => name);
  return groups.sort(byKindAndName).map((group): PlannedClass => {
    const choice = chosen.find(({ groupId }) => groupId === group.groupId);
    if (choice) return { ...group, outcome: choice.outcome, to: choice.toName };
    // A suggestion counts only if it was previewed.
    const suggestion = isApplied ? undefined : suggestSuccessor(group.name, namesOf(group.kind));
    return { ...group, outcome: null, to: '', ...suggestion };
  });
}

export const latestApplied = (db: Db) =>
  db.selectFrom('yearEnds').selectAll().orderBy('year', 'desc').limit(1).executeTakeFirst();

/** When the plan takes effect, without reading the whole school's classes. */
export async function readPlanDays(context: RequestContext): Promise<Omit<Plan, 'classes' | 'exceptions'>> {
  const { db, school } = context;
  const latest = await latestApplied(db);
  const year = await endingYear(context, latest?.year);
  const applied = latest?.year === year ? latest : undefined;
  const newYearsDay = termDates(termIn(year + 1, 1), school).first;
  // Days that have records keep the classes that they were recorded in.
  const recorded = applied ? undefined : await lastRecordDay(context, newYearsDay);
  const lateDay = applied?.lateDay ?? (recorded ? dayAfter(recorded) : newYearsDay);
  const isLate = lateDay > newYearsDay;
  return {
    year,
    appliedAt: applied?.appliedAt ?? null,
    lastDay: dayBefore(newYearsDay),
    firstDay: isLate ? lateDay : newYearsDay,
    isLate,
  };
}

export async function readPlan(context: RequestContext): Promise<Plan> {
  const { db } = context;
  const days = await readPlanDays(context);
  const { year, lastDay, appliedAt } = days;
  const classes = await readClasses(db, year, lastDay, Boolean(appliedAt));
  const exceptions = await db.selectFrom('yearEndExceptions').selectAll().where('year', '=', year).execute();
  return {
    ...days,
    classes: new Map(classes.map((planned) => [planned.groupId, planned])),
    exceptions: new Map(exceptions.map((exception) => [exceptionKey(exception), exception])),
  };
}
