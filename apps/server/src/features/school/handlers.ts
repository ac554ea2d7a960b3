import { schoolEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { changeFlag, changeSettings } from './settings';

export const schoolHandlers: HandlersFor<typeof schoolEndpoints> = {
  health: async ({ school, isDemo }) => ({ status: 'ok', schoolName: school.name, isDemo }),
  updateSchool: ({ input, write }) => write((work) => changeSettings(work, input)),
  setFlag: ({ input, write }) => write((work) => changeFlag(work, input)),
};
