import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { csvUpload } from '../../../../test/documents';

const term = '2026/2027-1';

async function gradedSchool() {
  const family = await familySchool({ settings: { subjects: ['Fikih', 'Keliru'] } });
  await family.admin.importGrades({ term }, csvUpload('NIS,Fikih,Keliru,Keliru UH', '0024017,80,7,9'));
  const [fikih, { id }] = (await family.admin.getMe()).school.curriculum;
  return { ...family, id, fikih };
}

test('a subject goes with its grades, assessments and timeline lines, on PostgreSQL too', async () => {
  const { school, admin, guardian, studentId, id } = await gradedSchool();
  await admin.saveHomeroomNote({ studentId, term, note: 'Rajin', descriptions: { [id]: 'Paham' } });
  const { terms, tag } = await admin.previewSubjectRemoval({ id });
  expect(terms).toEqual([{ term, students: 1, grades: 1, assessmentScores: 1 }]);
  await admin.removeSubject({ id, tag });

  expect((await admin.getMe()).school.curriculum).toMatchObject([{ name: 'Fikih' }]);
  expect((await guardian.listGrades({ studentId })).items).toMatchObject([{ subject: 'Fikih' }]);
  for (const table of ['assessmentScores', 'subjectDescriptions'])
    expect(await school.db.selectFrom(table).selectAll().execute()).toEqual([]);
  expect(
    await school.db.selectFrom('timeline').select('id').where('section', '=', 'academic').execute(),
  ).toHaveLength(1);
  const logged = await school.db
    .selectFrom('audit')
    .select('action')
    .where('action', 'like', '%.removed')
    .execute();
  expect(logged.map(({ action }) => action).sort()).toEqual([
    'academic.removed',
    'assessment.removed',
    'subject.removed',
  ]);
});

test('a score that the preview did not show stops the removal', async () => {
  const { admin, studentId, id } = await gradedSchool();
  const { tag } = await admin.previewSubjectRemoval({ id });
  await admin.saveGrades({ term, subject: 'Keliru', scores: [{ studentId, score: 70 }] });
  expect((await refusal(admin.removeSubject({ id, tag }))).code).toBe('subject_scores_changed');
});

test('a removal gives no teacher every subject', async () => {
  const { school, admin, id, fikih } = await gradedSchool();
  const assign = (ids) =>
    school.db
      .updateTable('assignments')
      .set({ subjectIds: JSON.stringify(ids) })
      .execute();
  await assign([id]);
  const { tag, teachers } = await admin.previewSubjectRemoval({ id });
  expect(teachers).toBe(1);
  expect((await refusal(admin.removeSubject({ id, tag }))).code).toBe('subject_is_taught');

  await assign([id, fikih.id]);
  await admin.removeSubject({ id, tag });
  expect(await school.db.selectFrom('assignments').select('subjectIds').execute()).toEqual([
    { subjectIds: JSON.stringify([fikih.id]) },
  ]);
});
