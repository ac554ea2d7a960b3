import { type OutputOf, oversightEndpoints, type SetupStep, setupSteps } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { readPage } from '../../platform/db/paging';
import type { Scope } from '../../platform/services';
import { enrolledStatuses } from '../students/queries';

async function readSetup({ db, school }: Scope): Promise<OutputOf<'getSetup'>> {
  const { students, withCode, linkedStudents } = await db
    .selectFrom('students')
    .where('status', 'in', enrolledStatuses)
    .select((eb) => [
      eb.fn.countAll<number>().as('students'),
      eb.fn.count<number>('linkCode').as('withCode'),
      eb.fn
        .countAll<number>()
        .filterWhere('id', 'in', eb.selectFrom('guardianLinks').select('studentId'))
        .as('linkedStudents'),
    ])
    .executeTakeFirstOrThrow();
  const evidence: Record<SetupStep, unknown> = {
    details: school.address,
    roster: students,
    subjects: school.subjects.length,
    teachers: await db.selectFrom('assignments').select('userId').limit(1).executeTakeFirst(),
    slips: withCode,
    guardians: linkedStudents,
  };
  return { done: setupSteps.filter((step) => evidence[step]), students, linkedStudents };
}

export const oversightHandlers: HandlersFor<typeof oversightEndpoints> = {
  getSetup: readSetup,

  listAudit({ db, input }) {
    let query = db
      .selectFrom('audit')
      .leftJoin('users as actor', 'actor.id', 'audit.actorId')
      .leftJoin('users', 'users.id', 'audit.userId')
      .leftJoin('students', 'students.id', 'audit.studentId')
      .selectAll('audit')
      .select(['actor.name as actorName', 'users.name as userName', 'students.name as studentName']);
    for (const column of ['studentId', 'actorId', 'userId'] as const) {
      const wanted = input[column];
      if (wanted) query = query.where(`audit.${column}`, '=', wanted);
    }
    return readPage(query, ['audit.id'], input);
  },
};
