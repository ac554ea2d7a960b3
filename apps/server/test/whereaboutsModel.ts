// Where a child is, worked out from the final records of two days in the plainest way. Times are minutes
// since the first day's midnight.

export const DAY = 24 * 60;
export const SESSION_STARTS = { subuh: 4 * 60 + 30, madrasah: 7 * 60, halaqah: 18 * 60 + 30 };

const dayOf = (minute) => Math.floor(minute / DAY);
const illnessEnd = ({ untilDay, recoveredAt = Infinity }) => Math.min((untilDay + 1) * DAY, recoveredAt);
const illnessesAt = ({ visits }, minute) =>
  visits.filter((visit) => visit.outcome !== 'back' && visit.at <= minute && minute < illnessEnd(visit));

function isAwayAt({ trip, taps }, minute) {
  if (trip?.out === undefined || minute < trip.out || minute >= (trip.in ?? Infinity)) return false;
  const isSeenSince = taps.some(
    (tap) =>
      tap.isFinal &&
      tap.status === 'present' &&
      dayOf(tap.at) > dayOf(trip.out) &&
      dayOf(tap.at) <= dayOf(minute),
  );
  return Boolean(trip.due) || !isSeenSince;
}

/** By `day session`. A person's last tap stands, and a bulk mark says what the other records say. */
export function marksOf(records) {
  const marks = {};
  for (const tap of records.taps.toSorted((a, b) => Number(b.isBulk) - Number(a.isBulk) || a.at - b.at))
    marks[`${dayOf(tap.at)} ${tap.session}`] = tap;
  const settled = {
    ...records,
    taps: records.taps.map((tap) => ({ ...tap, isFinal: !tap.isBulk && Object.values(marks).includes(tap) })),
  };
  for (const [slot, tap] of Object.entries(marks)) {
    if (!tap.isBulk) continue;
    if (illnessesAt(settled, tap.at).length) marks[slot] = { ...tap, status: 'sick' };
    else if (isAwayAt(settled, tap.at) && settled.trip.due) marks[slot] = { ...tap, status: 'permitted' };
    else if (isAwayAt(settled, tap.at)) delete marks[slot];
  }
  return { marks, settled };
}

export function modelWhereabouts(records, marks, now) {
  const { trip, visits } = records;
  const isAway = isAwayAt(records, now);
  if (isAway && trip.due) return now > trip.due ? 'overdue' : 'out';
  const outcomes = illnessesAt(records, now).map(({ outcome }) => outcome);
  const illness = ['referred', 'home', 'resting'].find((outcome) => outcomes.includes(outcome));
  if (illness) return illness;
  if (isAway) return 'gate';

  const facts = [
    ...marks.map(({ at, status }) => [at, status]),
    ...visits.filter(({ outcome }) => outcome === 'back').map(({ at }) => [at, 'clinic']),
    ...visits
      .filter((visit) => visit.recoveredAt === illnessEnd(visit))
      .map(({ recoveredAt }) => [recoveredAt, 'recovered']),
    ...(trip?.in === undefined ? [] : [[trip.in, trip.due ? 'returned' : 'entered']]),
  ];
  return facts.filter(([at]) => dayOf(at) === dayOf(now)).sort(([a], [b]) => b - a)[0]?.[1] ?? 'unrecorded';
}
