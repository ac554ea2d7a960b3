import { attendanceEndpoints, monthOf } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { removeMark, saveMarks } from './marks';
import { attendanceMonthOf } from './queries';
import { getRollSheet } from './rollSheet';

export const attendanceHandlers: HandlersFor<typeof attendanceEndpoints> = {
  getAttendance: (call) => attendanceMonthOf(call, call.student, call.input.month ?? monthOf(call.today)),

  markAttendance: async ({ caller, input, write }) => ({
    changed: await write((tx) => saveMarks(tx, caller, input.marks)),
  }),

  removeMark: ({ caller, input, write }) => write((tx) => removeMark(tx, caller, input)),

  getRollSheet,
};
