import { DAY_MS, enrolledStatuses, type GateList, later } from '@pesantren/contract';
import type { Db } from '../../../../platform/db/tables';
import type { RequestContext } from '../../../../platform/services';
import { isLeaversPermit } from '../../attendance/spells/leavers';

/** How far ahead a gate without signal knows its permits, and how long a return stays in the list. */
const REACH_MS = 3 * DAY_MS;

const studentColumns = [
  'students.id as studentId',
  'students.name',
  'students.studentNo',
  'students.class',
  'students.dorm',
  'students.room',
] as const;

const readPermits = (context: RequestContext, since: string) =>
  context.db
    .selectFrom('permits')
    .innerJoin('students', 'students.id', 'permits.studentId')
    .select([
      ...studentColumns,
      'permits.id as permitId',
      'from',
      'to',
      'collectedBy',
      'leftAt',
      'returnedAt',
    ])
    .select((eb) => {
      const entries = eb
        .selectFrom('securityLogs as e')
        .select((entry) => entry.fn.min('e.id').as('id'))
        .whereRef('e.studentId', '=', 'permits.studentId')
        .whereRef('e.permitId', '=', 'permits.id');
      return [
        entries.where('direction', '=', 'out').whereRef('e.at', '=', 'leftAt').as('exitId'),
        entries.where('direction', '=', 'in').whereRef('e.at', '=', 'returnedAt').as('backId'),
      ];
    })
    .where('students.status', 'in', enrolledStatuses)
    .where((eb) =>
      eb.or([
        eb('permits.status', '=', 'approved')
          .and('to', '>=', context.now)
          .and('from', '<', later(context.now, REACH_MS)),
        // A leaver is listed until the deadline, since one who goes on from IX to X does come back.
        eb('permits.status', '=', 'out').and(
          eb('to', '>=', context.now).or(eb.not(isLeaversPermit(context))),
        ),
        eb('permits.status', '=', 'returned').and('to', '>=', since).and('returnedAt', '>=', since),
        eb('permits.status', '=', 'late').and('returnedAt', '>=', since),
      ]),
    )
    .orderBy('from')
    .execute();

const readExitsWithoutPermit = (db: Db, now: string, since: string) =>
  db
    .selectFrom('spells as s')
    .innerJoin('securityLogs as exit', 'exit.id', 's.recordId')
    .innerJoin('students', 'students.id', 's.studentId')
    .select([...studentColumns, 'exit.id as exitId', 'exit.at as leftAt', 's.to as returnedAt'])
    .select((eb) =>
      eb
        .selectFrom('securityLogs as e')
        .select((entry) => entry.fn.min('e.id').as('id'))
        .whereRef('e.studentId', '=', 's.studentId')
        .whereRef('e.at', '=', 's.to')
        .where('e.direction', '=', 'in')
        .as('backId'),
    )
    .where('s.kind', '=', 'gate')
    .where('exit.direction', '=', 'out')
    .where('students.status', 'in', enrolledStatuses)
    .where('s.to', '>=', since)
    .where((eb) => eb('s.to', '>', now).or('s.isEnded', '=', 1))
    .execute();

export async function readGateList(context: RequestContext): Promise<GateList> {
  const { db, now } = context;
  const since = later(now, -REACH_MS);
  const [permits, exits] = [await readPermits(context, since), await readExitsWithoutPermit(db, now, since)];
  const passed = (id: string | null, at: string | null) => (id && at ? { id, at } : undefined);
  const tripOf = (row: (typeof permits | typeof exits)[number]) => ({
    studentId: row.studentId,
    name: row.name,
    studentNo: row.studentNo,
    class: row.class,
    dorm: row.dorm || undefined,
    room: row.room || undefined,
    out: passed(row.exitId, row.leftAt),
    in: passed(row.backId, row.returnedAt),
  });

  const periods = new Map<string, GateList['periods'][number]>();
  for (const row of permits) {
    const { from, to, collectedBy, permitId } = row;
    const key = [from, to, collectedBy].join();
    const period = periods.get(key) ?? { from, to, collectedBy, trips: [] };
    periods.set(key, period);
    period.trips.push({ ...tripOf(row), permitId });
  }
  return { periods: [...periods.values()], withoutPermit: exits.map(tripOf) };
}
