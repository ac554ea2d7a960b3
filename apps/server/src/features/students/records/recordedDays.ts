import type { Period } from '@pesantren/contract';
import { dateOfEpochDay, epochDay } from '../../../platform/db/epoch';
import type { Db } from '../../../platform/db/tables';

/** The first or the last day of the period that has a mark, a recitation or an activity. */
export async function recordedDay(
  db: Db,
  end: 'min' | 'max',
  { first, last }: Period,
): Promise<string | undefined> {
  // These tables are keyed by student, so one look-up each beats a scan.
  const keys = db.selectFrom('studentKeys').select('key');
  const { day, ...dates } = await db
    .selectNoFrom([
      db
        .selectFrom('attendance')
        .select((eb) => eb.fn[end]<number | null>('day').as('day'))
        .where('studentKey', 'in', keys)
        .where((eb) => eb.between('day', epochDay(first), epochDay(last)))
        .as('day'),
      db
        .selectFrom('recitations')
        .select((eb) => eb.fn[end]<string | null>('date').as('date'))
        .where('studentKey', 'in', keys)
        .where((eb) => eb.between('date', first, last))
        .as('recited'),
      db
        .selectFrom('activities')
        .select((eb) => eb.fn[end]<string | null>('date').as('date'))
        .where((eb) => eb.between('date', first, last))
        .as('active'),
    ])
    .executeTakeFirstOrThrow();
  return [...Object.values(dates), day === null ? null : dateOfEpochDay(day)]
    .filter((date) => date !== null)
    .sort()
    .at(end === 'min' ? 0 : -1);
}
