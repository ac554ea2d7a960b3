import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

export async function addContacts({ db, table, index, addColumn }: Ddl): Promise<void> {
  await addColumn('students', 'gender', "text default ''");
  await addColumn('students', 'birthDate', "text default ''");
  await table(
    'contacts',
    { studentId: 'text references students', relation: 'text', name: 'text', phone: 'text' },
    { key: ['studentId', 'relation'] },
  );
  await index('contacts', ['phone']);

  // Students who came through admission get what their application says.
  await sql`update students set gender = a.gender, "birthDate" = a."birthDate"
    from applications a where a."studentId" = students.id`.execute(db);
  // An applicant whom the office has since unlinked is nobody to call.
  await sql`insert into contacts ("studentId", relation, name, phone)
    select a."studentId", a.relation, u.name, u.phone from applications a
    join users u on u.id = a."userId"
    join "guardianLinks" l on l."userId" = u.id and l."studentId" = a."studentId"
    where u.phone is not null`.execute(db);
}
