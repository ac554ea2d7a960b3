import { BEGINNING, FOREVER, schoolDate, type SchoolZone, shiftDate } from '@pesantren/contract';
import { sql } from 'kysely';
import { insertMany } from '../../platform/db/batches';
import type { Db, Row } from '../../platform/db/tables';
import { newId } from '../../platform/ids';
import { classSpans, daysOf, yearOn } from './classes';

type Kind = 'class' | 'halaqah' | 'dorm';

interface OldStudent extends Record<Kind, string> {
  id: string;
  status: Row<'enrolments'>['status'];
}

export interface OldAssignment {
  userId: string;
  kind: Kind;
  name: string;
}

async function evidenceOf(db: Db, studentId: string, zone: SchoolZone) {
  // A mark that was entered days late bears the class of that later day.
  const { rows: days } = await sql<{ date: string; name: string; markedAt: string }>`
    select date, class as name, min("markedAt") as "markedAt" from attendance where "studentId" = ${studentId}
    group by date, class order by date, 3`.execute(db);
  const firstOfDay = days.filter(({ date }, index) => date !== days[index - 1]?.date);
  const timely = firstOfDay.filter(({ date, markedAt }) => markedAt.slice(0, 10) <= date);
  const isNearTimely = (date: string) => timely.some((day) => day.date.slice(0, 7) === date.slice(0, 7));
  const { rows: grades } = await sql<{ term: string; name: string }>`
    select term, class as name from grades where "studentId" = ${studentId} order by term, subject`.execute(
    db,
  );
  const { rows: log } = await sql<{ action: string; at: string; detail: string | null }>`
    select action, at, detail from audit where "studentId" = ${studentId} and action like 'student.%' order by id`.execute(
    db,
  );
  const { rows: others } = await sql<{ first: string | null; last: string | null }>`
    select min(date) as first, max(date) as last from recitations where "studentId" = ${studentId} union all
    select min(date), max(date) from activities where "studentId" = ${studentId}`.execute(db);
  const lastLogged = (action: string, field: string) => {
    const entry = log.findLast((line) => line.action === action || line.detail?.includes(`"${field}"`));
    return entry && schoolDate(entry.at, zone);
  };
  const graded = grades
    .filter(({ term }, index) => term !== grades[index - 1]?.term)
    .map(({ term, name }): [string, string] => [term, name]);
  const timelySet = new Set(timely);
  return {
    marked: firstOfDay.filter((day) => timelySet.has(day) || !isNearTimely(day.date)),
    graded,
    addedAt: log.find(({ action }) => action === 'student.added')?.at,
    movedOn: lastLogged('student.moved', 'class'),
    statusSetOn: lastLogged('student.graduated', 'status'),
    recordDays: [days[0]?.date, days.at(-1)?.date, ...others.flatMap(({ first, last }) => [first, last])]
      .filter((day) => typeof day === 'string')
      .sort(),
  };
}

/** Fills `groups`, `memberships`, `enrolments` and `assignments` from what 0.1.0 kept. */
export async function rebuildHistories(
  db: Db,
  assignments: readonly OldAssignment[],
  zone: SchoolZone,
  today: string,
): Promise<void> {
  const groups = new Map<string, Row<'groups'>>();
  function groupOf(kind: Kind, name: string, year: number): Row<'groups'> {
    const key = JSON.stringify([kind, name, year]);
    const group = groups.get(key) ?? { id: newId(), kind, name, year };
    groups.set(key, group);
    return group;
  }
  const enrolments: Row<'enrolments'>[] = [];
  const memberships: Row<'memberships'>[] = [];
  const { rows: students } =
    await sql<OldStudent>`select id, class, halaqah, dorm, status from students`.execute(db);
  const {
    rows: [founding],
  } = await sql<{
    at: string | null;
  }>`select min(at) as at from audit where action = 'student.added'`.execute(db);

  for (const student of students) {
    const { id: studentId, status } = student;
    const { addedAt, statusSetOn, recordDays, ...stamps } = await evidenceOf(db, studentId, zone);
    const terms = stamps.graded.map(([term]) => daysOf(term));
    const addedOn = addedAt && schoolDate(addedAt, zone);
    const isLaterArrival = addedOn && addedOn > schoolDate(founding?.at ?? today, zone);
    const firstDay = isLaterArrival
      ? ([addedOn, today, ...recordDays, ...terms.map(({ last }) => last)].sort()[0] ?? addedOn)
      : BEGINNING;
    const hasLeft = status === 'graduated' || status === 'withdrawn';
    const lastRecorded = [...recordDays, ...terms.map(({ first }) => first)].sort().at(-1);
    if (hasLeft && !statusSetOn && !lastRecorded) {
      enrolments.push({ studentId, status, firstDay: BEGINNING, lastDay: FOREVER });
      continue;
    }
    const since =
      [
        statusSetOn ?? '',
        lastRecorded && (hasLeft || !statusSetOn) ? shiftDate(lastRecorded, 1) : '',
      ].sort()[1] || firstDay;
    const changedOn = status === 'active' ? firstDay : since < today ? since : today;
    if (changedOn > firstDay)
      enrolments.push({ studentId, status: 'active', firstDay, lastDay: shiftDate(changedOn, -1) });
    enrolments.push({
      studentId,
      status,
      firstDay: changedOn > firstDay ? changedOn : firstDay,
      lastDay: FOREVER,
    });

    const days = { firstDay, lastDay: hasLeft ? shiftDate(changedOn, -1) : FOREVER };
    if (days.lastDay < firstDay) continue;
    for (const span of classSpans({ ...stamps, ...days, current: student.class, today }))
      memberships.push({
        studentId,
        kind: 'class',
        groupId: groupOf('class', span.name, span.year).id,
        ...span,
      });
    for (const kind of ['halaqah', 'dorm'] as const)
      if (student[kind])
        memberships.push({
          studentId,
          kind,
          groupId: groupOf(kind, student[kind], 0).id,
          name: student[kind],
          year: 0,
          ...days,
        });
  }

  // A teacher could do everything for her groups, the homeroom note included, so each is a lead.
  const assigned = assignments.flatMap(({ userId, kind, name }) => {
    const thisYears = groupOf(kind, name, kind === 'class' ? yearOn(today) : 0);
    return [...groups.values()]
      .filter((group) => group.kind === kind && group.name === name && group.year >= thisYears.year)
      .map(({ id }) => ({
        userId,
        groupId: id,
        role: 'lead' as const,
        subjectIds: '[]',
        firstDay: BEGINNING,
        lastDay: FOREVER,
      }));
  });
  await insertMany(db, 'groups', [...groups.values()]);
  await insertMany(db, 'enrolments', enrolments);
  await insertMany(db, 'memberships', memberships);
  await insertMany(db, 'assignments', assigned);
}
