import { linkEndpoints, normaliseLinkCode } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { Refusal } from '../../platform/errors';
import { unlessRefused } from '../../platform/work';
import { beginAttempt } from './attempts';
import { addGuardian, removeGuardian } from './guardians';

export const linkHandlers: HandlersFor<typeof linkEndpoints> = {
  linkStudent: ({ caller, input, write }) =>
    write(async (work) => {
      const attempt = await beginAttempt(work, caller.id, input.studentNo);
      // An update takes the row's lock, so a code that an unlink is replacing right now no longer matches.
      const student = await work.db
        .updateTable('students')
        .set({ studentNo: input.studentNo })
        .where('studentNo', '=', input.studentNo)
        .where('linkCode', '=', normaliseLinkCode(input.code))
        .where('linkCodeExpiresAt', '>', work.now)
        .returningAll()
        .executeTakeFirst();
      if (!student) return attempt.fail();
      if (student.id === caller.studentId) throw new Refusal('own_student_account');

      if (await addGuardian(work, student, caller.id, input.relation)) await attempt.succeed();
      return { studentId: student.id, student };
    }).then(unlessRefused),

  unlinkGuardian: ({ input, write }) => write((work) => removeGuardian(work, input.studentId, input.userId)),
};
