import { pino } from 'pino';
import { paymentPurposes } from './features';
import { localGateway } from './features/money/gateway/localGateway';
import { turnDayForRequest } from './features/students/history/turnDay';
import { migrations } from './migrations';
import { systemClock } from './platform/clock';
import { migrate } from './platform/db/migrate';
import { type DatabaseLocation, openDatabase } from './platform/db/open';
import { Realtime } from './platform/realtime';
import type { Services } from './platform/services';

type Parts = Pick<Services, 'secrets' | 'otpSender'> & Partial<Services>;

/** Opens and migrates the database, and fills in the parts that were not given. */
export async function assembleServices(
  location: DatabaseLocation,
  parts: Parts,
  beforeUpgrade?: () => Promise<void>,
): Promise<Services> {
  const database = openDatabase(location);
  try {
    await migrate(database, migrations, beforeUpgrade);
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
  return {
    ...database,
    clock: systemClock,
    realtime: new Realtime(),
    log: pino(process.stderr),
    paymentGateway: localGateway(parts.secrets),
    paymentPurposes,
    turnDay: turnDayForRequest,
    ...parts,
  };
}
