import { meEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { throwIfRefusal } from '../../platform/transaction';
import { teachingOf } from '../students/members';
import { ownStudents } from '../students/queries';
import { lockUser, ownRenameRefusal, readUser, renameUser } from './accounts';
import { setFamilyPhone } from './people/familyPhone';

export const meHandlers: HandlersFor<typeof meEndpoints> = {
  async getMe(call) {
    const { db, caller, school, flags, isDemo, reply, now } = call;
    // The app corrects its own clock by this.
    reply.header('x-now', now);
    const user = await readUser(db, caller.id);
    return {
      ...user,
      phone: user.phone ?? '',
      roles: caller.roles,
      urgentTexts: user.urgentTexts === 1,
      students: await ownStudents(db, caller),
      ...(await teachingOf(call)),
      school,
      flags,
      isDemo,
    };
  },

  updateMe: ({ caller, input: { name, language, urgentTexts, familyPhone }, write }) =>
    write(async (tx) => {
      if (familyPhone !== undefined) await setFamilyPhone(tx, await lockUser(tx, caller.id), familyPhone);
      if (name) {
        // Not the caller's status, which an approval may have overtaken.
        throwIfRefusal(ownRenameRefusal(await lockUser(tx, caller.id)));
        await renameUser(tx, caller.id, name);
      }
      if (language) await tx.db.updateTable('users').set({ language }).where('id', '=', caller.id).execute();
      if (urgentTexts !== undefined)
        await tx.db
          .updateTable('users')
          .set({ urgentTexts: urgentTexts ? 1 : 0 })
          .where('id', '=', caller.id)
          .execute();
    }),
};
