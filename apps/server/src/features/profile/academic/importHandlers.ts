import type { gradeImportEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { importReply } from '../../students/import/remarks';
import { importGrades } from './import';

export const gradeImportHandlers: HandlersFor<typeof gradeImportEndpoints> = {
  importGrades: async ({ services, file, input, caller }) =>
    importReply(await importGrades(services, file, { ...input, caller }), input.dryRun),
};
