import { adminsOnly, endpoint } from '../../core/endpoint';
import { date, id, label, page, paging } from '../../core/fields';
import { limits } from '../../core/limits';
import { integer, list, object, optional, orBlank } from '../../core/schema';
import { groupFields, student } from './directory';

const affected = object({ students: integer() });

export const groupEndpoints = {
  listGroupsWithLeads: endpoint({
    summary: "Today's groups, with their sizes and their leads' names",
    method: 'GET',
    path: '/groups/overview',
    access: adminsOnly,
    reads: ['groups', 'users'],
    input: object({}),
    output: page(object({ ...groupFields, size: integer(), leads: list(orBlank(label)) })),
  }),
  listGroupMembers: endpoint({
    summary: "A group's students today, by name",
    method: 'GET',
    path: '/groups/members',
    access: adminsOnly,
    reads: ['roster'],
    input: object({ ...groupFields, ...paging }),
    output: page(student),
  }),
  renameGroup: endpoint({
    summary: 'Rename a group from today. It keeps its students and teachers',
    method: 'POST',
    path: '/groups/rename',
    idempotent: true,
    access: adminsOnly,
    changes: ['roster', 'groups'],
    input: object({ ...groupFields, to: label }),
    output: affected,
  }),
  moveStudents: endpoint({
    summary: 'Move students into a group, which can be a new one, on `from`, by default today',
    method: 'POST',
    path: '/groups/move',
    idempotent: true,
    access: adminsOnly,
    changes: ['roster', 'groups'],
    input: object({
      studentIds: list(id, { min: 1, max: limits.batchRows }),
      ...groupFields,
      from: optional(date),
    }),
    output: affected,
  }),
};
