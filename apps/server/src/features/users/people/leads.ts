import { groupKinds, isPermitted, type Lead, type Profile } from '@pesantren/contract';
import { sql } from 'kysely';
import { parseRoles } from '../../../access/caller';
import type { StudentView, Viewer } from '../../../access/students';
import { covers } from '../../../access/teaching';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { lockRoster } from '../../students/changes';
import { touchStudents } from '../../students/records/changes';

/** Today's pairs of a student and the lead of one of their groups. */
const selectLeading = (db: Db) =>
  db
    .selectFrom('memberships as m')
    .innerJoin('assignments as a', (join) => join.on(covers()))
    .innerJoin('users', 'users.id', 'a.userId')
    .select(['m.studentId', 'm.kind', 'm.name as group', 'a.userId', 'users.name', 'roles', 'familyPhone'])
    .where('a.role', '=', sql.lit('lead'));

const selectLeadsOf = prepared(['studentId'], (db, { studentId }) =>
  selectLeading(db).where('m.studentId', '=', studentId).orderBy('users.name').orderBy('a.userId'),
);

/** Someone who has left the staff keeps her assignments until an admin ends them. */
export const mayLead = ({ roles }: { roles: string }): boolean =>
  parseRoles(roles).some((role) => role === 'teacher' || role === 'admin');

async function leadsOf(db: Db, studentId: string, showsNumbers: boolean): Promise<Lead[]> {
  const rows = (await selectLeadsOf(db, { studentId })).filter(mayLead);
  rows.sort((a, b) => groupKinds.indexOf(a.kind) - groupKinds.indexOf(b.kind));
  const leads = new Map<string, Lead>();
  for (const { userId, name, kind, group, familyPhone } of rows)
    leads.set(userId, {
      userId,
      name,
      groups: [...(leads.get(userId)?.groups ?? []), { kind, name: group }],
      phone: (showsNumbers && familyPhone) || undefined,
    });
  return [...leads.values()];
}

/** The student's leads of today as this reader may see them, and whether she may call the family. */
export async function peopleAround(
  { db, caller, flags }: Viewer,
  { id, roles }: StudentView,
): Promise<Pick<Profile, 'leads' | 'canCallFamily'>> {
  const isAdmin = roles.includes('admin');
  const leads = await leadsOf(db, id, isAdmin || roles.includes('guardian'));
  const isAtDesk = isPermitted('writeHealth', roles, flags) || isPermitted('decidePermit', roles, flags);
  return { leads, canCallFamily: isAdmin || isAtDesk || leads.some(({ userId }) => userId === caller.id) };
}

/** Makes a change to a user, and renews the profiles that name her otherwise afterwards. She must be locked. */
export async function keepingProfilesCurrent(
  tx: Transaction,
  userId: string,
  change: () => Promise<void>,
): Promise<void> {
  // Or a student who joins her group meanwhile would keep a profile from before the change.
  await lockRoster(tx);
  const readLines = async () => {
    const rows = await selectLeading(tx.db).where('a.userId', '=', userId).execute();
    return new Map(rows.filter(mayLead).map(({ roles, ...line }) => [JSON.stringify(line), line.studentId]));
  };
  const before = await readLines();
  await change();
  const after = await readLines();
  const changed = [...before, ...after].filter(([line]) => before.has(line) !== after.has(line));
  await touchStudents(
    tx,
    changed.map(([, studentId]) => studentId),
    'roster',
  );
}
