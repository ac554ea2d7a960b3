import { gateStages, isPermitted, type PermitStage } from '@pesantren/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Handlers } from '../../access/handlers';
import { mapPage, readPage } from '../../platform/db/paging';
import type { Tables } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import { matchesStudent } from '../students/queries';
import { studentCaption } from './members';

type Condition = (eb: ExpressionBuilder<Tables, 'permits'>, now: string) => Expression<SqlBool>;

const atStage: Record<PermitStage, Condition> = {
  waiting: (eb, now) => eb('permits.status', '=', 'requested').and('to', '>=', now),
  approved: (eb, now) => eb('permits.status', '=', 'approved').and('to', '>=', now),
  out: (eb, now) => eb('permits.status', '=', 'out').and('to', '>=', now),
  overdue: (eb, now) => eb('permits.status', '=', 'out').and('to', '<', now),
  closed: (eb, now) =>
    eb('permits.status', '<>', 'out').and(
      eb('permits.status', 'not in', ['requested', 'approved']).or('to', '<', now),
    ),
};

export const listDeskPermits: Handlers['listDeskPermits'] = async ({ db, now, flags, caller, input }) => {
  const isDesk = isPermitted('decidePermit', caller.roles, flags);
  if (!isDesk && !gateStages.some((stage) => stage === input.stage)) throw new Refusal('forbidden');

  let query = db
    .selectFrom('permits')
    .where((eb) => atStage[input.stage](eb, now))
    .innerJoin('students', 'students.id', 'permits.studentId')
    .selectAll('permits')
    .select(studentCaption);
  if (input.search) query = query.where(matchesStudent(input.search));
  const page =
    input.stage === 'closed'
      ? await readPage(query, ['requestedAt', 'permits.id'], input)
      : await readPage(query, ['to', 'permits.id'], input, 'asc');
  return isDesk ? page : mapPage(page, ({ reason, ...permit }) => permit);
};
