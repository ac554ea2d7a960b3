import {
  type AssignmentRole,
  distinctGroupName,
  type Group,
  type GroupKind,
  taughtKinds,
} from '@pesantren/contract';
import { t } from '../locales/translate';
import { joinWithDots } from './recordText';

export const groupText = (group: Group, among: readonly Group[]): string =>
  distinctGroupName(group, among, t(`records.groupKind.${group.kind}`));

export const assignmentRoleText = (kind: GroupKind, role: AssignmentRole): string =>
  t(
    role === 'lead'
      ? `users.assignment.lead.${kind}`
      : `users.assignment.${taughtKinds.includes(kind) ? 'teacher' : 'helper'}`,
  );

/** `Wali kelas · Fikih, Nahwu` */
export const assignmentText = (
  { kind, role = 'lead' }: { kind: GroupKind; role?: AssignmentRole },
  subjects: readonly string[],
): string => joinWithDots(assignmentRoleText(kind, role), subjects.join(', '));
