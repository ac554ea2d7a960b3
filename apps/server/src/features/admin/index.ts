import { adminEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { deletionHandlers } from './deletion';
import { newsHandlers } from './news';
import { oversightHandlers } from './oversight';
import { rosterEditingHandlers } from './roster';
import { userHandlers } from './users';

export const adminHandlers: HandlersFor<typeof adminEndpoints> = {
  ...rosterEditingHandlers,
  ...userHandlers,
  ...newsHandlers,
  ...oversightHandlers,
  ...deletionHandlers,
};
