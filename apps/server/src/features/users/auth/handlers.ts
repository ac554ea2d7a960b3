import { authEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { refuseReviewAccount } from '../../../access/reviewAccount';
import { audit } from '../../../platform/audit';
import { mapPage, readPage } from '../../../platform/db/paging';
import { found, Refusal } from '../../../platform/errors';
import { throwIfRefusal } from '../../../platform/transaction';
import { findOrAddUser, readUser } from '../accounts';
import { liftCodeBlock, selectCodeBlocks } from './codeBlocks';
import { setFirstPin } from './firstPin';
import { sendCode, spendCode } from './oneTimeCodes';
import { hashPin, issuePinToken, replacePin, withPin } from './pins';
import { endOtherSignIns, endSignIns, rotateTokens, startSignIn, unlockSignIn } from './signIns';
import { signInEndedBy, withSignOutToken } from './signOutTokens';

export const authHandlers: HandlersFor<typeof authEndpoints> = {
  requestCode: ({ services, input, request }) => sendCode(services, input.phone, request.ip),

  verifyCode: ({ services, input: { phone, code, device }, request, write }) =>
    write(async (tx) => {
      const refusal = await spendCode(services, tx, { phone, code, address: request.ip });
      if (refusal) return refusal;
      const user = await findOrAddUser(tx, phone);
      return {
        ...withSignOutToken(services, await startSignIn(tx, user.id, device)),
        userId: user.id,
        hasPin: user.pinHash !== null,
        hasName: user.name !== '',
        needsResetCode: user.pinResetAt !== null,
        language: user.language,
      };
    }).then(throwIfRefusal),

  refreshTokens: async (call) =>
    withSignOutToken(call.services, await rotateTokens(call, call.input.refreshToken)),

  setFirstPin: ({ services, caller, input }) => setFirstPin(services, caller, input),

  checkPin: ({ services, caller, input }) =>
    withPin(services, caller, input.pin, 'access', async (tx) => {
      await unlockSignIn(tx, caller.signInId);
      return { pinToken: await issuePinToken(tx, caller.signInId) };
    }),

  async changePin({ services, db, caller, input: { oldPin, newPin, code }, request, write }) {
    if (newPin === oldPin) throw new Refusal('pin_unchanged');
    // The next reviewer would be shut out.
    await refuseReviewAccount(db, caller.id);
    await withPin(services, caller, oldPin, 'shutOut', async (tx) => {
      const phone = found((await readUser(tx.db, caller.id)).phone);
      return spendCode(services, tx, { phone, code, address: request.ip });
    });
    const pinHash = await hashPin(services, newPin);
    await write((tx) => replacePin(tx, caller, pinHash));
  },

  signOut: ({ caller, write }) => write((tx) => endSignIns(tx, 'id', caller.signInId)),

  async endSignIn({ services, input, write }) {
    const signInId = signInEndedBy(services, input.signOutToken);
    if (!signInId) throw new Refusal('not_found');
    await write((tx) => endSignIns(tx, 'id', signInId));
  },

  async listOtherSignIns({ db, caller, input }) {
    const query = db
      .selectFrom('signIns')
      .select(['id', 'device', 'startedAt', 'unlocked'])
      .where('userId', '=', caller.id)
      .where('id', '<>', caller.signInId);
    return mapPage(await readPage(query, ['id'], input), (row) => ({
      ...row,
      isUnlocked: row.unlocked === 1,
    }));
  },

  endOtherSignIns: ({ services, caller, input }) =>
    withPin(services, caller, input.pin, 'shutOut', async (tx) => {
      const count = await endOtherSignIns(tx, caller, input.id);
      if (count) await audit(tx, { action: 'user.signed_out', userId: caller.id, detail: { count } });
    }),

  listCodeBlocks: (call) =>
    readPage(
      selectCodeBlocks(call).selectAll('codeBlocks').select('users.name'),
      ['codeBlocks.kind', 'codeBlocks.id'],
      call.input,
      'asc',
    ),

  liftCodeBlock: ({ input, write }) => write((tx) => liftCodeBlock(tx, 'id', input.id)),
};
