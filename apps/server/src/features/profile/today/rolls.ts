import {
  compareGroupNames,
  instantAt,
  type OpenRoll,
  type SchoolSession,
  sessionsDueOn,
} from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import { isAdmin } from '../../../access/caller';
import type { Viewer } from '../../../access/students';
import { onDay, overlaps } from '../../../access/teaching';
import { epochDay } from '../../../platform/db/epoch';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import { readLeads } from '../../students/history/assignments';
import { OPEN_END } from '../attendance/spells/derive';
import { isUnmarked, rollMembers } from '../attendance/takenRolls';

const slotNames = ['leadId', 'date', 'day', 'session', 'kind', 'start'] as const;
type Slots = Record<(typeof slotNames)[number], string>;

/** A roll leaves a student who is out of the gate unmarked. */
const awaitedMembers = ({ date, day, session, start }: Slots) =>
  sql`${rollMembers(date)} and ${isUnmarked(day, session)} and not exists
    (select 1 from spells e where e."studentId" = m."studentId" and e."to" > ${start} and e.kind = 'gate' and e."from" < e."to")`;

/** The groups `g` whose roll awaits anyone. A blank `leadId` stands for the whole school. */
const selectOpen = (db: Db, slots: Slots) =>
  db
    .selectFrom('groups as g')
    .where(sql<SqlBool>`g.kind = ${slots.kind}`)
    .where(
      sql<SqlBool>`(${slots.leadId} = '' or g.id in (select a."groupId" from assignments a
        where a."userId" = ${slots.leadId} and a.role = 'lead' and ${overlaps('a', onDay(slots.date))}))`,
    )
    .where(
      // A `case` keeps the members unread for a roll that is taken.
      sql<SqlBool>`case when exists (select 1 from "takenRolls" r
          where r.date = ${slots.date} and r.session = ${slots.session} and r."groupId" = g.id)
        then false else exists (select 1 from ${awaitedMembers(slots)}) end`,
    );

const countOpen = prepared(slotNames, (db, slots) =>
  selectOpen(db, slots).select((eb) => eb.fn.countAll<number>().as('count')),
);

const listOpen = prepared(slotNames, (db, slots) =>
  selectOpen(db, slots).select([
    'g.id',
    'g.kind',
    sql<string>`(select max(m.name) from ${rollMembers(slots.date)})`.as('name'),
    sql<number>`(select count(*) from ${rollMembers(slots.date)})`.as('size'),
    sql<number>`(select count(*) from ${awaitedMembers(slots)})`.as('unmarked'),
  ]),
);

/** The values for each session that has begun, the latest first. */
function begunSessions({ caller, today, now, school, flags }: Viewer) {
  const startOf = ({ startsAt }: SchoolSession) => instantAt(today, startsAt, school.timeZone);
  return sessionsDueOn(school, today)
    .filter((session) => startOf(session) <= now)
    .sort((a, b) => b.startsAt.localeCompare(a.startsAt))
    .map((session) => ({
      leadId: isAdmin(caller) ? '' : caller.id,
      date: today,
      day: epochDay(today),
      session: session.key,
      kind: session.kind,
      // No exit outlasts the open end, so none counts while the gate log is off.
      start: flags.security?.enabled === false ? OPEN_END : startOf(session),
    }));
}

export async function countOpenRolls(viewer: Viewer): Promise<number> {
  let count = 0;
  for (const values of begunSessions(viewer)) count += (await countOpen(viewer.db, values))[0]?.count ?? 0;
  return count;
}

export async function openRolls(viewer: Viewer): Promise<OpenRoll[]> {
  const leads = await readLeads(viewer);
  const rolls: OpenRoll[] = [];
  for (const values of begunSessions(viewer)) {
    const groups = await listOpen(viewer.db, values);
    for (const { id, ...group } of groups.sort((a, b) => compareGroupNames(a.name, b.name)))
      rolls.push({
        ...group,
        session: values.session,
        leads: leads.filter(({ groupId, name }) => groupId === id && name).map(({ name }) => name),
      });
  }
  return rolls;
}
