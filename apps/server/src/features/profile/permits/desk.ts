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
import type { Db, Tables } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import type { RequestContext } from '../../../platform/services';
import { studentCaption } from '../../students/members';
import { matchesStudent } from '../../students/queries';
import { isLeaversPermit } from '../attendance/spells/leavers';
import { selectChanges, withChanges } from './queries';

type Condition = (
  eb: ExpressionBuilder<Tables, 'permits' | 'students'>,
  context: RequestContext,
) => Expression<SqlBool>;

// A group leave reaches students who will have arrived by then.
const awaitedStatuses = [...enrolledStatuses, 'incoming'] as const;

const openAs =
  (status: PermitStatus, deadline: '>=' | '<'): Condition =>
  (eb, { now }) =>
    eb('permits.status', '=', status).and('to', deadline, now).and('students.status', 'in', awaitedStatuses);

const isOverdue: Condition = (eb, context) =>
  eb.and([openAs('out', '<')(eb, context), eb.not(isLeaversPermit(context))]);

const openStages = {
  waiting: openAs('requested', '>='),
  approved: openAs('approved', '>='),
  out: openAs('out', '>='),
  overdue: isOverdue,
};

export const atStage: Record<PermitStage, Condition> = {
  ...openStages,
  closed: (eb, context) => eb.not(eb.or(Object.values(openStages).map((isOpen) => isOpen(eb, context)))),
};

export const selectWithStudents = (db: Db) =>
  db.selectFrom('permits').innerJoin('students', 'students.id', 'permits.studentId');

export const listDeskPermits: Handlers['listDeskPermits'] = async (call) => {
  const { db, now, flags, caller, input } = call;
  const isDesk = isPermitted('decidePermit', caller.roles, flags);
  if (!isDesk && !gateStages.some((stage) => stage === input.stage)) throw new Refusal('forbidden');

  let query = selectWithStudents(db)
    .where((eb) => atStage[input.stage](eb, call))
    .selectAll('permits')
    .select([...studentCaption, 'students.studentNo']);
  if (input.search) query = query.where(matchesStudent(input.search));
  if (input.leaveId) query = query.where('leaveId', '=', input.leaveId);
  if (input.withoutLeaves) query = query.where('leaveId', 'is', null);
  const { items, nextCursor } = input.leaveId
    ? await readPage(query.select('students.name'), ['students.name', 'permits.id'], input, 'asc')
    : input.stage === 'closed'
      ? await readPage(query, ['requestedAt', 'permits.id'], input)
      : await readPage(query, ['to', 'permits.id'], input, 'asc');
  // The changes hold reasons too.
  const changes =
    isDesk && items.length
      ? await selectChanges(db)
          .where(
            'permitChanges.studentId',
            'in',
            items.map(({ studentId }) => studentId),
          )
          .where(
            'permitId',
            'in',
            items.map(({ id }) => id),
          )
          .execute()
      : [];
  const page = { items: withChanges(items, changes, now), nextCursor };
  return isDesk ? page : mapPage(page, ({ reason, ...permit }) => permit);
};
