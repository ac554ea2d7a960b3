import type { gateEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../../access/handlers';
import { readGateList } from './list';
import { addGateEntry, correctGateEntry, listGateEntries, removeGateEntry } from './log';
import { recordPassings } from './passings';

export const gateHandlers: HandlersFor<typeof gateEndpoints> = {
  getGateList: readGateList,
  recordPassings: ({ caller, input, write }) =>
    write(async (tx) => ({ leftWithoutPermit: await recordPassings(tx, caller, input.passings) })),

  listGateEntries,
  addGateEntry: ({ caller, input, write }) => write((tx) => addGateEntry(tx, caller, input)),
  correctGateEntry: ({ caller, input, write }) => write((tx) => correctGateEntry(tx, caller, input)),
  removeGateEntry: ({ caller, input, write }) => write((tx) => removeGateEntry(tx, caller, input.id)),
};
