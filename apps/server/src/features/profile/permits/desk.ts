import {
  enrolledStatuses,
  gateStages,
  isPermitted,
  type PermitStage,
  type PermitStatus,
} from '@pesantren/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Handlers } from '../../../access/handlers';
import { mapPage, readPage } from '../../../platform/db/paging';
import type { Tables } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import { studentCaption } from '../../students/members';
import { matchesStudent } from '../../students/queries';

type Condition = (eb: ExpressionBuilder<Tables, 'permits' | 'students'>, now: string) => Expression<SqlBool>;

const openAs =
  (status: PermitStatus, deadline: '>=' | '<'): Condition =>
  (eb, now) =>
    eb('permits.status', '=', status).and('to', deadline, now).and('students.status', 'in', enrolledStatuses);

const openStages = {
  waiting: openAs('requested', '>='),
  approved: openAs('approved', '>='),
  out: openAs('out', '>='),
  overdue: openAs('out', '<'),
};

const atStage: Record<PermitStage, Condition> = {
  ...openStages,
  closed: (eb, now) => eb.not(eb.or(Object.values(openStages).map((isOpen) => isOpen(eb, now)))),
};

export const listDeskPermits: Handlers['listDeskPermits'] = async ({ db, now, flags, caller, input }) => {
  const isDesk = isPermitted('decidePermit', caller.roles, flags);
  if (!isDesk && !gateStages.some((stage) => stage === input.stage)) throw new Refusal('forbidden');

  let query = db
    .selectFrom('permits')
    .innerJoin('students', 'students.id', 'permits.studentId')
    .where((eb) => atStage[input.stage](eb, now))
    .selectAll('permits')
    .select([...studentCaption, 'students.studentNo']);
  if (input.search) query = query.where(matchesStudent(input.search));
  const page =
    input.stage === 'closed'
      ? await readPage(query, ['requestedAt', 'permits.id'], input)
      : await readPage(query, ['to', 'permits.id'], input, 'asc');
  return isDesk ? page : mapPage(page, ({ reason, ...permit }) => permit);
};
