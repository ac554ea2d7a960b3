import { admissionEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import type { Job } from '../../platform/jobs';

export const admissionHandlers: HandlersFor<typeof admissionEndpoints> = {};

export const admissionJobs: Job[] = [];
