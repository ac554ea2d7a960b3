import {
  type AttendanceStatus,
  instantAt,
  type Mark,
  markMoment,
  spellCovers,
  suggestedStatus,
} from '@pesantren/contract';
import { inBatches } from '../../../../platform/db/batches';
import type { Transaction } from '../../../../platform/transaction';
import { expectedAbsences, illnessKinds, selectSpells, spellsIn, type StudentSpell } from './read';

/**
 * Gives the status that a bulk mark stands for, or nothing where the records support none. It is sick or
 * permitted while the student is ill or out on a permit. Otherwise it is what was sent, if that still has a ground.
 */
export async function bulkRule(
  tx: Transaction,
  marks: readonly Mark[],
): Promise<(mark: Mark) => AttendanceStatus | undefined> {
  const { db, school, flags } = tx;
  const ids = [...new Set(marks.map(({ studentId }) => studentId))];
  const since = marks.reduce((first, { date }) => (date < first ? date : first), tx.today);
  const rows = await inBatches(ids, (batch) =>
    selectSpells(db, instantAt(since, '00:00', school.timeZone))
      .where('studentId', 'in', batch)
      .execute(),
  );
  const leaves = await inBatches(ids, (batch) =>
    db
      .selectFrom('enrolments')
      .selectAll()
      .where('studentId', 'in', batch)
      .where('status', '=', 'on_leave')
      .execute(),
  );
  const byStudent = new Map<string, StudentSpell[]>(ids.map((id) => [id, []]));
  for (const spell of spellsIn(rows, flags)) byStudent.get(spell.studentId)?.push(spell);

  return (mark) => {
    const { studentId, date, status } = mark;
    const spells = byStudent.get(studentId) ?? [];
    const moment = markMoment(mark, school);
    const covering = spells.filter((spell) => spellCovers(spell, moment)).map(({ kind }) => kind);
    if (covering.some((kind) => illnessKinds.includes(kind))) return 'sick';
    if (covering.includes('permit')) return 'permitted';
    if (covering.includes('gate')) return undefined;
    const isOnLeave = leaves.some(
      (leave) => leave.studentId === studentId && leave.firstDay <= date && date <= leave.lastDay,
    );
    if (isOnLeave) return 'permitted';
    return status === 'present' ||
      status === suggestedStatus({ id: studentId, status: 'active' }, expectedAbsences(spells), moment)
      ? status
      : undefined;
  };
}
