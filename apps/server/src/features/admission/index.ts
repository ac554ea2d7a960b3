import { admissionEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import type { Job } from '../../platform/jobs';
import { donationHandlers } from '../donations/handlers';
import { identityHandlers } from '../identity/handlers';
import { dropUnsubmittedPhotos } from '../identity/photos';
import { applyingHandlers } from './applying';
import { periodHandlers } from './periods';
import { selectionHandlers } from './selection';

export const admissionHandlers: HandlersFor<typeof admissionEndpoints> = {
  ...identityHandlers,
  ...periodHandlers,
  ...applyingHandlers,
  ...selectionHandlers,
  ...donationHandlers,
};

export const admissionJobs: Job[] = [dropUnsubmittedPhotos];
