import {
  attendanceRate,
  attendanceStatuses,
  type AttendanceStatus,
  type AttendanceTotals,
  findSession,
  type Group,
  type InputOf,
  type Period,
  type recapEndpoints,
  shiftDate,
} from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import { isAdmin } from '../../../access/caller';
import type { HandlersFor } from '../../../access/handlers';
import type { Viewer } from '../../../access/students';
import { covers, holds, onDay } from '../../../access/teaching';
import { epochDay } from '../../../platform/db/epoch';
import { Refusal } from '../../../platform/errors';
import { fileName, writeSpreadsheet } from '../../../tools/spreadsheets/write';
import { refuseFutureDate } from '../../students/records/guards';

const statusHeadings: Record<AttendanceStatus, string> = {
  present: 'Hadir',
  sick: 'Sakit',
  permitted: 'Izin',
  absent: 'Alpa',
};

/** Each year's class is a group of its own. One that was renamed after the period is found by today's name. */
async function groupIdsOf({ db }: Viewer, { kind, name }: Group, period: Period): Promise<string[]> {
  const then = await db
    .selectFrom('memberships as m')
    .select('groupId as id')
    .distinct()
    .where((eb) => eb.and({ kind, name }))
    .where(holds('m', period))
    .execute();
  const groups = then.length
    ? then
    : await db
        .selectFrom('groups')
        .select('id')
        .where((eb) => eb.and({ kind, name }))
        .execute();
  return groups.map(({ id }) => id);
}

interface Tally {
  id: string;
  studentNo: string;
  name: string;
  /** Null for the student's days without any mark. */
  session: string | null;
  status: AttendanceStatus | null;
  first: string;
  last: string;
  count: number;
}

/** The marks of each day's members, on the days that the caller may see, by student, session and status. */
async function talliesOf(
  { db, caller }: Viewer,
  groupIds: string[],
  { first, last }: Period,
): Promise<Tally[]> {
  if (!groupIds.length) return [];
  const days = [];
  for (let date = first; date <= last; date = shiftDate(date, 1))
    days.push(sql`(${sql.lit(epochDay(date))}, ${sql.lit(date)})`);
  const thatDay = onDay(sql.ref<string>('d.date'));
  const isCallers = isAdmin(caller)
    ? sql<SqlBool>`1 = 1`
    : sql<SqlBool>`exists (select 1 from assignments a where a."userId" = ${caller.id} and ${covers(thatDay)})`;
  const { rows } = await sql<Tally>`with d (day, date) as (values ${sql.join(days)})
    select s.id, s."studentNo", s.name, t.session, t.status, min(d.date) as first, max(d.date) as last, count(*) as count
    from memberships m
    join students s on s.id = m."studentId"
    join d on ${holds('m', thatDay)}
    left join "studentKeys" k on k.id = s.id
    left join attendance t on t."studentKey" = k.key and t.day = d.day
    where m."groupId" in (${sql.join(groupIds)}) and ${isCallers}
    group by s.id, s."studentNo", s.name, t.session, t.status
    order by s.name, s.id`.execute(db);
  return rows;
}

function totalsOf(tallies: readonly Tally[]): AttendanceTotals {
  const totals = { present: 0, sick: 0, permitted: 0, absent: 0 };
  for (const { status, count } of tallies) if (status) totals[status] += count;
  return totals;
}

const cellsOf = (totals: AttendanceTotals) => attendanceStatuses.map((status) => totals[status]);

async function recapSpreadsheet(viewer: Viewer, { kind, name, first, last }: InputOf<'exportAttendance'>) {
  const { school, today } = viewer;
  refuseFutureDate(viewer, 'first', first);
  const period = { first, last: last < today ? last : today };
  const tallies = await talliesOf(viewer, await groupIdsOf(viewer, { kind, name }, period), period);
  if (!tallies.length) throw new Refusal('no_students');

  const byStudent = new Map<string, [Tally, ...Tally[]]>();
  for (const tally of tallies) byStudent.set(tally.id, [tally, ...(byStudent.get(tally.id) ?? [])]);
  const sessions = [...new Map(tallies.map((tally) => [tally.session, tally.last]))]
    .flatMap(([key, date]) =>
      key ? (findSession(school, key, date) ?? { key, name: key, startsAt: '' }) : [],
    )
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  const headings = attendanceStatuses.map((status) => statusHeadings[status]);
  return writeSpreadsheet(
    fileName('Absensi', name, period.first, period.last),
    [
      ...['NIS', 'Nama', 'Dari', 'Sampai', ...headings, 'Kehadiran (%)'],
      ...sessions.flatMap((session) => headings.map((heading) => `${session.name}: ${heading}`)),
    ],
    [...byStudent.values()].map((own) => {
      const days = own.flatMap((tally) => [tally.first, tally.last]).sort();
      const totals = totalsOf(own);
      return [
        ...[own[0].studentNo, own[0].name, days[0] ?? null, days.at(-1) ?? null],
        ...[...cellsOf(totals), attendanceRate(totals)?.percent ?? null],
        ...sessions.flatMap(({ key }) => cellsOf(totalsOf(own.filter(({ session }) => session === key)))),
      ];
    }),
  );
}

export const recapHandlers: HandlersFor<typeof recapEndpoints> = {
  exportAttendance: (call) => recapSpreadsheet(call, call.input),
};
