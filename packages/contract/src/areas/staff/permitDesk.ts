import { endpoint } from '../../core/endpoint';
import { freeText, label, page } from '../../core/fields';
import { type Infer, object, oneOf, optional } from '../../core/schema';
import { permitFields } from '../permits';
import { aboutStudent, searchable } from './fields';

/** The lists that the gate may read too. */
export const gateStages = ['approved', 'out', 'overdue'] as const;

/** Each permit is in exactly one. `closed` also holds those whose period passed unused, and a leaver's. */
export const permitStages = ['waiting', ...gateStages, 'closed'] as const;
export type PermitStage = (typeof permitStages)[number];

const deskPermit = object({ ...permitFields, ...aboutStudent, studentNo: label, reason: optional(freeText) });
export type DeskPermit = Infer<typeof deskPermit>;

export const permitDeskEndpoints = {
  listDeskPermits: endpoint({
    summary:
      "The school's permits at one stage; security reads approved and open ones, without their reasons",
    method: 'GET',
    path: '/permits',
    access: { roles: ['permits', 'security'] },
    feature: 'permits',
    input: object({ stage: oneOf(permitStages), ...searchable }),
    output: page(deskPermit),
  }),
};
