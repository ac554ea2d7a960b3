import { findSubject, type Subject, toHundredths } from '@pesantren/contract';
import { type Caller, isAdmin } from '../../../access/caller';
import { type Viewer } from '../../../access/students';
import { inBatches, insertMany } from '../../../platform/db/batches';
import type { Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { groupBy } from '../../../platform/groupBy';
import { newId } from '../../../platform/ids';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { factsOf } from '../../students/records/timelineFacts';
import { computedGrades, enteredGrades, gradeKey } from './grades';
import { curriculumWith, ensureSubjects, teachingTest } from './subjects';

export interface ScoreEntry {
  studentId: string;
  /** Null removes the score. */
  score: number | null;
  /** The score that the sender's sheet showed. */
  was?: number | null;
}

export interface GradeEntry extends ScoreEntry {
  /** Any of the subject's spellings. */
  subject: string;
  /** Entered even where the assessments give the same. A file's is not, so a ledger comes back changing nothing. */
  isTyped?: boolean;
}

type StoredScore = Pick<Row<'grades'>, 'scoreHundredths' | 'teacherId'>;

/** A change to a grade or to an assessment's score. */
export interface Change {
  entry: ScoreEntry;
  subject: Subject;
  before?: StoredScore;
}

/** Someone else has saved this score since the sender read it. */
export const isOvertaken = ({ entry: { was }, before }: Change): boolean =>
  was !== undefined && was !== (before ? before.scoreHundredths / 100 : null);

export interface GradeChange<Entry = GradeEntry> {
  entry: Entry;
  subject: Subject;
  before?: Row<'grades'>;
  after?: Row<'grades'>;
}

/** What saving these entries would change. */
export async function planGrades<Entry extends GradeEntry>(
  context: RequestContext,
  term: string,
  entries: readonly Entry[],
  teacherId: string | null,
): Promise<GradeChange<Entry>[]> {
  const { db, school } = context;
  const studentIds = [...new Set(entries.map(({ studentId }) => studentId))];
  const stored = await enteredGrades(db, term, studentIds);
  const computed = new Map(
    (await computedGrades(context, term, studentIds)).map((one) => [
      gradeKey(one.studentId, one.subjectId),
      one.score,
    ]),
  );
  const storedByKey = new Map(stored.map((grade) => [gradeKey(grade.studentId, grade.subjectId), grade]));
  const names = new Set(entries.map(({ subject }) => subject));
  const curriculum = curriculumWith(school, names);
  const subjects = new Map([...names].map((name) => [name, findSubject({ curriculum }, name)]));
  const lastEntries = new Map(
    entries.map((entry) => {
      const subject = found(subjects.get(entry.subject));
      return [gradeKey(entry.studentId, subject.id), { entry, subject }];
    }),
  );

  return [...lastEntries].flatMap(([key, { entry, subject }]): GradeChange<Entry>[] => {
    const before = storedByKey.get(key);
    if (entry.score === null) return before ? [{ entry, subject, before }] : [];
    const scoreHundredths = toHundredths(entry.score);
    if (before?.scoreHundredths === scoreHundredths) return [];
    if (!before && !entry.isTyped && computed.get(key) === entry.score) return [];
    const after = {
      id: before?.id ?? newId(),
      studentId: entry.studentId,
      term,
      subjectId: subject.id,
      scoreHundredths,
      teacherId: before?.teacherId ?? teacherId,
    };
    return [{ entry, subject, before, after }];
  });
}

/**
 * Why the caller may not make a change, if she may not. An author can always correct her own grade. One that was
 * imported on the command line has none, so any teacher of the subject can.
 */
export async function gradeGuard(viewer: Viewer, term: string, changes: readonly Change[]) {
  const { caller } = viewer;
  const teaches = await teachingTest(
    viewer,
    term,
    changes.map(({ entry }) => entry.studentId),
  );
  return ({ entry, subject, before }: Change): 'not_author' | 'not_your_subject' | undefined => {
    if (isAdmin(caller) || before?.teacherId === caller.id) return undefined;
    if (!teaches(entry.studentId, subject)) return 'not_your_subject';
    return before?.teacherId ? 'not_author' : undefined;
  };
}

export async function saveGrades(
  tx: Transaction,
  term: string,
  entries: readonly GradeEntry[],
  caller?: Caller,
) {
  const school = await ensureSubjects(
    tx,
    new Set(entries.flatMap(({ subject, score }) => (score === null ? [] : subject))),
  );
  await lockStudents(
    tx,
    entries.map(({ studentId }) => studentId),
  );
  const planned = await planGrades({ ...tx, school }, term, entries, tx.actorId);
  const changes = planned.filter((change) => !isOvertaken(change));
  const refused = caller && changes.map(await gradeGuard({ ...tx, caller }, term, changes)).find(Boolean);
  if (refused) throw new Refusal(refused);
  const replaced = changes.flatMap(({ before }) => before ?? []);
  for (const [subjectId, grades] of groupBy(replaced, (grade) => grade.subjectId))
    await inBatches(
      grades.map(({ studentId }) => studentId),
      (ids) =>
        tx.db
          .deleteFrom('grades')
          .where('studentId', 'in', ids)
          .where((eb) => eb.and({ term, subjectId }))
          .execute(),
    );
  await insertMany(
    tx.db,
    'grades',
    changes.flatMap(({ after }) => after ?? []),
  );

  const scoreOf = (grade?: Row<'grades'>) => grade && grade.scoreHundredths / 100;
  await recordChanges(
    tx,
    'academic',
    changes.map(({ subject, before, after }) => {
      const { studentId, id } = found(after ?? before);
      const verb = !before ? 'added' : after ? 'corrected' : 'removed';
      return {
        studentId,
        id,
        verb,
        facts: after && factsOf.academic(after),
        detail: { subject: subject.name, term, from: scoreOf(before), to: scoreOf(after) },
      };
    }),
  );
  return { changes, overtaken: planned.filter(isOvertaken) };
}
