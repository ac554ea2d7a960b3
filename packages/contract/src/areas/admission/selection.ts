import { endpoint } from '../../core/endpoint';
import { date, done, id, label, page, paging, remark } from '../../core/fields';
import { boolean, integer, object, oneOf, optional, orBlank, partial } from '../../core/schema';
import { studentNo } from '../students/directory';
import { application, applicationStatuses, selectionDecisions } from './application';
import { forAdmissionOffice } from './periods';

const groupName = orBlank(label);

export const selectionEndpoints = {
  listApplicants: endpoint({
    summary:
      "A period's applications by name, drafts only if `status` asks for them; `search` is part of the child's name",
    method: 'GET',
    path: '/admission/periods/:periodId/applications',
    ...forAdmissionOffice,
    reads: ['admission', 'admissionPeriods'],
    input: object({
      periodId: id,
      status: optional(oneOf(applicationStatuses)),
      search: optional(orBlank(label)),
      ...paging,
    }),
    output: page(application),
  }),
  decideApplication: endpoint({
    summary: 'Start the selection, accept or reject, with a message for the family',
    method: 'POST',
    path: '/applications/:id/decision',
    ...forAdmissionOffice,
    changes: ['admission'],
    input: object({ id, status: oneOf(selectionDecisions), note: optional(remark) }),
    output: done,
  }),
  removeApplication: endpoint({
    summary:
      "Delete a draft or an unpaid application with its documents; `wholeAccount` adds its account's others of that kind",
    method: 'POST',
    path: '/applications/:id/remove',
    idempotent: true,
    ...forAdmissionOffice,
    changes: ['admission'],
    input: object({ id, wholeAccount: optional(boolean) }),
    output: object({ removed: integer() }),
  }),
  enrolApplicant: endpoint({
    summary:
      'Make a re-registered applicant a student from `firstDay`, by default today, linked to the user who applied',
    method: 'POST',
    path: '/applications/:id/enrol',
    idempotent: true,
    ...forAdmissionOffice,
    changes: ['admission', 'roster', 'groups', 'users', 'links'],
    input: object({
      id,
      studentNo,
      ...partial({
        class: groupName,
        diniyah: groupName,
        halaqah: groupName,
        dorm: groupName,
        room: groupName,
      }),
      firstDay: optional(date),
    }),
    output: object({ studentId: id }),
  }),
};
