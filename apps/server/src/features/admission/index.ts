import { admissionEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { applyingHandlers } from './applying';
import { periodHandlers } from './periods';
import { selectionHandlers } from './selection';

export const admissionHandlers: HandlersFor<typeof admissionEndpoints> = {
  ...periodHandlers,
  ...applyingHandlers,
  ...selectionHandlers,
};
