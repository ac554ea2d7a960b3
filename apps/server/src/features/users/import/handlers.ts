import type { staffImportEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { importReply } from '../../students/import/remarks';
import { staffSpreadsheet } from './export';
import { importStaff } from './staff';

export const staffImportHandlers: HandlersFor<typeof staffImportEndpoints> = {
  importStaff: async ({ services, file, input, caller }) =>
    importReply(await importStaff(services, file, { ...input, caller }), input.dryRun),
  exportStaff: staffSpreadsheet,
};
