import { sql } from 'kysely';
import { parseRoles } from '../../../access/caller';
import type { Db, Row } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { blankersFor, mentions, numberBlanker } from './blanking';

interface Entry {
  studentId: string | null;
  text: string;
}

const holdsNumber = (text: string, phone: string) => numberBlanker(phone)(text) !== text;

/** Tells the entries that show, by a number or a child, that they mean another guardian of the same name. */
async function namesakeTest(db: Db, user: Row<'users'>, childIds: readonly string[]) {
  const links = await db
    .selectFrom('users')
    .innerJoin('guardianLinks', 'guardianLinks.userId', 'users.id')
    .innerJoin('students', 'students.id', 'guardianLinks.studentId')
    .select(['users.phone', 'students.id', 'students.name'])
    .where('users.id', '<>', user.id)
    .where(sql<boolean>`lower(users.name) = lower(${user.name})`)
    .execute();
  return ({ studentId, text }: Entry) =>
    links.some(
      ({ phone, id, name }) =>
        holdsNumber(text, found(phone)) ||
        (!childIds.includes(id) && (id === studentId || mentions(text, name))),
    );
}

/**
 * The gate log names people who are tied to no account. Anyone can sign up under any name, so the name alone
 * counts only for someone whom the school knows; for others it counts beside their number.
 */
export async function blankGateLog(
  db: Db,
  user: Row<'users'>,
  children: readonly { id: string; name: string }[],
): Promise<void> {
  const phone = found(user.phone);
  const isKnown =
    children.length > 0 ||
    parseRoles(user.roles).length > 0 ||
    (user.identityStatus === 'verified' && !user.studentId);
  const isNamesakes = await namesakeTest(
    db,
    user,
    children.map(({ id }) => id),
  );
  const childNames = children.map(({ name }) => name);
  const blankNumber = numberBlanker(phone);
  const general = blankersFor(phone, user.name, childNames);
  const entries = await db
    .selectFrom('securityLogs')
    .leftJoin('students', 'students.id', 'securityLogs.studentId')
    .select([
      'securityLogs.id',
      'securityLogs.studentId',
      'visitorName',
      'note',
      'students.name as studentName',
    ])
    .where((eb) => eb('visitorName', 'is not', null).or('note', '<>', ''))
    .execute();

  for (const { id, studentId, studentName, visitorName, note } of entries) {
    const text = `${visitorName ?? ''}\n${note}`;
    if (general.inName(text) === text) continue;
    const hasNumber = blankNumber(text) !== text;
    if (!hasNumber && (!isKnown || isNamesakes({ studentId, text }))) continue;

    const blank = studentName ? blankersFor(phone, user.name, [...childNames, studentName]) : general;
    await db
      .updateTable('securityLogs')
      .set({
        visitorName: visitorName && (hasNumber ? blank.inName : blank.inAnyName)(visitorName),
        note: blank.inProse(note),
      })
      .where('id', '=', id)
      .execute();
  }
}
