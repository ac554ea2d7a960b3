import { adminEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import type { Job } from '../../platform/jobs';

export const adminHandlers: HandlersFor<typeof adminEndpoints> = {};

export const adminJobs: Job[] = [];
