import { moneyEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import type { Job } from '../../platform/jobs';
import { billHandlers } from './bills/handlers';
import { deskActionHandlers } from './desk/actions';
import { deskExportHandlers } from './desk/exports';
import { deskListHandlers } from './desk/lists';
import { dropOldIdempotencyKeys } from './guard';
import { paymentHandlers } from './payments/handlers';
import { expirePayments } from './payments/status';
import { walletHandlers } from './wallet/handlers';

export const moneyHandlers: HandlersFor<typeof moneyEndpoints> = {
  ...billHandlers,
  ...paymentHandlers,
  ...walletHandlers,
  ...deskListHandlers,
  ...deskActionHandlers,
  ...deskExportHandlers,
};

export const moneyJobs: Job[] = [expirePayments, dropOldIdempotencyKeys];
