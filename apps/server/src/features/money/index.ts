import { moneyEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { billHandlers } from './bills/handlers';
import { deskActionHandlers } from './desk/actions';
import { deskExportHandlers } from './desk/exports';
import { deskListHandlers } from './desk/lists';
import { paymentHandlers } from './payments/handlers';
import { walletHandlers } from './wallet/handlers';

export const moneyHandlers: HandlersFor<typeof moneyEndpoints> = {
  ...billHandlers,
  ...paymentHandlers,
  ...walletHandlers,
  ...deskListHandlers,
  ...deskActionHandlers,
  ...deskExportHandlers,
};
