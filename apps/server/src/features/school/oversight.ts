import {
  enrolledStatuses,
  type OutputOf,
  oversightEndpoints,
  type SetupStep,
  setupSteps,
} from '@pesantren/contract';
import { sql } from 'kysely';
import type { HandlersFor } from '../../access/handlers';
import { readBackupStatus } from '../../platform/backup/status';
import { readPage } from '../../platform/db/paging';
import type { RequestContext } from '../../platform/services';

async function readSetup({ db, school }: RequestContext): Promise<OutputOf<'getSetup'>> {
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
    details: school.address && school.officePhone,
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
  getBackupStatus: readBackupStatus,

  listAudit({ db, input }) {
    let query = db
      .selectFrom('audit')
      .leftJoin('users as actor', 'actor.id', 'audit.actorId')
      .leftJoin('users', 'users.id', 'audit.userId')
      .leftJoin('students', 'students.id', 'audit.studentId')
      .selectAll('audit')
      .select(['actor.name as actorName', 'users.name as userName', 'students.name as studentName']);
    // Narrowest first. Only that one may use its index, or SQLite walks a teacher's every entry to find one student's.
    const [narrowest, ...others] = (['userId', 'studentId', 'actorId'] as const).filter(
      (column) => input[column],
    );
    if (narrowest) query = query.where(sql.ref(`audit.${narrowest}`), '=', input[narrowest]);
    for (const column of others)
      query = query.where(sql`${sql.ref(`audit.${column}`)} || ''`, '=', input[column]);
    return readPage(query, ['audit.id'], input);
  },
};
