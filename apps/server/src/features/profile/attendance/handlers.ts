import { attendanceEndpoints, monthOf, termOf } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { removeMark, saveMarks } from './marks';
import { attendanceMonthOf } from './queries';
import { getRollSheet } from './rollSheet';
import { termAttendanceOf } from './termTotals';

export const attendanceHandlers: HandlersFor<typeof attendanceEndpoints> = {
  getAttendance: (call) => attendanceMonthOf(call, call.student, call.input.month ?? monthOf(call.today)),

  getTermAttendance: (call) =>
    termAttendanceOf(call, call.student.id, call.input.term ?? termOf(call.today, call.school)),

  markAttendance: async ({ caller, input, write }) => ({
    changed: await write((tx) => saveMarks(tx, caller, input.marks)),
  }),

  removeMark: ({ caller, input, write }) => write((tx) => removeMark(tx, caller, input)),

  getRollSheet,
};
