import { adminEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { oversightHandlers } from './oversight';
import { rosterEditingHandlers } from './roster';
import { userHandlers } from './users';

export const adminHandlers: HandlersFor<typeof adminEndpoints> = {
  ...rosterEditingHandlers,
  ...userHandlers,
  ...oversightHandlers,
};
