import { type AssessmentKind, findSubject, type Subject, titleKey, toHundredths } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { inTerm } from '../../../access/teaching';
import { audit } from '../../../platform/audit';
import { inBatches, insertMany } from '../../../platform/db/batches';
import type { Db } from '../../../platform/db/tables';
import { found, invalidField, Refusal } from '../../../platform/errors';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { assessedScores } from '../../students/records/assessed';
import { lockStudents, recordChanges, touchStudents } from '../../students/records/changes';
import { keysOf } from '../../students/records/keys';
import { gradeGuard, isOvertaken, type ScoreEntry } from './save';
import { curriculumWith, ensureSubjects } from './subjects';

export interface AssessmentEntry extends ScoreEntry {
  /** Left out, a stored one stays. */
  comment?: string;
}

export interface AssessmentInput<Entry extends AssessmentEntry = AssessmentEntry> {
  /** Any of the subject's spellings. */
  subject: string;
  term: string;
  kind: AssessmentKind;
  title: string;
  /** The title that these scores are stored under, if it changes. */
  formerTitle?: string;
  /** Left out, a stored one stays, and a new score gets the term's last day so far. */
  date?: string;
  scores: readonly Entry[];
}

const headingColumns = ['subjectId', 'term', 'kind', 'title', 'date', 'teacherId'] as const;

export const selectScores = (db: Db) =>
  assessedScores(db).select([
    'k.id as studentId',
    'studentKey',
    'assessmentKey',
    'scoreHundredths',
    'comment',
    ...headingColumns,
  ]);

type StoredScore = Awaited<ReturnType<ReturnType<typeof selectScores>['execute']>>[number];
type Score = Omit<StoredScore, 'studentKey' | 'assessmentKey'>;

export interface ScoreChange<Entry = AssessmentEntry> {
  entry: Entry;
  subject: Subject;
  before?: StoredScore;
  after?: Score;
  /** The student has no later assessment in the subject. */
  isLatest: boolean;
}

const headingKey = (score: Score) => JSON.stringify(headingColumns.map((column) => score[column]));

const isSame = (a?: Score, b?: Score) =>
  a && b
    ? a.scoreHundredths === b.scoreHundredths && a.comment === b.comment && headingKey(a) === headingKey(b)
    : a === b;

/** What saving would change. Give it to `gradeGuard` to learn whether the caller may. */
export async function planAssessment<Entry extends AssessmentEntry>(
  context: RequestContext,
  input: AssessmentInput<Entry>,
  teacherId: string | null,
): Promise<ScoreChange<Entry>[]> {
  const { term, kind, title, formerTitle = title } = input;
  const curriculum = curriculumWith(context.school, [input.subject]);
  const subject = found(findSubject({ curriculum }, input.subject));
  const entries = new Map(input.scores.map((entry) => [entry.studentId, entry]));
  const stored = new Map([...entries.keys()].map((studentId): [string, StoredScore[]] => [studentId, []]));
  const rows = await inBatches([...entries.keys()], (ids) =>
    selectScores(context.db)
      .where('k.id', 'in', ids)
      .where('subjectId', '=', subject.id)
      .where('term', '>=', term)
      .execute(),
  );
  for (const row of rows) stored.get(row.studentId)?.push(row);
  const usualDate = [inTerm(context, term).last, context.today].sort()[0] ?? context.today;

  return [...entries].flatMap(([studentId, entry]) => {
    const held = found(stored.get(studentId));
    const titled = (name: string) =>
      held.find((one) => one.term === term && titleKey(one.title) === titleKey(name));
    const taken = titled(title);
    const before = titled(formerTitle) ?? taken;
    if (taken && taken !== before) throw invalidField('title', 'repeated');

    const after: Score | undefined =
      entry.score === null
        ? undefined
        : {
            studentId,
            subjectId: subject.id,
            term,
            kind,
            title,
            date: input.date ?? before?.date ?? usualDate,
            teacherId: before?.teacherId ?? teacherId,
            scoreHundredths: toHundredths(entry.score),
            comment: (entry.comment ?? before?.comment ?? '') || null,
          };
    if (isSame(before, after)) return [];
    const { date } = found(after ?? before);
    const isLatest = !held.some((one) => one !== before && (one.term > term || one.date > date));
    return { entry, subject, before, after, isLatest };
  });
}

