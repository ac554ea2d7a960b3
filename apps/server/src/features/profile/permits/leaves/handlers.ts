import type { leaveEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../../access/handlers';
import { peopleOf, planLeave, previewOf } from './plan';
import { getLeave, listLeaves } from './queries';
import { cancelLeave, correctedTerms, correctLeave, grantLeave, sameLeave } from './writes';

export const leaveHandlers: HandlersFor<typeof leaveEndpoints> = {
  async previewLeave(call) {
    const { id, ...asked } = call.input;
    const { stored, terms } = id
      ? await correctedTerms(call.db, { id, ...asked })
      : { stored: await sameLeave(call.db, asked), terms: asked };
    return previewOf(await planLeave(call, await peopleOf(call, terms, stored), terms, stored));
  },
  grantLeave: ({ input, write }) => write((tx) => grantLeave(tx, input)),
  correctLeave: ({ input, write }) => write((tx) => correctLeave(tx, input)),
  cancelLeave: ({ input, write }) => write((tx) => cancelLeave(tx, input)),
  listLeaves,
  getLeave,
};
