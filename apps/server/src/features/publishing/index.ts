import { publishingEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import type { Job } from '../../platform/jobs';

export const publishingHandlers: HandlersFor<typeof publishingEndpoints> = {};

export const publishingJobs: Job[] = [];
