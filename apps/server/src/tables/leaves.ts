import type { Leave, PermitChange } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    leaves: Omit<Leave, 'groups' | 'grantedByName'> & {
      /** A sorted JSON list, or null for the whole school. */
      groups: string | null;
      grantedBy: string;
    };
    permitChanges: Pick<PermitChange, 'kind' | 'at'> & {
      studentId: string;
      permitId: string;
      id: string;
      actorId: string;
      note: string;
      before: string | null;
      after: string | null;
    };
  }
}
