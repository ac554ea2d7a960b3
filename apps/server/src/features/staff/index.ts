import { staffEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';

export const staffHandlers: HandlersFor<typeof staffEndpoints> = {};
