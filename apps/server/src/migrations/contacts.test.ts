import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { admissionSchool, submitForm } from '../../test/admission';
import { ddlFor } from '../platform/db/ddl';
import { addContacts } from './017-contacts';

test('a student who was admitted before the upgrade gets what the application says', async () => {
  const { school, admin, parent } = await admissionSchool();
  const details = { gender: 'female', birthDate: '2014-03-25' };
  const id = await submitForm(parent, { ...details, relation: 'mother' });
  await school.db.updateTable('applications').set({ status: 're_registered' }).execute();
  const { studentId } = await admin.enrolApplicant({ id, studentNo: '0027001' });

  await sql`drop table contacts`.execute(school.db);
  for (const column of Object.keys(details))
    await sql`alter table students drop column ${sql.ref(column)}`.execute(school.db);
  await addContacts(ddlFor(school.db, school.services.engine));
  expect(await admin.getStudent({ studentId })).toMatchObject({
    ...details,
    contacts: [{ relation: 'mother', phone: parent.phone }],
  });
});
