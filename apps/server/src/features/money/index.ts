import { moneyEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import type { Job } from '../../platform/jobs';

export const moneyHandlers: HandlersFor<typeof moneyEndpoints> = {};

export const moneyJobs: Job[] = [];
