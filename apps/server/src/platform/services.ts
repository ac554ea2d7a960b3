import { schoolDate } from '@pesantren/contract';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/open';
import type { Db } from './db/tables';
import type { Realtime } from './realtime';
import { readSchoolState, type SchoolState } from './schoolState';
import type { Secrets } from './secrets';

/** What a running school is built from. Features that need a part of their own add it to this interface. */
export interface Services extends Database {
  clock: Clock;
  secrets: Secrets;
  realtime: Realtime;
  log: Logger;
  /** Brings `rosterDay` up to today. It runs before the first request of each day. */
  turnDay(services: Services, options: { forReader: boolean }): Promise<void>;
  /** Where families reach the web version, with its last slash, if the school has said so. */
  webAddress?: string;
}

/** A database handle with the time and the school's state. Reads take this. */
export interface RequestContext extends SchoolState {
  db: Db;
  now: string;
  /** The date at the school. */
  today: string;
}

export const contextOf = (db: Db, state: SchoolState, now: string): RequestContext => ({
  db,
  ...state,
  now,
  today: schoolDate(now, state.school.timeZone),
});

export const readContext = async ({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<RequestContext> =>
  contextOf(db, await readSchoolState(db), clock.now());
