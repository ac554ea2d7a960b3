import type { Group } from '@pesantren/contract';
import type { Handlers } from '../../../../access/handlers';
import { mapPage, readPage } from '../../../../platform/db/paging';
import type { Db, Row } from '../../../../platform/db/tables';
import { found } from '../../../../platform/errors';
import { atStage, selectWithStudents } from '../desk';

const selectLeaves = (db: Db) =>
  db
    .selectFrom('leaves')
    .innerJoin('users', 'users.id', 'grantedBy')
    .selectAll('leaves')
    .select('users.name as grantedByName');

export const requireLeave = async (db: Db, id: string) =>
  found(await selectLeaves(db).where('leaves.id', '=', id).executeTakeFirst());

export const groupsOf = ({ groups }: Row<'leaves'>) => (groups ? (JSON.parse(groups) as Group[]) : undefined);

export const listLeaves: Handlers['listLeaves'] = async (call) => {
  const { db } = call;
  const { stage, ...request } = call.input;
  let query = selectLeaves(db);
  const counts = new Map<string | null, number>();
  if (stage) {
    const staged = selectWithStudents(db)
      .select('leaveId')
      .where((eb) => atStage[stage](eb, call));
    const rows = await staged
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .groupBy('leaveId')
      .execute();
    for (const { leaveId, count } of rows) counts.set(leaveId, count);
    query = query.where('leaves.id', 'in', staged);
  }
  return mapPage(await readPage(query, ['from', 'leaves.id'], request), (leave) => ({
    ...leave,
    groups: groupsOf(leave),
    count: counts.get(leave.id),
  }));
};

export const getLeave: Handlers['getLeave'] = async (call) => {
  const { db } = call;
  const { id } = call.input;
  const leave = await requireLeave(db, id);
  const counts = await selectWithStudents(db)
    .where('leaveId', '=', id)
    .select((eb) =>
      (['approved', 'out', 'overdue', 'closed'] as const).map((stage) =>
        eb.fn.countAll<number>().filterWhere(atStage[stage](eb, call)).as(stage),
      ),
    )
    .executeTakeFirstOrThrow();
  return { ...leave, groups: groupsOf(leave), counts };
};
