import { mayLeaveAt, type PermitStatus, type SchoolZone } from '@pesantren/contract';
import type { Row } from '../../../../platform/db/tables';

export type Entry = Row<'securityLogs'>;
export type PermitRow = Row<'permits'>;

/** The use of one permit. */
export interface Trip {
  permit: PermitRow;
  exit: Entry;
  back?: Entry;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** By time and then id, except that a permit's return never precedes its exit of the same instant. */
export function inOrder(entries: readonly Entry[]): Entry[] {
  const keyOf = ({ id, at, direction, namedPermitId }: Entry) => {
    const exit =
      direction === 'in' && namedPermitId
        ? entries.find((e) => e.direction === 'out' && e.at === at && e.namedPermitId === namedPermitId)
        : undefined;
    return `${at} ${exit && exit.id > id ? `${exit.id}+` : id}`;
  };
  return entries
    .map((entry) => ({ entry, key: keyOf(entry) }))
    .sort((a, b) => compare(a.key, b.key))
    .map(({ entry }) => entry);
}

/** A cancellation counts only from its own time: the child may have left before it, while the gate had no signal. */
const isGranted = ({ status, approvedBy, cancelledAt }: PermitRow, at: string) =>
  cancelledAt ? approvedBy !== null && at < cancelledAt : status !== 'requested' && status !== 'rejected';

function covers(permit: PermitRow, exit: Entry, back: Entry | undefined, zone: SchoolZone): boolean {
  // An errand in the morning must not use up the afternoon's permit.
  if (exit.namedPermitId !== permit.id && back && back.at <= permit.from) return false;
  // A later change to the period does not take back an exit.
  return permit.leftAt === exit.at || (isGranted(permit, exit.at) && mayLeaveAt(permit, exit.at, zone));
}

/**
 * Matches one student's entries, in order, with their permits. The result depends only on what is recorded, never
 * on the order in which it arrived. A second tap for one passing joins the trip, and the earliest gives its time.
 */
export function matchTrips(entries: readonly Entry[], permits: readonly PermitRow[], zone: SchoolZone) {
  const trips = new Map<string, Trip>();
  const tripOfEntry = new Map<string, Trip>();
  const matched = entries.filter(({ standsAlone }) => !standsAlone);
  let trip: Trip | undefined;
  for (const [index, entry] of matched.entries()) {
    if (trip && !trip.back) {
      if (entry.direction === 'in') trip.back = entry;
    } else if (entry.direction === 'out') {
      const back = matched.slice(index).find(({ direction }) => direction === 'in');
      const usable = permits.filter((permit) => !trips.has(permit.id) && covers(permit, entry, back, zone));
      const permit =
        usable.find(({ id }) => id === entry.namedPermitId) ??
        usable.sort((a, b) => compare(a.from, b.from))[0];
      trip = permit && { permit, exit: entry };
      if (trip) trips.set(trip.permit.id, trip);
    } else if (entry.namedPermitId !== trip?.permit.id) trip = undefined;
    if (trip) tripOfEntry.set(entry.id, trip);
  }
  return { trips, tripOfEntry };
}

export function statusOf({ to, cancelledAt }: PermitRow, trip: Trip | undefined): PermitStatus {
  if (!trip) return cancelledAt ? 'cancelled' : 'approved';
  if (!trip.back) return 'out';
  return trip.back.at > to ? 'late' : 'returned';
}
