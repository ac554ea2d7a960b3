import { importEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';

export const importHandlers: HandlersFor<typeof importEndpoints> = {};
