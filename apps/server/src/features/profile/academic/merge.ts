import {
  activeTerm,
  type InputOf,
  passMarksIn,
  type SchoolSettings,
  type Subject,
  subjectMergeEndpoints,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import type { Db } from '../../../platform/db/tables';
import { invalidField, Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { subjectById, withCurriculum, withSpellings } from '../../school/curriculum';
import { passMarksAfter, passMarksWith } from '../../school/passMarks';
import { lockSettings, storeSettings } from '../../school/settings';
import { lockRoster } from '../../students/changes';
import { assessedScores } from '../../students/records/assessed';
import { recordChanges, touchStudents } from '../../students/records/changes';
import { moveAssessments } from './mergeAssessments';
import { lockSubjects } from './subjects';

const NAMED_IN_REFUSAL = 5;

interface Pair {
  merged: Subject;
  into: Subject;
}

function pairOf(school: SchoolSettings, { id, intoId }: InputOf<'previewSubjectMerge'>): Pair {
  if (id === intoId) throw invalidField('intoId', 'not_a_choice');
  return { merged: subjectById(school, id), into: subjectById(school, intoId) };
}

const gradesIn = (db: Db, { id }: Subject) => db.selectFrom('grades').where('grades.subjectId', '=', id);

/** The students and terms with a grade in the subject, entered or worked out. */
const gradedIn = (db: Db, subject: Subject) =>
  db.selectFrom(
    gradesIn(db, subject)
      .select(['studentId', 'term'])
      .union(assessedScores(db).select(['k.id as studentId', 'term']).where('subjectId', '=', subject.id))
      .as('graded'),
  );

async function findClashes(db: Db, { merged, into }: Pair) {
  const rows = await gradesIn(db, merged)
    .innerJoin('grades as other', (join) =>
      join
        .onRef('other.studentId', '=', 'grades.studentId')
        .onRef('other.term', '=', 'grades.term')
        .on('other.subjectId', '=', into.id),
    )
    .innerJoin('students', 'students.id', 'grades.studentId')
    .select(['grades.studentId', 'studentNo', 'name', 'grades.term'])
    .select(['grades.scoreHundredths as score', 'other.scoreHundredths as intoScore'])
    .orderBy('name')
    .orderBy('grades.studentId')
    .orderBy('grades.term')
    .execute();
  const clashes = rows.map((row) => ({ ...row, score: row.score / 100, intoScore: row.intoScore / 100 }));
  return { clashes, clashTag: hash('sha256', JSON.stringify(clashes), 'base64url') };
}

/** Removes one grade of each clash, and only if the admin has seen exactly these. */
async function settleClashes(tx: Transaction, pair: Pair, input: InputOf<'mergeSubject'>): Promise<void> {
  const { clashes, clashTag } = await findClashes(tx.db, pair);
  if (!clashes.length) return;
  if (!input.keep || input.clashTag !== clashTag)
    throw new Refusal('grades_clash', {
      clashes: clashes.length,
      students: [...new Set(clashes.map(({ name }) => name))].slice(0, NAMED_IN_REFUSAL).join(', '),
    });
  const [kept, dropped] = input.keep === 'score' ? [pair.merged, pair.into] : [pair.into, pair.merged];
  const removed = await tx.db
    .deleteFrom('grades')
    .where('subjectId', '=', dropped.id)
    .where((eb) =>
      eb(
        eb.refTuple('studentId', 'term'),
        'in',
        gradesIn(tx.db, kept).select(['studentId', 'term']).$asTuple('studentId', 'term'),
      ),
    )
    .returningAll()
    .execute();
  await recordChanges(
    tx,
    'academic',
    removed.map(({ id, studentId, term, scoreHundredths }) => ({
      id,
      studentId,
      verb: 'removed',
      detail: { subject: dropped.name, term, from: scoreHundredths / 100 },
    })),
  );
}

async function moveGrades(tx: Transaction, { merged, into }: Pair): Promise<number> {
  await tx.db
    .updateTable('timeline')
    .set({ facts: sql`replace(facts, ${merged.id}, ${into.id})` })
    .where(
      'studentKey',
      'in',
      tx.db
        .selectFrom('studentKeys')
        .select('key')
        .where('id', 'in', gradesIn(tx.db, merged).select('studentId')),
    )
    .where('section', '=', 'academic')
    .execute();
  const moved = await tx.db
    .updateTable('grades')
    .set({ subjectId: into.id })
    .where('subjectId', '=', merged.id)
    .returning('studentId')
    .execute();
  await touchStudents(
    tx,
    moved.map(({ studentId }) => studentId),
    'academic',
  );
  return moved.length;
}

/** Where both subjects have one, `into`'s holds. */
async function moveDescriptions({ db }: Transaction, { merged, into }: Pair): Promise<void> {
  const taken = db
    .selectFrom('subjectDescriptions')
    .select(['studentId', 'term'])
    .where('subjectId', '=', into.id);
  await db
    .updateTable('subjectDescriptions')
    .set({ subjectId: into.id })
    .where('subjectId', '=', merged.id)
    .where((eb) => eb(eb.refTuple('studentId', 'term'), 'not in', taken.$asTuple('studentId', 'term')))
    .execute();
  await db.deleteFrom('subjectDescriptions').where('subjectId', '=', merged.id).execute();
}

async function moveAssignments({ db }: Transaction, { merged, into }: Pair): Promise<void> {
  for (const { subjectIds } of await db.selectFrom('assignments').select('subjectIds').distinct().execute()) {
    const taught = new Set(JSON.parse(subjectIds) as string[]);
    if (!taught.delete(merged.id)) continue;
    await db
      .updateTable('assignments')
      .set({ subjectIds: JSON.stringify([...taught.add(into.id)].sort()) })
      .where('subjectIds', '=', subjectIds)
      .execute();
  }
}

/** A term keeps the pass mark that its grades were held to. Where both subjects have grades, `into`'s holds. */
async function mergedPassMarks({ db, today }: Transaction, school: SchoolSettings, { merged, into }: Pair) {
  const termsOf = async (subject: Subject) =>
    (await gradedIn(db, subject).select('term').distinct().execute()).map(({ term }) => term);
  const [mergedTerms, intoTerms] = [await termsOf(merged), await termsOf(into)];
  const current = activeTerm(school, today);
  const terms = new Set(mergedTerms);
  if (passMarksIn(school, current).bySubject[into.id] === undefined) terms.add(current);

  let { passMarks } = school;
  for (const term of [...terms].filter((one) => !intoTerms.includes(one)).sort()) {
    const passMark = passMarksIn(school, term).bySubject[merged.id] ?? null;
    passMarks = passMarksAfter({ ...school, passMarks }, today, term, {
      subjects: [{ id: into.id, passMark }],
    });
  }
  return passMarksWith(passMarks, { subjects: [{ id: merged.id, passMark: null }] }, '');
}

async function mergeSubject(tx: Transaction, input: InputOf<'mergeSubject'>): Promise<void> {
  await lockRoster(tx);
  await lockSubjects(tx);
  const school = await lockSettings(tx);
  const pair = pairOf(school, input);
  const { merged, into } = pair;
  await settleClashes(tx, pair, input);
  const passMarks = await mergedPassMarks(tx, school, pair);
  const count = await moveGrades(tx, pair);
  await moveAssessments(tx, merged, into);
  await moveDescriptions(tx, pair);
  await moveAssignments(tx, pair);

  const joined = withSpellings({ ...into, isRetired: into.isRetired && merged.isRetired }, [
    ...into.spellings,
    ...merged.spellings,
    merged.name,
  ]);
  const curriculum = school.curriculum
    .filter((subject) => subject !== merged)
    .map((subject) => (subject === into ? joined : subject));
  await storeSettings(tx, { ...school, ...withCurriculum(curriculum), passMarks });
  await audit(tx, {
    action: 'subject.merged',
    recordId: into.id,
    detail: { from: merged.name, to: into.name, count },
  });
}

export const subjectMergeHandlers: HandlersFor<typeof subjectMergeEndpoints> = {
  async previewSubjectMerge({ db, school, input }) {
    const pair = pairOf(school, input);
    const { grades } = await gradedIn(db, pair.merged)
      .select((eb) => eb.fn.countAll<number>().as('grades'))
      .executeTakeFirstOrThrow();
    return { grades, ...(await findClashes(db, pair)) };
  },
  mergeSubject: ({ input, write }) => write((tx) => mergeSubject(tx, input)),
};
