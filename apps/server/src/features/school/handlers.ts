import { holidayEndpoints, schoolEndpoints, subjectEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { requireRoom } from '../../platform/health';
import { addHoliday, correctHoliday, removeHoliday } from './holidays';
import { changeFlag, changeSettings, setPassMarks } from './settings';
import { addSubjects, updateSubject } from './subjects';

export const schoolHandlers: HandlersFor<
  typeof schoolEndpoints & typeof holidayEndpoints & typeof subjectEndpoints
> = {
  health: async ({ services, school, isDemo }) => {
    await requireRoom(services);
    return { status: 'ok', schoolName: school.name, isDemo };
  },
  updateSchool: ({ input, write }) => write((tx) => changeSettings(tx, input)),
  setFlag: ({ input, write }) => write((tx) => changeFlag(tx, input)),
  addHoliday: ({ input, write }) => write((tx) => addHoliday(tx, input)),
  correctHoliday: ({ input, write }) => write((tx) => correctHoliday(tx, input)),
  removeHoliday: ({ input, write }) => write((tx) => removeHoliday(tx, input.id)),
  addSubjects: ({ input, write }) => write((tx) => addSubjects(tx, input)),
  updateSubject: ({ input, write }) => write((tx) => updateSubject(tx, input)),
  setPassMarks: ({ input, write }) => write((tx) => setPassMarks(tx, input)),
};
