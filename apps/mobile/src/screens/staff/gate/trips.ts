import { type GateList, type GateTrip, mayLeaveAt, type Passing, type SchoolZone } from '@pesantren/contract';

export type Trip = GateTrip & { key: string; period?: Omit<GateList['periods'][number], 'trips'> };

export const gateLists = ['out', 'in', 'passed'] as const;
export type GateListName = (typeof gateLists)[number];

const isOut = (trip: Trip) => Boolean(trip.out && !trip.in);

function apply(trip: Trip, { id, permitId, direction, at, isUndone }: Passing): void {
  const known = trip[direction];
  if (known?.id === id) trip[direction] = isUndone ? undefined : { id, at };
  else if (!known && !isUndone && permitId === trip.permitId) trip[direction] = { id, at };
}

/** The server's list, with this phone's taps that it does not hold yet. */
export function tripsOf({ periods, withoutPermit }: GateList, queued: readonly Passing[]): Trip[] {
  const trips = [
    ...periods.flatMap(({ trips: onPermit, ...period }) => onPermit.map((trip) => ({ ...trip, period }))),
    ...withoutPermit,
  ].map((trip): Trip => ({ ...trip, key: trip.permitId ?? trip.out?.id ?? '' }));
  const byStudent = new Map<string, Trip[]>();
  for (const trip of trips) byStudent.set(trip.studentId, [...(byStudent.get(trip.studentId) ?? []), trip]);
  for (const passing of queued)
    for (const trip of byStudent.get(passing.studentId) ?? []) apply(trip, passing);
  return trips;
}

/** Who may leave now, who is out, and who has passed. A student is due out once, and never while out on a permit. */
export function sortIntoLists(trips: Trip[], now: string, zone: SchoolZone): Record<GateListName, Trip[]> {
  const taken = new Set(trips.filter((trip) => trip.period && isOut(trip)).map(({ studentId }) => studentId));
  const dueOut = trips.filter(
    ({ out, period, studentId }) =>
      !out && period && mayLeaveAt(period, now, zone) && !taken.has(studentId) && taken.add(studentId),
  );
  return { out: dueOut, in: trips.filter(isOut), passed: trips.filter(({ out }) => out) };
}

export const lastPassing = (trip: Trip) => (trip.in ? 'in' : 'out');

/** The status that the server gives, or will give once it has the taps. */
export function statusOf({ period, in: back }: Trip, now: string) {
  if (back) return period && back.at > period.to ? 'late' : 'returned';
  return period && now > period.to ? 'overdue' : 'out';
}
