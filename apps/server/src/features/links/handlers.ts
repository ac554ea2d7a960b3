import { linkEndpoints, normaliseLinkCode } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { Refusal } from '../../platform/errors';
import { throwIfRefusal } from '../../platform/transaction';
import { lockStudents } from '../students/records/changes';
import { beginAttempt } from './attempts';
import { studentsNumbered } from './blocks';
import { validCode } from './codes';
import { addGuardian, removeGuardian } from './guardians';

export const linkHandlers: HandlersFor<typeof linkEndpoints> = {
  linkStudent: ({ caller, input, write }) =>
    write(async (tx) => {
      // Under the lock, a code that an unlink is replacing right now no longer matches.
      await lockStudents(
        tx,
        (await studentsNumbered(tx, input.studentNo)).map(({ id }) => id),
      );
      const attempt = await beginAttempt(tx, caller.id, input.studentNo);
      const student = (await studentsNumbered(tx, input.studentNo)).find(
        (numbered) => validCode(tx, numbered)?.linkCode === normaliseLinkCode(input.code),
      );
      if (!student) return attempt.fail();
      if (student.id === caller.studentId) throw new Refusal('own_student_account');

      if (await addGuardian(tx, student, caller.id, input.relation)) await attempt.succeed();
      return { studentId: student.id, student };
    }).then(throwIfRefusal),

  unlinkGuardian: ({ input, write }) => write((tx) => removeGuardian(tx, input.studentId, input.userId)),
};
