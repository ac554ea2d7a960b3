import { islamicEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';

export const islamicHandlers: HandlersFor<typeof islamicEndpoints> = {};
