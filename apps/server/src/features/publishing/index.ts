import type { Job } from '../../platform/jobs';
import { linkDeskHandlers } from '../linkDesk/handlers';
import { reportCardHandlers } from './handlers';
import { resumePublishing } from './publisher';

export const publishingHandlers = { ...linkDeskHandlers, ...reportCardHandlers };

export const publishingJobs: Job[] = [resumePublishing];
