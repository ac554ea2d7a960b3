import { limits, type Subject, titleKey } from '@pesantren/contract';
import type { Db } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { assessedScores } from '../../students/records/assessed';
import { touchStudents } from '../../students/records/changes';

const headingsOf = (db: Db, { id }: Subject) =>
  db.selectFrom('assessments').select(['key', 'term', 'title']).where('subjectId', '=', id).execute();

/** Where a student has one title in both subjects, both scores stay, and the merged one's title gets a number. */
async function partSharedTitles(db: Db, merged: Subject, into: Subject): Promise<void> {
  const [moving, staying] = [await headingsOf(db, merged), await headingsOf(db, into)];
  const nameOf = ({ term, title }: { term: string; title: string }) => `${term} ${titleKey(title)}`;
  const taken = new Set([...moving, ...staying].map(nameOf));
  for (const { key, term, title } of moving) {
    const namesakes = staying
      .filter((other) => nameOf(other) === nameOf({ term, title }))
      .map((other) => other.key);
    if (!namesakes.length) continue;
    const shared = await db
      .selectFrom('assessmentScores as s')
      .innerJoin('assessmentScores as other', 'other.studentKey', 's.studentKey')
      .select('s.studentKey')
      .where('s.assessmentKey', '=', key)
      .where('other.assessmentKey', 'in', namesakes)
      .limit(1)
      .executeTakeFirst();
    if (!shared) continue;
    const numbered = (number: number) =>
      `${title.slice(0, limits.nameLength - ` (${number})`.length)} (${number})`;
    let number = 2;
    while (taken.has(nameOf({ term, title: numbered(number) }))) number++;
    await db
      .updateTable('assessments')
      .set({ title: numbered(number) })
      .where('key', '=', key)
      .execute();
  }
}

export async function moveAssessments(tx: Transaction, merged: Subject, into: Subject): Promise<void> {
  const { db } = tx;
  const scores = assessedScores(db).where('subjectId', '=', merged.id);
  const students = await scores.select('k.id').distinct().execute();
  // The subject that stays gets its one line with its next assessment.
  await db
    .deleteFrom('timeline')
    .where('studentKey', 'in', scores.select('k.key'))
    .where('id', '=', merged.id)
    .execute();
  await partSharedTitles(db, merged, into);
  await db
    .updateTable('assessments')
    .set({ subjectId: into.id })
    .where('subjectId', '=', merged.id)
    .execute();
  await touchStudents(
    tx,
    students.map(({ id }) => id),
    'academic',
  );
}
