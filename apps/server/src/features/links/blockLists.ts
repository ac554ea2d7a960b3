import type { Student } from '@pesantren/contract';
import { studentColumns } from '../../access/students';
import { inBatches } from '../../platform/db/batches';
import { mapPage, type PageRequest, readPage } from '../../platform/db/paging';
import type { RequestContext } from '../../platform/services';
import { accountLimit, blockedAccounts, blockedStudents, blockEnd, type Limit, numberLimit } from './blocks';

/** Each account's wrong codes for each number, for these numbers or these accounts. */
const failuresBy = (context: RequestContext, limit: Limit, values: readonly string[]) =>
  inBatches(values.map(limit.subjectOf), (batch) =>
    context.db
      .selectFrom('linkFailures')
      .innerJoin('users', 'users.id', 'linkFailures.userId')
      .select((eb) => [
        'users.id as userId',
        'name',
        'phone',
        eb.fn.min('studentNo').as('studentNo'),
        eb.fn.countAll<number>().as('failures'),
        blockEnd(context, accountLimit, 'users.id').as('blockedUntil'),
      ])
      .where(limit.subjectIn(limit.column), 'in', batch)
      .groupBy(['users.id', numberLimit.subjectIn('studentNo')])
      .orderBy('name')
      .orderBy('studentNo')
      .execute(),
  );

const numberBlockEnd = (context: RequestContext) =>
  blockEnd(context, numberLimit, 'students.studentNo').as('blockedUntil');

export async function blockOf(context: RequestContext, { id, studentNo }: Pick<Student, 'id' | 'studentNo'>) {
  const { blockedUntil } = await context.db
    .selectFrom('students')
    .select(numberBlockEnd(context))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { blockedUntil, triedBy: await failuresBy(context, numberLimit, [studentNo]) };
}

export async function readBlockedStudents(context: RequestContext, paging: PageRequest) {
  const query = blockedStudents(context)
    .select([...studentColumns, numberBlockEnd(context)])
    .$narrowType<{ blockedUntil: string }>();
  const page = await readPage(query, ['name', 'id'], paging, 'asc');
  const failures = await failuresBy(
    context,
    numberLimit,
    page.items.map(({ studentNo }) => studentNo),
  );
  return mapPage(page, (student) => ({
    ...student,
    triedBy: failures.filter(
      ({ studentNo }) => numberLimit.subjectOf(studentNo) === numberLimit.subjectOf(student.studentNo),
    ),
  }));
}

export async function readBlockedAccounts(context: RequestContext, paging: PageRequest) {
  const query = blockedAccounts(context)
    .select(['id', 'name', 'phone', blockEnd(context, accountLimit, 'users.id').as('blockedUntil')])
    .$narrowType<{ phone: string; blockedUntil: string }>();
  const page = await readPage(query, ['name', 'id'], paging, 'asc');
  const failures = await failuresBy(
    context,
    accountLimit,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (account) => ({
    ...account,
    studentNos: failures.filter(({ userId }) => userId === account.id).map(({ studentNo }) => studentNo),
  }));
}

export async function countBlocks(context: RequestContext) {
  const count = context.db.fn.countAll<number>().as('count');
  return {
    students: (await blockedStudents(context).select(count).executeTakeFirstOrThrow()).count,
    accounts: (await blockedAccounts(context).select(count).executeTakeFirstOrThrow()).count,
  };
}
