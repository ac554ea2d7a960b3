import { authEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { found, Refusal } from '../../platform/errors';
import { unlessRefused } from '../../platform/work';
import { sendCode, spendCode } from './oneTimeCodes';
import { hashPin, issuePinToken, replacePin, withPin } from './pins';
import { endSessions, rotateTokens, startSession, unlockSession } from './sessions';
import { findOrAddUser, lockUser, readUser, renameUser } from './users';

export const authHandlers: HandlersFor<typeof authEndpoints> = {
  requestCode: ({ services, input, request }) => sendCode(services, input.phone, request.ip),

  verifyCode: ({ services, input, write }) =>
    write(async (work) => {
      if (!(await spendCode(services, work, input.phone, input.code))) return new Refusal('wrong_code');
      const user = await findOrAddUser(work, input.phone);
      return { ...(await startSession(work, user.id)), userId: user.id, hasPin: user.pinHash !== null };
    }).then(unlessRefused),

  refreshTokens: (call) => rotateTokens(call, call.input.refreshToken),

  async setFirstPin({ services, caller, input, write }) {
    const pinHash = await hashPin(services, input.pin);
    await write(async (work) => {
      if ((await lockUser(work, caller.id)).pinHash) throw new Refusal('pin_already_set');
      // After a PIN reset, a name that was checked against an ID card stays.
      if (caller.identityStatus !== 'verified') await renameUser(work, caller.id, input.name);
      await work.db.updateTable('users').set({ pinHash }).where('id', '=', caller.id).execute();
      await unlockSession(work, caller.sessionId);
    });
  },

  checkPin: ({ services, caller, input }) =>
    withPin(services, caller, input.pin, async (work) => {
      await unlockSession(work, caller.sessionId);
      return { pinToken: await issuePinToken(work, caller.sessionId) };
    }),

  async changePin({ services, caller, input }) {
    const pinHash = await hashPin(services, input.newPin);
    await withPin(services, caller, input.oldPin, async (work) => {
      const { phone } = await readUser(work.db, caller.id);
      if (!(await spendCode(services, work, found(phone), input.code))) return new Refusal('wrong_code');
      return replacePin(work, caller, pinHash);
    });
  },

  signOut: ({ caller, write }) => write((work) => endSessions(work, 'id', caller.sessionId)),
};
