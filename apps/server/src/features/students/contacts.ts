import { type Contact, relations } from '@pesantren/contract';
import { inBatches, insertMany } from '../../platform/db/batches';
import type { Db } from '../../platform/db/tables';

/** Father, mother, guardian; and none that says nothing. */
export const tidyContacts = (contacts: readonly Contact[]): Contact[] =>
  relations.flatMap((relation) =>
    contacts.filter((contact) => contact.relation === relation && (contact.name || contact.phone)),
  );

export async function readContacts(
  db: Db,
  studentIds: readonly string[],
): Promise<(studentId: string) => Contact[]> {
  const contacts = new Map<string, Contact[]>();
  for (const { studentId, ...contact } of await inBatches(studentIds, (ids) =>
    db.selectFrom('contacts').selectAll().where('studentId', 'in', ids).execute(),
  ))
    contacts.set(studentId, [...(contacts.get(studentId) ?? []), contact]);
  return (studentId) => tidyContacts(contacts.get(studentId) ?? []);
}

/** Replaces these students' contacts. The roster must be locked. */
export async function storeContacts(
  db: Db,
  students: readonly { id: string; contacts: readonly Contact[] }[],
): Promise<void> {
  await inBatches(
    students.map(({ id }) => id),
    (ids) => db.deleteFrom('contacts').where('studentId', 'in', ids).execute(),
  );
  await insertMany(
    db,
    'contacts',
    students.flatMap(({ id, contacts }) =>
      tidyContacts(contacts).map(({ relation, name, phone }) => ({ studentId: id, relation, name, phone })),
    ),
  );
}
