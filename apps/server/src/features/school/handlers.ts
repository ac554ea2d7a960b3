import { schoolEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { requireRoom } from '../../platform/health';
import { changeFlag, changeSettings } from './settings';

export const schoolHandlers: HandlersFor<typeof schoolEndpoints> = {
  health: async ({ services, school, isDemo }) => {
    await requireRoom(services);
    return { status: 'ok', schoolName: school.name, isDemo };
  },
  updateSchool: ({ input, write }) => write((tx) => changeSettings(tx, input)),
  setFlag: ({ input, write }) => write((tx) => changeFlag(tx, input)),
};
