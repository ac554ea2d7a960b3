import { meEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { Refusal } from '../../platform/errors';
import { teachingOf } from '../students/members';
import { ownStudents } from '../students/queries';
import { readUser, renameUser } from './accounts';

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
      students: await ownStudents(db, caller),
      ...(await teachingOf(call)),
      school,
      flags,
      isDemo,
    };
  },

  updateMe: ({ caller, input: { name, language }, write }) =>
    write(async (tx) => {
      if (name && caller.identityStatus === 'verified') throw new Refusal('name_verified');
      if (name) await renameUser(tx, caller.id, name);
      if (language) await tx.db.updateTable('users').set({ language }).where('id', '=', caller.id).execute();
    }),
};
