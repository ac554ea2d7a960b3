import { adminsOnly, endpoint } from '../../core/endpoint';
import { label, phone } from '../../core/fields';
import { limits } from '../../core/limits';
import { boolean, type Infer, list, object, oneOf, optional } from '../../core/schema';
import { staffRoles } from '../../rules/roles';
import { assignmentRoles, groupFields } from '../students/directory';
import { importSummaryFields } from '../students/imports';

/** A person, with the roles that they gain and the assignments that are new or changed. */
const staffChange = object({
  name: label,
  phone,
  roles: list(oneOf(staffRoles)),
  /** No `subjects` means any. */
  groups: list(object({ ...groupFields, role: oneOf(assignmentRoles), subjects: list(label) })),
});
export type StaffChange = Infer<typeof staffChange>;

const staffImport = object({
  ...importSummaryFields,
  newRows: list(staffChange),
  changedRows: list(staffChange),
});
export type StaffImport = Infer<typeof staffImport>;

export const staffImportEndpoints = {
  importStaff: endpoint({
    summary:
      'Add staff, roles and assignments from a .xlsx, .csv or .txt file, all or nothing; `dryRun` only previews',
    method: 'POST',
    path: '/imports/staff',
    access: adminsOnly,
    upload: { maxBytes: limits.importBytes },
    changes: ['users', 'me', 'groups'],
    input: object({ dryRun: optional(boolean) }),
    output: staffImport,
  }),
  exportStaff: endpoint({
    summary: 'The staff and their assignments as a spreadsheet, in the layout that the import reads',
    method: 'GET',
    path: '/exports/staff',
    access: adminsOnly,
    reads: [],
    input: object({}),
    output: 'file',
    heavy: true,
  }),
};
