import type { islamicEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { hijriHandlers } from './hijri';
import { questionHandlers } from './questions';
import { townHandlers } from './town';
import { writingHandlers } from './writings';

export const islamicHandlers: HandlersFor<typeof islamicEndpoints> = {
  ...writingHandlers,
  ...questionHandlers,
  ...hijriHandlers,
  ...townHandlers,
};