async function assessmentKeyOf(
  db: Db,
  { subjectId, term, kind, title, date, teacherId }: Score,
): Promise<number> {
  const heading = { subjectId, term, kind, title, date };
  const stored = await db
    .selectFrom('assessments')
    .select('key')
    .where((eb) => eb.and(heading))
    .where('teacherId', teacherId ? '=' : 'is', teacherId)
    .executeTakeFirst();
  const insert = db.insertInto('assessments').values({ ...heading, teacherId });
  return (stored ?? (await insert.returning('key').executeTakeFirstOrThrow())).key;
}

async function store({ db }: Transaction, changes: readonly ScoreChange[]): Promise<void> {
  const replaced = changes.flatMap(({ before }) => before ?? []);
  for (const { studentKey, assessmentKey } of replaced)
    await db
      .deleteFrom('assessmentScores')
      .where((eb) => eb.and({ studentKey, assessmentKey }))
      .execute();

  const scores = changes.flatMap(({ after }) => after ?? []);
  const studentKey = await keysOf(
    db,
    'studentKeys',
    scores.map(({ studentId }) => studentId),
  );
  const keys = new Map<string, number>();
  for (const score of scores)
    if (!keys.has(headingKey(score))) keys.set(headingKey(score), await assessmentKeyOf(db, score));
  await insertMany(
    db,
    'assessmentScores',
    scores.map((score) => ({
      studentKey: studentKey(score.studentId),
      assessmentKey: found(keys.get(headingKey(score))),
      scoreHundredths: score.scoreHundredths,
      comment: score.comment,
    })),
  );

  for (const key of new Set(replaced.map(({ assessmentKey }) => assessmentKey)))
    await db
      .deleteFrom('assessments')
      .where('key', '=', key)
      .where((eb) =>
        eb.not(
          eb.exists(eb.selectFrom('assessmentScores').select('studentKey').where('assessmentKey', '=', key)),
        ),
      )
      .execute();
}

/**
 * A student has seventy assessments a term. The timeline keeps one line for each subject, its latest, and the
 * audit log one entry for a sheet of new scores.
 */
async function record(tx: Transaction, { term, kind }: AssessmentInput, changes: readonly ScoreChange[]) {
  const scoreOf = (score?: Score) => score && score.scoreHundredths / 100;
  await recordChanges(
    tx,
    'academic',
    changes
      .filter(({ isLatest }) => isLatest)
      .map(({ entry, subject, after }) => ({
        studentId: entry.studentId,
        id: subject.id,
        verb: 'assessed',
        facts: after && {
          subjectId: subject.id,
          term,
          title: after.title,
          date: after.date,
          score: scoreOf(after),
        },
        isLoggedInBulk: true,
      })),
  );
  await touchStudents(
    tx,
    changes.flatMap(({ entry, isLatest }) => (isLatest ? [] : entry.studentId)),
    'academic',
  );

  const added = changes.filter(({ before }) => !before);
  if (added[0])
    await audit(tx, {
      action: 'assessment.added',
      detail: { subject: added[0].subject.name, term, kind, count: added.length },
    });
  await audit(
    tx,
    changes
      .filter(({ before }) => before)
      .map(({ entry, subject, before, after }) => ({
        action: after ? 'assessment.corrected' : 'assessment.removed',
        studentId: entry.studentId,
        detail: { subject: subject.name, term, kind, from: scoreOf(before), to: scoreOf(after) },
      })),
  );
}

/**
 * Safe to repeat: a student's score in the same subject, term and title is updated. Without a caller, as on the
 * command line, nothing is refused.
 */
export async function saveAssessment(tx: Transaction, input: AssessmentInput, caller?: Caller) {
  const isScored = input.scores.some(({ score }) => score !== null);
  const school = await ensureSubjects(tx, new Set(isScored ? [input.subject] : []));
  await lockStudents(
    tx,
    input.scores.map(({ studentId }) => studentId),
  );
  const planned = await planAssessment({ ...tx, school }, input, tx.actorId);
  const changes = planned.filter((change) => !isOvertaken(change));
  const refused =
    caller && changes.map(await gradeGuard({ ...tx, caller }, input.term, changes)).find(Boolean);
  if (refused) throw new Refusal(refused);
  await store(tx, changes);
  await record(tx, input, changes);
  return { changes, overtaken: planned.filter(isOvertaken) };
}
