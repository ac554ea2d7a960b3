import type { ErrorTable } from '../../core/errors';
import { oversightEndpoints } from './oversight';
import { rosterEditingEndpoints } from './roster';
import { userEndpoints } from './users';

export * from './oversight';
export * from './roster';
export * from './users';

export const adminErrors = {
  not_on_own_account: [403, 'Another admin must do this for your own account.'],
  last_admin: [409, "The school's last admin cannot be removed."],
  phone_taken: [409, 'Another account uses this number.'],
  student_no_taken: [409, 'Another student has this number.'],
  nisn_taken: [409, 'Another student has this NISN.'],
  student_has_account: [409, 'Another account is bound to this student.'],
  class_not_empty: [409, 'That class still has students. Move it first, or merge the two.'],
  deletion_not_requested: [409, 'This user has no open deletion request.'],
} as const satisfies ErrorTable;

export const adminEndpoints = {
  ...rosterEditingEndpoints,
  ...userEndpoints,
  ...oversightEndpoints,
};
