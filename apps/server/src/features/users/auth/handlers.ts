import { authEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { found, Refusal } from '../../../platform/errors';
import { throwIfRefusal } from '../../../platform/transaction';
import { findOrAddUser, lockUser, readUser, renameUser } from '../accounts';
import { sendCode, spendCode } from './oneTimeCodes';
import { hashPin, issuePinToken, replacePin, withPin } from './pins';
import { endSignIns, rotateTokens, startSignIn, unlockSignIn } from './signIns';

export const authHandlers: HandlersFor<typeof authEndpoints> = {
  requestCode: ({ services, input, request }) => sendCode(services, input.phone, request.ip),

  verifyCode: ({ services, input, write }) =>
    write(async (tx) => {
      if (!(await spendCode(services, tx, input.phone, input.code))) return new Refusal('wrong_code');
      const user = await findOrAddUser(tx, input.phone);
      return { ...(await startSignIn(tx, user.id)), userId: user.id, hasPin: user.pinHash !== null };
    }).then(throwIfRefusal),

  refreshTokens: (call) => rotateTokens(call, call.input.refreshToken),

  async setFirstPin({ services, caller, input, write }) {
    const pinHash = await hashPin(services, input.pin);
    await write(async (tx) => {
      if ((await lockUser(tx, caller.id)).pinHash) throw new Refusal('pin_already_set');
      // After a PIN reset, a name that was checked against an ID card stays.
      if (caller.identityStatus !== 'verified') await renameUser(tx, caller.id, input.name);
      await tx.db.updateTable('users').set({ pinHash }).where('id', '=', caller.id).execute();
      await unlockSignIn(tx, caller.signInId);
    });
  },

  checkPin: ({ services, caller, input }) =>
    withPin(services, caller, input.pin, async (tx) => {
      await unlockSignIn(tx, caller.signInId);
      return { pinToken: await issuePinToken(tx, caller.signInId) };
    }),

  async changePin({ services, caller, input }) {
    const pinHash = await hashPin(services, input.newPin);
    await withPin(services, caller, input.oldPin, async (tx) => {
      const { phone } = await readUser(tx.db, caller.id);
      if (!(await spendCode(services, tx, found(phone), input.code))) return new Refusal('wrong_code');
      return replacePin(tx, caller, pinHash);
    });
  },

  signOut: ({ caller, write }) => write((tx) => endSignIns(tx, 'id', caller.signInId)),
};
