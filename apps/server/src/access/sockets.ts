import { inBatches } from '../platform/db/batches';
import { Refusal } from '../platform/errors';
import { requireServedApp } from '../platform/http/appVersion';
import { logFailure } from '../platform/logging';
import type { SocketAccess } from '../platform/realtime';
import type { Services } from '../platform/services';
import { authenticate } from './caller';

export const socketAccess = (services: Services): SocketAccess => ({
  async authenticate(accessToken, appVersion) {
    requireServedApp(appVersion);
    const { caller } = await authenticate(services, accessToken);
    if (!caller.unlocked) throw new Refusal('pin_required');
    return { userId: caller.id, signInId: caller.signInId };
  },
  findSignIns: (by, values) =>
    inBatches(values, (batch) =>
      services.db.selectFrom('signIns').select(['id', 'userId']).where(by, 'in', batch).execute(),
    ),
  onFailure: (error) => logFailure(services.log, 'socket events', error),
});
