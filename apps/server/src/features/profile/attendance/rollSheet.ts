import {
  type ExpectedAbsence,
  HOUR_MS,
  instantAt,
  isFeatureOn,
  later,
  schoolDate,
  type SchoolZone,
  shiftDate,
} from '@pesantren/contract';
import type { Handlers } from '../../../access/handlers';
import { onDay } from '../../../access/teaching';
import type { RequestContext } from '../../../platform/services';
import { readMembers } from '../../students/members';
import { refuseFutureDate } from '../../students/records/guards';
import { marksOn } from './queries';

// A student is unwell for a while before reaching the clinic, and one seen at night misses the dawn prayer.
const SICK_BEFORE_VISIT_MS = HOUR_MS;
const SICK_AFTER_VISIT_MS = 10 * HOUR_MS;

type MemberIds = Awaited<ReturnType<typeof readMembers>>['ids'];

const startOfDay = (date: string, zone: SchoolZone) => instantAt(date, '00:00', zone);
const endOfDay = (date: string, zone: SchoolZone) => startOfDay(shiftDate(date, 1), zone);

/** Includes permits for later days, so that a sheet cached today still suggests them tomorrow. */
async function permittedFrom(
  { db, school }: RequestContext,
  ids: MemberIds,
  date: string,
): Promise<ExpectedAbsence[]> {
  const permits = await db
    .selectFrom('permits')
    .select(['studentId', 'status', 'from', 'to', 'leftAt', 'returnedAt'])
    .where('studentId', 'in', ids)
    .where('approvedBy', 'is not', null)
    .where('cancelledAt', 'is', null)
    .where((eb) =>
      eb('status', '=', 'out').or(eb.fn.coalesce('returnedAt', 'to'), '>', startOfDay(date, school.timeZone)),
    )
    .execute();
  return permits.map(({ studentId, status, from, to, leftAt, returnedAt }) => ({
    studentId,
    status: 'permitted',
    from: leftAt ?? from,
    to: status === 'out' ? null : (returnedAt ?? to),
  }));
}

async function sickOn(
  { db, school }: RequestContext,
  ids: MemberIds,
  date: string,
): Promise<ExpectedAbsence[]> {
  const zone = school.timeZone;
  const visits = await db
    .selectFrom('healthVisits')
    .select(['studentId', 'date as at'])
    .where('studentId', 'in', ids)
    .where('date', '>', later(startOfDay(date, zone), -SICK_AFTER_VISIT_MS))
    .where('date', '<', endOfDay(date, zone))
    .execute();
  return visits.map(({ studentId, at }) => {
    const [midnight, rested] = [endOfDay(schoolDate(at, zone), zone), later(at, SICK_AFTER_VISIT_MS)];
    return {
      studentId,
      status: 'sick',
      from: later(at, -SICK_BEFORE_VISIT_MS),
      to: rested > midnight ? rested : midnight,
    };
  });
}

export const getRollSheet: Handlers['getRollSheet'] = async (call) => {
  const { db, flags, caller, input } = call;
  const date = input.date ?? call.today;
  refuseFutureDate(call, 'date', date);
  const { students, ids } = await readMembers({ ...call, when: onDay(date) }, input, 'writeAttendance');
  return {
    date,
    students,
    marks: await marksOn(db, students, date),
    absences: [
      ...(isFeatureOn(flags, 'permits', caller.roles) ? await permittedFrom(call, ids, date) : []),
      ...(isFeatureOn(flags, 'health', caller.roles) ? await sickOn(call, ids, date) : []),
    ],
  };
};
