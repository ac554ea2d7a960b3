import { isLapsed, type Page, type Permit, type PermitChange, type PermitFields } from '@pesantren/contract';
import { sql } from 'kysely';
import { type PageRequest, studentPages } from '../../../platform/db/paging';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';

const guardAt = (direction: 'in' | 'out', time: 'leftAt' | 'returnedAt') =>
  sql<string | null>`(select u.name from "securityLogs" g join users u on u.id = g."recordedBy"
    where g."studentId" = permits."studentId" and g.at = permits.${sql.ref(time)}
      and g."permitId" = permits.id and g.direction = ${sql.lit(direction)} order by g.id desc limit 1)`;

const selectPermits = (db: Db, studentId: string) =>
  db
    .selectFrom('permits')
    .innerJoin('users', 'users.id', 'permits.requestedBy')
    .leftJoin('users as approver', 'approver.id', 'permits.approvedBy')
    .select([
      'permits.id',
      'permits.studentId',
      'reason',
      'from',
      'to',
      'collectedBy',
      'status',
      'requestedBy',
      'requestedAt',
      'approvedBy',
      'decidedAt',
      'decisionNote',
      'cancelledAt',
      'leftAt',
      'returnedAt',
      'leaveId',
      'users.name as requestedByName',
      'approver.name as approvedByName',
      guardAt('out', 'leftAt').as('checkedOutByName'),
      guardAt('in', 'returnedAt').as('checkedInByName'),
    ])
    .where('permits.studentId', '=', studentId);

export const selectChanges = (db: Db) =>
  db
    .selectFrom('permitChanges')
    .innerJoin('users', 'users.id', 'actorId')
    .select(['permitId', 'kind', 'at', 'users.name as byName', 'note', 'before', 'after'])
    .orderBy('permitChanges.id');

const selectChangesSince = prepared(['studentId', 'permitId'], (db, { studentId, permitId }) =>
  selectChanges(db).where('permitChanges.studentId', '=', studentId).where('permitId', '>=', permitId),
);

export const withChanges = <P extends PermitFields>(
  permits: readonly P[],
  changes: readonly (PermitChange & { permitId: string })[],
  now: string,
) =>
  permits.map((permit) =>
    Object.assign(permit, {
      isLapsed: isLapsed(permit, now),
      changes: changes.filter(({ permitId }) => permitId === permit.id),
    }),
  );

async function describe<P extends PermitFields>(
  { db, now }: RequestContext,
  studentId: string,
  permits: P[],
) {
  const [permitId] = permits.map(({ id }) => id).sort();
  return withChanges(permits, permitId ? await selectChangesSince(db, { studentId, permitId }) : [], now);
}

const permitPages = studentPages(selectPermits, ['permits.from', 'permits.id']);

export async function permitsOf(
  context: RequestContext,
  studentId: string,
  request: PageRequest,
): Promise<Page<Permit>> {
  const { items, nextCursor } = await permitPages(context.db, studentId, request);
  return { items: await describe(context, studentId, items), nextCursor };
}

const selectOutOn = prepared(['studentId'], (db, { studentId }) =>
  selectPermits(db, studentId).where('status', '=', sql.lit('out')),
);

export const permitOutOn = async (db: Db, studentId: string): Promise<PermitFields | undefined> =>
  (await selectOutOn(db, { studentId }))[0];

export const describedPermitOutOn = async (
  context: RequestContext,
  studentId: string,
): Promise<Permit | undefined> =>
  (await describe(context, studentId, await selectOutOn(context.db, { studentId })))[0];
