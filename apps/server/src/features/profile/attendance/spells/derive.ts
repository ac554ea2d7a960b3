import { instantAt, schoolDate, type SchoolZone, shiftDate } from '@pesantren/contract';
import type { Row } from '../../../../platform/db/tables';

export const OPEN_END = '9999-12-31T00:00:00.000Z';

type SpellRow = Row<'spells'>;
type Entry = Pick<Row<'securityLogs'>, 'id' | 'direction' | 'at' | 'permitId'>;

export interface SpellSources {
  permits: Pick<Row<'permits'>, 'id' | 'status' | 'from' | 'to' | 'leftAt' | 'returnedAt'>[];
  visits: Pick<Row<'healthVisits'>, 'id' | 'date' | 'outcome' | 'until' | 'recoveredAt'>[];
  /** In order of time. */
  entries: Entry[];
  /** The first day after this one on which a person marked the student present. */
  nextSeenAfter(date: string): Promise<string | undefined>;
}

const endOfDay = (date: string, zone: SchoolZone) => instantAt(shiftDate(date, 1), '00:00', zone);

/** One student's spells. They depend only on what is recorded, never on the order in which it arrived. */
export async function deriveSpells(
  studentId: string,
  { permits, visits, entries, nextSeenAfter }: SpellSources,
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

  for (const { id, date, outcome, until, recoveredAt } of visits) {
    const lastsTo = endOfDay(until ?? schoolDate(date, zone), zone);
    const isRecovered = recoveredAt !== null && recoveredAt <= lastsTo;
    add(id, outcome === 'back' ? 'visit' : outcome, date, isRecovered ? recoveredAt : lastsTo, isRecovered);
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
