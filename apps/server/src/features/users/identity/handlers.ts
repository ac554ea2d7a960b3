import { identityEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { readPage } from '../../../platform/db/paging';
import { found } from '../../../platform/errors';
import { readStoredFile } from '../../../platform/files';
import { cleanPhoto } from '../../../platform/photos';
import {
  decideIdentity,
  lockUnverifiedUser,
  lockWaitingClaim,
  readWaitingClaim,
  selectWaitingClaims,
  submitClaim,
} from './claims';
import { maskIdNumber, openIdNumber, sealIdNumber } from './idNumbers';
import { photoOf, replacePhoto } from './photos';

export const identityHandlers: HandlersFor<typeof identityEndpoints> = {
  async getIdentity({ db, caller, services }) {
    const claim = await db
      .selectFrom('identityClaims')
      .selectAll()
      .where('userId', '=', caller.id)
      .executeTakeFirst();
    return {
      status: caller.identityStatus,
      maskedNumber: claim?.sealedNumber
        ? maskIdNumber(openIdNumber(services.secrets, claim.sealedNumber))
        : null,
      submittedAt: claim?.submittedAt ?? null,
      reason: claim?.reason ?? '',
    };
  },

  async uploadIdentityPhoto({ caller, file, write }) {
    const photo = await cleanPhoto(file);
    await write(async (tx) => {
      await lockUnverifiedUser(tx, caller.id);
      await replacePhoto(tx, caller.id, photo);
    });
  },

  submitIdentity: ({ caller, input: { card, idNumber }, services, write }) =>
    write((tx) => submitClaim(tx, caller.id, { card, ...sealIdNumber(services.secrets, idNumber) })),

  listIdentityClaims: ({ db, input }) =>
    readPage(selectWaitingClaims(db), ['identityClaims.id'], input, 'asc'),

  async getIdentityClaim({ db, input, services }) {
    const claim = await readWaitingClaim(db, input.id);
    const approved = await db
      .selectFrom('identityClaims')
      .select('id')
      .where('numberHash', '=', claim.numberHash)
      .where('decidedAt', 'is not', null)
      .executeTakeFirst();
    return {
      ...claim,
      idNumber: openIdNumber(services.secrets, claim.sealedNumber),
      isNumberInUse: Boolean(approved),
    };
  },

  async getIdentityPhoto({ db, input }) {
    const { userId } = await readWaitingClaim(db, input.id);
    const { fileId } = found(await photoOf(db, userId).executeTakeFirst());
    return readStoredFile(db, fileId, 'identity.jpg');
  },

  approveIdentity: ({ input, write }) =>
    write(async (tx) => decideIdentity(tx, await lockWaitingClaim(tx, input.id), 'verified')),

  rejectIdentity: ({ input, write }) =>
    write(async (tx) => decideIdentity(tx, await lockWaitingClaim(tx, input.id), 'rejected', input.reason)),
};
