import { importEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { rosterSpreadsheet } from './export';
import { importReply } from './remarks';
import { importRoster } from './roster';

export const importHandlers: HandlersFor<typeof importEndpoints> = {
  importStudents: async ({ services, file, input, caller }) =>
    importReply(await importRoster(services, file, { ...input, caller }), input.dryRun),
  exportStudents: (call) => rosterSpreadsheet(call, call.input),
};
