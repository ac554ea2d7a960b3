import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '@pesantren/contract';
import { type RawBuilder, sql } from 'kysely';
import { lock } from './db/lock';
import type { Db, Tables } from './db/tables';
import type { Services } from './services';
import { transact } from './transaction';
import { readNote, writeNote } from './upkeep';

/** Further than this from the time last seen, a wrong clock is likelier than downtime. */
const LEAP_MS = 30 * DAY_MS;
/** How long a clock that has leapt is given to be set right. */
const DOUBT_MS = HOUR_MS;
/** Clocks of several machines may differ by this much. */
const SKEW_MS = 5 * MINUTE_MS;

interface ClockNote {
  seenAt: string;
  /** A recent leap from which the clock has not returned. */
  leap?: { from: string; to: string };
}

declare module './upkeep' {
  interface UpkeepNotes {
    clock: ClockNote;
  }
}

/** A stored instant that decides what happens later, and so outlasts the clock that wrote it. */
export type TimedColumn = {
  [Table in keyof Tables]: { table: Table; column: keyof Tables[Table] & string };
}[keyof Tables] & {
  /** The furthest ahead of the present that it is ever set. */
  aheadMs: number;
  /** It is stored as milliseconds since 1970. */
  isEpochMs?: true;
  /**
   * - `brief` costs little to lose. It ends as soon as it is found too far ahead.
   * - `lasting` is brought back in range once the clock is set back.
   * - `lease` is too, and starts afresh when the clock leaps ahead, since its row would be deleted.
   * - `done` marks a job's work, which is undone once the clock is set back before it.
   */
  kind: 'brief' | 'lasting' | 'lease' | 'done';
};

const distance = (a: string, b: string) => Math.abs(Date.parse(a) - Date.parse(b));

async function lastSeen(db: Db, now: string): Promise<ClockNote> {
  const note = await readNote(db, 'clock');
  if (note) return note;
  const { at } = await db
    .selectFrom('audit')
    .select((eb) => eb.fn.max<string | null>('at').as('at'))
    .executeTakeFirstOrThrow();
  return { seenAt: at ?? now };
}

function noteAt(now: string, { seenAt, leap }: ClockNote): ClockNote {
  if (distance(now, seenAt) <= LEAP_MS)
    return { seenAt: now, leap: leap && distance(now, leap.to) <= LEAP_MS ? leap : undefined };
  const hasReturned = leap && distance(now, leap.from) < distance(now, seenAt);
  return { seenAt: now, leap: hasReturned ? undefined : { from: leap?.from ?? seenAt, to: now } };
}

const isInDoubt = ({ seenAt, leap }: ClockNote) => leap !== undefined && distance(seenAt, leap.to) < DOUBT_MS;

/** While it is, nothing should be deleted or announced on its word. */
export const isClockInDoubt = async (db: Db, now: string): Promise<boolean> =>
  isInDoubt(noteAt(now, await lastSeen(db, now)));

/** Notes the time, and mends what a wrong clock has left behind or is about to destroy. */
const reconcile = (services: Services, columns: readonly TimedColumn[]): Promise<ClockNote> =>
  transact(services, null, async (tx) => {
    const { db, now } = tx;
    await lock(tx, 'clock');
    const before = await lastSeen(db, now);
    const note = noteAt(now, before);
    const leaptAhead = now > later(before.seenAt, LEAP_MS);
    // A leap into the past that nothing bears out is more likely a dead battery than a correction.
    const wasSetBack = now < later(before.seenAt, -SKEW_MS) && note.leap?.to !== now;

    for (const { table, column, aheadMs, kind, isEpochMs } of columns) {
      const stored = (instant: string) => (isEpochMs ? Date.parse(instant) : instant);
      const set = (value: string | null, where: RawBuilder<unknown>) =>
        sql`update ${sql.table(table)} set ${sql.ref(column)} = ${value && stored(value)} where ${where}`.execute(
          db,
        );
      const furthest = later(now, aheadMs);
      const isTooFar = sql`${sql.ref(column)} > ${stored(later(furthest, SKEW_MS))}`;
      if (kind === 'brief') await set(now, isTooFar);
      else if (wasSetBack) await set(kind === 'done' ? null : furthest, isTooFar);
      else if (leaptAhead && kind === 'lease') await set(furthest, sql`true`);
    }
    await writeNote(db, 'clock', note);
    if (leaptAhead || now < later(before.seenAt, -SKEW_MS))
      services.log.warn({ lastSeenAt: before.seenAt, now }, "The server's clock has jumped. Is it right?");
    return note;
  });

export function watchClock(services: Services, columns: readonly TimedColumn[]) {
  let checkedAt: string | undefined;
  let mending: Promise<unknown> | undefined;
  const hasJumped = () => !checkedAt || distance(services.clock.now(), checkedAt) > SKEW_MS;

  /** Whether the clock can be believed. To be called each minute. */
  async function check(): Promise<boolean> {
    const noted = reconcile(services, columns);
    // No request waits for a routine check, which may itself wait for an import. After a jump it goes on
    // whatever came of the check: it may need only to read, on a full disk.
    if (hasJumped()) mending = noted.catch(() => {});
    checkedAt = services.clock.now();
    return !isInDoubt(await noted);
  }

  return {
    check,
    /** For each request, so that none is judged by a clock that has jumped since the last check. */
    async catchUp(): Promise<void> {
      if (hasJumped()) check().catch(() => {});
      await mending;
    },
  };
}
