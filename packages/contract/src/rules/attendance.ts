import type { AbsenceCause, AttendanceStatus } from '../areas/profile/attendance';
import { schoolDate, type SchoolZone } from './schoolTime';

export type AttendanceTotals = Record<AttendanceStatus, number>;

export function attendanceTotals(records: readonly { status: AttendanceStatus }[]): AttendanceTotals {
  const totals = { present: 0, sick: 0, permitted: 0, absent: 0 };
  for (const { status } of records) totals[status]++;
  return totals;
}

/** Present as a whole percentage of recorded, rounded down so that 100 means no absence. */
export function attendanceRate({ present, sick, permitted, absent }: AttendanceTotals) {
  const recorded = present + sick + permitted + absent;
  return recorded ? { present, recorded, percent: Math.floor((present * 100) / recorded) } : undefined;
}

const byConcern: readonly AttendanceStatus[] = ['absent', 'sick', 'permitted', 'present'];

/** A day shows the status that most needs a parent's attention. */
export const dayStatus = (records: readonly { status: AttendanceStatus }[]): AttendanceStatus | undefined =>
  byConcern.find((status) => records.some((record) => record.status === status));

/** The permit or clinic visit on the day of a mark that accounts for its status. */
export function causeOf(
  { date, status }: { date: string; status: AttendanceStatus },
  causes: readonly AbsenceCause[],
  zone: SchoolZone,
): AbsenceCause | undefined {
  if (status === 'present') return undefined;
  const thatDay = causes.filter(
    ({ from, to }) => schoolDate(from, zone) <= date && date <= schoolDate(to, zone),
  );
  return thatDay.find(({ kind }) => kind === (status === 'sick' ? 'clinic' : 'permit')) ?? thatDay[0];
}
