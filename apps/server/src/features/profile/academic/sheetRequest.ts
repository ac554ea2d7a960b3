import { requireStudents, type Viewer } from '../../../access/students';
import { inTerm } from '../../../access/teaching';
import { inBatches } from '../../../platform/db/batches';
import { scoresGiven } from '../../students/records/assessed';
import type { Change, ScoreEntry } from './save';

/** Each student is the caller's in that term, or has a score of hers in it to correct. */
export async function requireSheetStudents(
  viewer: Viewer,
  term: string,
  scores: readonly ScoreEntry[],
): Promise<void> {
  const ids = scores.map(({ studentId }) => studentId);
  const own = await inBatches(ids, (batch) =>
    viewer.db
      .selectFrom('students')
      .select('id')
      .where('id', 'in', batch)
      .where(scoresGiven({ term, teacherId: viewer.caller.id }))
      .execute(),
  );
  const ownIds = new Set(own.map(({ id }) => id));
  await requireStudents(
    { ...viewer, when: inTerm(viewer, term) },
    ids.filter((id) => !ownIds.has(id)),
    'writeAcademic',
    ids.length > 1,
  );
}

export const savedReply = (
  term: string,
  { changes, overtaken }: Record<'changes' | 'overtaken', readonly Change[]>,
) => ({
  term,
  changed: changes.length,
  ...(overtaken.length > 0 && { skipped: overtaken.map(({ entry }) => entry.studentId) }),
});
