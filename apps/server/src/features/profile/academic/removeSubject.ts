import type { InputOf, Subject, subjectRemovalEndpoints } from '@pesantren/contract';
import { hash } from 'node:crypto';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import type { Db } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { subjectById, withCurriculum } from '../../school/curriculum';
import { passMarksWith } from '../../school/passMarks';
import { lockSettings, storeSettings } from '../../school/settings';
import { lockRoster } from '../../students/changes';
import { assessedScores } from '../../students/records/assessed';
import { recordChanges } from '../../students/records/changes';
import { lockSubjects } from './subjects';

async function scoresIn(db: Db, { id }: Subject) {
  const grades = await db
    .selectFrom('grades')
    .select(['id', 'studentId', 'term', 'scoreHundredths'])
    .where('subjectId', '=', id)
    .orderBy('id')
    .execute();
  const assessed = await assessedScores(db)
    .select(['k.id as studentId', 'term', 'kind', 'scoreHundredths'])
    .where('subjectId', '=', id)
    .orderBy('assessmentKey')
    .orderBy('studentKey')
    .execute();
  return { grades, assessed, tag: hash('sha256', JSON.stringify([grades, assessed]), 'base64url') };
}

/** An assignment that is left with no subject would cover them all. */
async function countSoleTeachers({ db, today }: RequestContext, { id }: Subject): Promise<number> {
  const teachers = await db
    .selectFrom('assignments')
    .select('userId')
    .distinct()
    .where('subjectIds', '=', JSON.stringify([id]))
    .where('lastDay', '>=', today)
    .execute();
  return teachers.length;
}

/** A past assignment to this subject alone keeps its id, and so goes on covering nothing else. */
async function leaveAssignments(db: Db, { id }: Subject): Promise<void> {
  for (const { subjectIds } of await db.selectFrom('assignments').select('subjectIds').distinct().execute()) {
    const taught = JSON.parse(subjectIds) as string[];
    if (taught.length < 2 || !taught.includes(id)) continue;
    await db
      .updateTable('assignments')
      .set({ subjectIds: JSON.stringify(taught.filter((other) => other !== id)) })
      .where('subjectIds', '=', subjectIds)
      .execute();
  }
}

async function removeSubject(tx: Transaction, input: InputOf<'removeSubject'>): Promise<void> {
  await lockRoster(tx);
  await lockSubjects(tx);
  const school = await lockSettings(tx);
  const subject = subjectById(school, input.id);
  if (await countSoleTeachers(tx, subject)) throw new Refusal('subject_is_taught');
  const { grades, assessed, tag } = await scoresIn(tx.db, subject);
  if (tag !== input.tag) throw new Refusal('subject_scores_changed');

  const assessments = tx.db.selectFrom('assessments').select('key').where('subjectId', '=', subject.id);
  await tx.db.deleteFrom('assessmentScores').where('assessmentKey', 'in', assessments).execute();
  for (const table of ['assessments', 'grades', 'subjectDescriptions'] as const)
    await tx.db.deleteFrom(table).where('subjectId', '=', subject.id).execute();
  await leaveAssignments(tx.db, subject);
  await storeSettings(tx, {
    ...school,
    ...withCurriculum(school.curriculum.filter((other) => other !== subject)),
    passMarks: passMarksWith(school.passMarks, { subjects: [{ id: subject.id, passMark: null }] }, ''),
  });

  const { name } = subject;
  await recordChanges(tx, 'academic', [
    ...grades.map(({ id, studentId, term, scoreHundredths }) => ({
      id,
      studentId,
      verb: 'removed',
      detail: { subject: name, term, from: scoreHundredths / 100 },
    })),
    // The timeline's one line for a subject's assessments goes by the subject's id.
    ...[...new Set(assessed.map(({ studentId }) => studentId))].map((studentId) => ({
      id: subject.id,
      studentId,
      verb: 'removed',
      isLoggedInBulk: true,
    })),
  ]);
  await audit(tx, [
    ...assessed.map(({ studentId, term, kind, scoreHundredths }) => ({
      action: 'assessment.removed',
      studentId,
      detail: { subject: name, term, kind, from: scoreHundredths / 100 },
    })),
    {
      action: 'subject.removed',
      recordId: subject.id,
      detail: { subject: name, count: grades.length + assessed.length },
    },
  ]);
}

export const subjectRemovalHandlers: HandlersFor<typeof subjectRemovalEndpoints> = {
  async previewSubjectRemoval(call) {
    const subject = subjectById(call.school, call.input.id);
    const { grades, assessed, tag } = await scoresIn(call.db, subject);
    const terms = [...new Set([...grades, ...assessed].map(({ term }) => term))].sort().reverse();
    return {
      tag,
      teachers: await countSoleTeachers(call, subject),
      terms: terms.map((term) => {
        const isOfTerm = (score: { term: string }) => score.term === term;
        const [own, parts] = [grades.filter(isOfTerm), assessed.filter(isOfTerm)];
        const students = new Set([...own, ...parts].map(({ studentId }) => studentId)).size;
        return { term, students, grades: own.length, assessmentScores: parts.length };
      }),
    };
  },
  removeSubject: ({ input, write }) => write((tx) => removeSubject(tx, input)),
};
