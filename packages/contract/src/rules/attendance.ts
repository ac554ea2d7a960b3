import type { AbsenceCause, AttendanceStatus } from '../areas/profile/attendance';
import { type Mark } from '../areas/profile/attendance';
import { type SchoolSettings } from '../areas/school/settings';
import { findSession, markMoment } from './roll';
import { HOUR_MS, instantAt, later } from './schoolTime';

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

// A child is unwell for a while before reaching the clinic, and packs before leaving.
const LEAD_MS = { clinic: 2 * HOUR_MS, permit: HOUR_MS };

/** The permit or illness that covers a mark's session and fits its status. An unexcused absence never has one. */
export function causeOf(
  mark: Pick<Mark, 'date' | 'session' | 'status' | 'markedAt'>,
  causes: readonly AbsenceCause[],
  school: SchoolSettings,
): AbsenceCause | undefined {
  const fitting = mark.status === 'sick' ? 'clinic' : mark.status === 'permitted' ? 'permit' : undefined;
  const moment = markMoment(mark, school);
  const startsAt = findSession(school, mark.session, mark.date)?.startsAt;
  const start = startsAt ? instantAt(mark.date, startsAt, school.timeZone) : moment;
  return causes.find(
    ({ kind, from, to }) =>
      kind === fitting && [start, moment].some((at) => later(from, -LEAD_MS[kind]) <= at && at < to),
  );
}
