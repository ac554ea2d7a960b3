import { instantAt, schoolDate, type SchoolZone } from '@pesantren/contract';
import type { Row } from '../../../../platform/db/tables';
import { type FollowUpSource, illnessSpells } from './illness';

export const OPEN_END = '9999-12-31T00:00:00.000Z';

type SpellRow = Row<'spells'>;
type Entry = Pick<Row<'securityLogs'>, 'id' | 'direction' | 'at' | 'permitId'>;

export interface SpellSources {
  permits: Pick<Row<'permits'>, 'id' | 'status' | 'from' | 'to' | 'leftAt' | 'returnedAt'>[];
  visits: Pick<Row<'healthVisits'>, 'id' | 'date' | 'outcome' | 'until' | 'recoveredAt'>[];
  /** In order of time. They are read apart, since the migration that first derives spells precedes their table. */
  followUps?: FollowUpSource[];
  /** In order of time. */
  entries: Entry[];
  /** The first day after this one on which a person marked the student present. */
  nextSeenAfter(date: string): Promise<string | undefined>;
}

/** One student's spells. They depend only on what is recorded, never on the order in which it arrived. */
export async function deriveSpells(
  studentId: string,
  { permits, visits, followUps = [], entries, nextSeenAfter }: SpellSources,
  zone: SchoolZone,
): Promise<SpellRow[]> {
  const spells: SpellRow[] = [];
  const add = (
    recordId: string,
    kind: SpellRow['kind'],
    from: string,
    to: string,
    isEnded = false,
    due: string | null = null,
  ) => spells.push({ studentId, recordId, kind, from, to, due, isEnded: isEnded ? 1 : 0 });

  for (const { id, status, from, to, leftAt, returnedAt } of permits) {
    if (leftAt) add(id, 'permit', leftAt, returnedAt ?? OPEN_END, Boolean(returnedAt), to);
    else if (status === 'approved') add(id, 'approved', from, to);
  }

  for (const visit of visits) {
    const illness = { ...visit, followUps: followUps.filter(({ visitId }) => visitId === visit.id) };
    for (const { kind, from, to, isEnded } of illnessSpells(illness, zone))
      add(visit.id, kind, from, to, isEnded);
  }

  for (const [index, { id, direction, at, permitId }] of entries.entries()) {
    const [previous, next] = [entries[index - 1], entries[index + 1]];
    if (permitId) continue;
    if (direction === 'in') {
      if (previous?.direction !== 'out' || previous.permitId) add(id, 'gate', at, at, true);
      continue;
    }
    // A return that nobody logged must not keep a child "out" for ever.
    const day = schoolDate(at, zone);
    const seenOn = next && schoolDate(next.at, zone) === day ? undefined : await nextSeenAfter(day);
    const seenAt = seenOn ? instantAt(seenOn, '00:00', zone) : OPEN_END;
    if (next && next.at <= seenAt) add(id, 'gate', at, next.at, next.direction === 'in');
    else {
      add(id, 'gate', at, seenAt);
      if (next?.direction === 'in' && !next.permitId) add(next.id, 'gate', next.at, next.at, true);
    }
  }
  return spells;
}
