import { type invitationEndpoints, LINK_CODE_LENGTH, limits } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { requireStudents } from '../../../access/students';
import { audit } from '../../../platform/audit';
import { pageOfList } from '../../../platform/db/paging';
import { Refusal } from '../../../platform/errors';
import { lockStudents } from '../../students/records/changes';
import { codesToSend } from '../codes';
import { guardiansOf } from '../guardians';
import { readFamilies } from './families';
import { costOf, dueInvitations, inClass, sendInvitations } from './sending';
import { invitationText } from './wording';

const BLANK_CODE = 'X'.repeat(LINK_CODE_LENGTH);

export const invitationHandlers: HandlersFor<typeof invitationEndpoints> = {
  async getInvitations(call) {
    const { input, school, services } = call;
    const families = await readFamilies(call);
    const students = { linked: 0, sent: 0, waiting: 0, failed: 0, unsent: 0, noNumber: 0 };
    for (const { stage } of inClass(families, input.class)) students[stage]++;
    const texts = new Map(
      dueInvitations(call, families, { ...input, remind: true }).map(({ phone, children }) => {
        const blanked = children.map(({ name, studentNo }) => ({ name, studentNo, code: BLANK_CODE }));
        return [phone, invitationText(school.name, blanked, services.webAddress)];
      }),
    );
    const withReminders = [...texts.values()];
    const due = dueInvitations(call, families, input).flatMap(({ phone }) => texts.get(phone) ?? []);
    return {
      students,
      due: costOf(due),
      withReminders: costOf(withReminders),
      sample: due[0] ?? withReminders[0] ?? null,
      hasLinks: Boolean(services.webAddress),
    };
  },

  async listInvitedStudents(call) {
    const { input } = call;
    const families = inClass(await readFamilies(call), input.class);
    const atStage = families.filter(({ stage }) => !input.stage || stage === input.stage);
    return pageOfList(atStage, ['name', 'id'], input, 'asc');
  },

  sendInvitations: ({ input, services, write }) => write((tx) => sendInvitations(tx, services, input)),

  shareLink: ({ caller, input, services, write }) =>
    write(async (tx) => {
      const studentIds = [...new Set(input.studentIds)];
      // Under the lock, a guardian who is being unlinked right now can't read the code that replaces hers.
      await lockStudents(tx, studentIds);
      await requireStudents({ ...tx, caller }, studentIds, 'shareLink');
      for (const studentId of studentIds)
        if ((await guardiansOf(tx.db, studentId)).length >= limits.guardiansPerStudent)
          throw new Refusal('too_many_guardians', { studentId });
      const students = await codesToSend(tx, studentIds);
      await audit(
        tx,
        studentIds.map((studentId) => ({ action: 'link.shared', studentId })),
      );
      return { webAddress: services.webAddress ?? null, students };
    }),
};
