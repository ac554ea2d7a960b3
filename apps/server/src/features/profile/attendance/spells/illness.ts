import { type Illness, instantAt, type SchoolZone, shiftDate, stagesOf } from '@pesantren/contract';
import { inBatches } from '../../../../platform/db/batches';
import type { Db, Row } from '../../../../platform/db/tables';

export type FollowUpSource = Pick<Row<'healthFollowUps'>, 'id' | 'visitId' | 'date' | 'outcome' | 'until'>;

/** By student, in order of time. */
export async function readFollowUps(db: Db, ids: readonly string[]): Promise<Map<string, FollowUpSource[]>> {
  const query = db
    .selectFrom('healthFollowUps')
    .select(['studentId', 'id', 'visitId', 'date', 'outcome', 'until'])
    .orderBy('date')
    .orderBy('id');
  const followUps = new Map<string, FollowUpSource[]>(ids.map((id) => [id, []]));
  for (const row of await inBatches(ids, (batch) => query.where('studentId', 'in', batch).execute()))
    followUps.get(row.studentId)?.push(row);
  return followUps;
}

/** A spell for each stage of an illness. */
export function illnessSpells(illness: Illness, zone: SchoolZone) {
  const { recoveredAt } = illness;
  const { past, latest } = stagesOf(illness, zone);
  const stages = [...past, latest];
  const spells = stages.map(({ outcome, from, lastDay }, index) => {
    const dayEnd = instantAt(shiftDate(lastDay, 1), '00:00', zone);
    const end = stages[index + 1]?.from ?? recoveredAt;
    const isCutShort = end !== null && end <= dayEnd;
    return {
      kind: outcome === 'back' ? ('visit' as const) : outcome,
      from,
      to: isCutShort ? end : dayEnd,
      isEnded: isCutShort && end === recoveredAt,
    };
  });
  // A recovery after the last day adds no sick days, but is news on its own day.
  const last = spells.at(-1);
  if (last && recoveredAt && recoveredAt > last.to)
    spells.push({ kind: last.kind, from: recoveredAt, to: recoveredAt, isEnded: true });
  // Entries of one instant leave stages of no length, and a record's spells are keyed by their end.
  return spells.filter(({ to }, index) => to !== spells[index - 1]?.to);
}
