import { adminsOnly, endpoint } from '../../core/endpoint';
import { created, date, done, id, page, paging, remark } from '../../core/fields';
import { Fault, type Infer, integer, nullable, object, optional, refine } from '../../core/schema';
import { monthOf, shiftMonth } from '../../rules/schoolTime';
import { rupiahFrom } from '../money/rupiah';

const periodFields = {
  /** The school year that the new students start: 2027 is 2027/2028. */
  year: integer(2000, 2999),
  opensAt: date,
  closesAt: date,
  fee: rupiahFrom(0),
  reRegisterFee: rupiahFrom(0),
};
export const admissionPeriod = object({ id, ...periodFields, information: remark });
export type AdmissionPeriod = Infer<typeof admissionPeriod>;

type Window = Pick<AdmissionPeriod, 'opensAt' | 'closesAt'>;
export type AdmissionPhase = 'upcoming' | 'open' | 'closed';

/** Both dates belong to the window. `today` is the date at the school. */
export function admissionPhase({ opensAt, closesAt }: Window, today: string): AdmissionPhase {
  if (today < opensAt) return 'upcoming';
  return today <= closesAt ? 'open' : 'closed';
}

/** New students start in July. */
export const nextIntakeYear = (today: string): number => Number(shiftMonth(monthOf(today), 6).slice(0, 4));

function closesAfterOpening<T extends Window>(period: T): T {
  if (period.closesAt < period.opensAt) throw new Fault('before_start', { field: 'closesAt' });
  return period;
}

const periodInput = { ...periodFields, information: optional(remark) };

export const forApplicants = { access: 'signedIn', feature: 'admission' } as const;
export const forAdmissionOffice = { access: adminsOnly, feature: 'admission' } as const;

export const periodEndpoints = {
  getAdmission: endpoint({
    summary: 'The admission period that is open, or else the next one, or else the last one',
    method: 'GET',
    path: '/admission',
    ...forApplicants,
    reads: ['admissionPeriods'],
    input: object({}),
    output: object({ period: nullable(admissionPeriod) }),
  }),
  listAdmissionPeriods: endpoint({
    summary: 'Admission periods, latest first, with their number of submitted applications',
    method: 'GET',
    path: '/admission/periods',
    ...forAdmissionOffice,
    reads: ['admission', 'admissionPeriods'],
    input: object(paging),
    output: page(object({ id, ...periodFields, applicants: integer() })),
  }),
  getAdmissionPeriod: endpoint({
    summary: 'One admission period',
    method: 'GET',
    path: '/admission/periods/:id',
    ...forAdmissionOffice,
    reads: ['admissionPeriods'],
    input: object({ id }),
    output: admissionPeriod,
  }),
  addAdmissionPeriod: endpoint({
    summary: 'Add an admission period. A year may have several, which may not overlap',
    method: 'POST',
    path: '/admission/periods',
    idempotent: true,
    ...forAdmissionOffice,
    changes: ['admissionPeriods'],
    input: refine(object(periodInput), closesAfterOpening),
    output: created,
  }),
  changeAdmissionPeriod: endpoint({
    summary: 'Change a period. A new fee applies to payments that start afterwards',
    method: 'PUT',
    path: '/admission/periods/:id',
    ...forAdmissionOffice,
    changes: ['admissionPeriods'],
    input: refine(object({ id, ...periodInput }), closesAfterOpening),
    output: done,
  }),
  removeAdmissionPeriod: endpoint({
    summary: 'Remove a period that has no applications',
    method: 'DELETE',
    path: '/admission/periods/:id',
    ...forAdmissionOffice,
    changes: ['admissionPeriods'],
    input: object({ id }),
    output: done,
  }),
};
