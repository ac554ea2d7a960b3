import { BEGINNING, FOREVER, groupKinds, isEnrolled, type OutputOf, type Student } from '@pesantren/contract';
import { found } from '../../platform/errors';
import type { RequestContext } from '../../platform/services';
import { readContacts } from './contacts';
import { type History, readHistories } from './history/history';
import { readPlanDays } from './yearEnd/plan';

/** None for the school's first roster, and for one who was entered as a leaver. */
export function firstDayOf({ enrolments }: History): string | undefined {
  const day = enrolments.find(isEnrolled)?.firstDay;
  return day === BEGINNING ? undefined : day;
}

/** Newest first. */
const spansOf = (history: History) =>
  [
    ...history.enrolments.map((span) => ({ ...span, field: 'status' as const, value: span.status })),
    ...groupKinds.flatMap((field) => history[field].map((span) => ({ ...span, field, value: span.name }))),
  ]
    .sort((a, b) => b.firstDay.localeCompare(a.firstDay))
    .map(({ field, value, firstDay, lastDay }) => ({
      field,
      value,
      firstDay: firstDay === BEGINNING ? null : firstDay,
      lastDay: lastDay === FOREVER ? null : lastDay,
    }));

export async function readRosterEntry(
  context: RequestContext,
  student: Student,
): Promise<OutputOf<'getStudent'>> {
  const { db } = context;
  const { id } = student;
  const { nisn, ...personal } = found(
    await db
      .selectFrom('students')
      .select(['nisn', 'gender', 'birthDate'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const account = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('studentId', '=', id)
    .executeTakeFirst();
  const application = await db
    .selectFrom('applications')
    .select('id')
    .where('studentId', '=', id)
    .executeTakeFirst();
  const history = found((await readHistories(db, [id])).get(id));
  const yearEnd = await readPlanDays(context);
  return {
    ...student,
    ...personal,
    nisn: nisn ?? '',
    contacts: (await readContacts(db, [id]))(id),
    firstDay: firstDayOf(history) ?? null,
    history: spansOf(history),
    yearEndDay: yearEnd.appliedAt ? yearEnd.firstDay : null,
    account: account ?? null,
    applicationId: application?.id ?? null,
  };
}
