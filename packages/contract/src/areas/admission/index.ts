import type { ErrorTable } from '../../core/errors';
import { applyingEndpoints } from './applying';
import { periodEndpoints } from './periods';
import { selectionEndpoints } from './selection';

export * from './application';
export * from './applying';
export * from './periods';
export * from './selection';

export const admissionErrors = {
  admission_closed: [409, 'The form can be changed only while its admission period is open.'],
  selection_started: [409, 'The selection has started, so the form can no longer be changed.'],
  already_applied: [409, 'You already have an application for this child in this period.'],
  too_many_applications: [409, 'One account can have at most 10 applications in a period.'],
  documents_too_large: [413, "One account's documents can take 25 MB in a period. Delete some first."],
  no_room_for_documents: [
    409,
    "Drafts and unpaid applications fill the school's 2 GB for them. Tell the office.",
  ],
  not_removable: [409, 'An application that is paid for, in selection or accepted cannot be removed.'],
  documents_missing: [409, 'The birth certificate and the family card are required.'],
  fee_unpaid: [409, 'A fee has not been paid yet.'],
  no_fee_due: [409, 'This application has no fee to pay now.'],
  already_enrolled: [409, 'The applicant is already enrolled as a student.'],
  period_overlaps: [409, 'These dates overlap another admission period.'],
  period_in_use: [409, 'A period that has applications cannot be removed.'],
} as const satisfies ErrorTable;

export const admissionEndpoints = {
  ...periodEndpoints,
  ...applyingEndpoints,
  ...selectionEndpoints,
};
