import { attendanceEndpoints, monthOf } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { requireStudents } from '../../../access/students';
import { removeMark, saveMarks } from './marks';
import { attendanceMonthOf } from './queries';
import { getRollSheet } from './rollSheet';

export const attendanceHandlers: HandlersFor<typeof attendanceEndpoints> = {
  getAttendance: (call) => attendanceMonthOf(call, call.student, call.input.month ?? monthOf(call.today)),

  async markAttendance(call) {
    const { marks } = call.input;
    const studentOf = await requireStudents(
      call,
      marks.map(({ studentId }) => studentId),
      'writeAttendance',
    );
    return { changed: await call.write((tx) => saveMarks(tx, marks, (id) => studentOf(id).class)) };
  },

  removeMark: ({ caller, input, write }) => write((tx) => removeMark(tx, caller, input)),

  getRollSheet,
};
