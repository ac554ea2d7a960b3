import { adminsOnly, endpoint } from '../core/endpoint';
import type { ErrorTable } from '../core/errors';
import { created, date, done, id, instant, label, page, paging, remark } from '../core/fields';
import { boolean, type Infer, integer, nullable, object, optional, orBlank } from '../core/schema';
import { rupiahFrom } from './money/rupiah';

export const MIN_DONATION_RUPIAH = 10_000;

export const donationForm = object({ amount: rupiahFrom(MIN_DONATION_RUPIAH) });

const programFields = {
  title: label,
  target: rupiahFrom(MIN_DONATION_RUPIAH),
  endsAt: date,
  active: boolean,
};
const programInput = { ...programFields, description: optional(remark) };
const programOutput = { id, ...programFields, description: remark, collected: integer() };
const donationProgram = object(programOutput);
export type DonationProgram = Infer<typeof donationProgram>;

/** A program runs through its last day. Reaching the target does not end it. */
export const isTakingDonations = (program: DonationProgram, today: string): boolean =>
  program.active && today <= program.endsAt;

const forDonors = { access: 'signedIn', feature: 'donations' } as const;
const forOrganisers = { access: adminsOnly, feature: 'donations' } as const;

export const donationErrors = {
  donation_ended: [409, 'This program no longer takes donations.'],
} as const satisfies ErrorTable;

export const donationEndpoints = {
  listDonations: endpoint({
    summary: 'Programs that take donations, the one that ends soonest first',
    method: 'GET',
    path: '/donations',
    ...forDonors,
    reads: ['donations'],
    input: object(paging),
    output: page(donationProgram),
  }),
  getDonationProgram: endpoint({
    summary: 'One program, and what the caller gave to it. Only admins see one that is paused or over',
    method: 'GET',
    path: '/donations/:id',
    ...forDonors,
    reads: ['donations'],
    input: object({ id }),
    output: object({ ...programOutput, ownTotal: integer() }),
  }),
  listDonationPrograms: endpoint({
    summary: 'Every program, newest first',
    method: 'GET',
    path: '/donation-programs',
    ...forOrganisers,
    reads: ['donations'],
    input: object(paging),
    output: page(donationProgram),
  }),
  addDonationProgram: endpoint({
    summary: 'Add a program',
    method: 'POST',
    path: '/donation-programs',
    idempotent: true,
    ...forOrganisers,
    changes: ['donations'],
    input: object(programInput),
    output: created,
  }),
  changeDonationProgram: endpoint({
    summary: 'Change, pause or resume a program',
    method: 'PUT',
    path: '/donation-programs/:id',
    ...forOrganisers,
    changes: ['donations'],
    input: object({ id, ...programInput }),
    output: done,
  }),
  listDonors: endpoint({
    summary: "A program's confirmed donations, latest first",
    method: 'GET',
    path: '/donation-programs/:id/donors',
    ...forOrganisers,
    reads: ['donations'],
    input: object({ id, ...paging }),
    output: page(object({ id, name: nullable(orBlank(label)), amount: integer(), paidAt: instant })),
  }),
};
