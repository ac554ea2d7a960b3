import { type Student, termOf, toHundredths } from '@pesantren/contract';
import { type Caller, requireAuthor } from '../../../access/caller';
import { inBatches, insertMany } from '../../../platform/db/batches';
import type { Row } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { factsOf } from '../../students/records/timelineFacts';

export interface GradeEntry {
  student: Pick<Student, 'id' | 'class'>;
  subject: string;
  /** Null removes the grade. */
  score: number | null;
}

export interface GradeChange {
  before?: Row<'grades'>;
  after?: Row<'grades'>;
}

export const gradeKey = (studentId: string, subject: string) => `${studentId} ${subject.toLowerCase()}`;

/** What saving these entries would change. `fikih` and `Fikih` are one subject, spelt as the school spells it. */
export async function planGrades(
  { db, school, today }: RequestContext,
  term: string,
  entries: readonly GradeEntry[],
  teacherId: string | null,
): Promise<GradeChange[]> {
  const studentIds = [...new Set(entries.map(({ student }) => student.id))];
  const stored = await inBatches(studentIds, (ids) =>
    db.selectFrom('grades').selectAll().where('studentId', 'in', ids).where('term', '=', term).execute(),
  );
  const storedByKey = new Map(stored.map((grade) => [gradeKey(grade.studentId, grade.subject), grade]));
  // The student may have moved up since a past term.
  const pastClasses = new Map(
    term < termOf(today) ? stored.map((grade) => [grade.studentId, grade.class]) : [],
  );
  const spellings = new Map(school.subjects.map((subject) => [subject.toLowerCase(), subject]));
  const lastEntries = new Map(entries.map((entry) => [gradeKey(entry.student.id, entry.subject), entry]));

  return [...lastEntries].flatMap(([key, { student, subject, score }]): GradeChange[] => {
    const before = storedByKey.get(key);
    if (score === null) return before ? [{ before }] : [];
    const scoreHundredths = toHundredths(score);
    if (before)
      return before.scoreHundredths === scoreHundredths
        ? []
        : [{ before, after: { ...before, scoreHundredths, teacherId: before.teacherId ?? teacherId } }];
    const spelling = spellings.get(subject.toLowerCase()) ?? subject;
    return [
      {
        after: {
          id: newId(),
          studentId: student.id,
          term,
          subject: spelling,
          scoreHundredths,
          class: pastClasses.get(student.id) ?? student.class,
          teacherId,
        },
      },
    ];
  });
}

/** A grade imported on the command line has no author, so any of the student's teachers may correct it. */
export async function saveGrades(
  tx: Transaction,
  term: string,
  entries: readonly GradeEntry[],
  caller?: Caller,
): Promise<GradeChange[]> {
  await lockStudents(
    tx,
    entries.map(({ student }) => student.id),
  );
  const changes = await planGrades(tx, term, entries, tx.actorId);
  for (const { before } of changes) {
    if (!before) continue;
    if (caller && before.teacherId) requireAuthor(caller, before.teacherId);
    await tx.db
      .deleteFrom('grades')
      .where((eb) => eb.and({ studentId: before.studentId, term, subject: before.subject }))
      .execute();
  }
  await insertMany(
    tx.db,
    'grades',
    changes.flatMap(({ after }) => after ?? []),
  );

  const scoreOf = (grade?: Row<'grades'>) => grade && grade.scoreHundredths / 100;
  await recordChanges(
    tx,
    'academic',
    changes.map(({ before, after }) => {
      const { studentId, id, subject } = found(after ?? before);
      const verb = !before ? 'added' : after ? 'corrected' : 'removed';
      return {
        studentId,
        id,
        verb,
        facts: after && factsOf.academic(after),
        detail: { subject, term, from: scoreOf(before), to: scoreOf(after) },
      };
    }),
  );
  return changes;
}
