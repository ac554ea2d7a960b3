import type { storeReviewEndpoints } from '@pesantren/contract';
import { randomInt } from 'node:crypto';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import { lock } from '../../../platform/db/lock';
import type { Db } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { newUser, withoutPin } from '../accounts';
import { liftCodeBlock } from '../auth/codeBlocks';
import { hashCode, sixRandomDigits } from '../auth/oneTimeCodes';
import { hashPin } from '../auth/pins';
import { lockLivingUser } from '../changes';
import { type Eraser, eraseSignIns } from '../deletion/erasers';
import { eraseUser } from '../deletion/eraseUser';

const findAccount = (db: Db) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('reviewCodeHash', 'is not', null)
    .$narrowType<{ phone: string }>()
    .executeTakeFirst();

/** Always a new row, so that no account with a past becomes the reviewers'. */
async function addAccount({ db, now }: Transaction) {
  // Toll-free numbers take no text messages, so this one is nobody's phone.
  const phone = `+62800${randomInt(1_000_000, 10_000_000)}`;
  const user = { ...newUser(phone, now), phone, name: 'Store Reviewer', language: 'en' as const };
  await db.insertInto('users').values(user).execute();
  return user;
}

export const storeReviewHandlers = (
  erasers: readonly Eraser[],
): HandlersFor<typeof storeReviewEndpoints> => ({
  getReviewAccount: async ({ db }) => ({ account: (await findAccount(db)) ?? null }),

  async issueReviewAccount({ services, write }) {
    const [code, pin] = [sixRandomDigits(), sixRandomDigits()];
    const pinHash = await hashPin(services, pin);
    return write(async (tx) => {
      await lock(tx, 'review account');
      const { id, phone } = (await findAccount(tx.db)) ?? (await addAccount(tx));
      const user = await lockLivingUser(tx, id);
      await tx.db
        .updateTable('users')
        .set({ ...withoutPin, pinHash, reviewCodeHash: hashCode(services, phone, code) })
        .where('id', '=', id)
        .execute();
      await eraseSignIns(tx, user);
      await liftCodeBlock(tx, 'phone', phone);
      await audit(tx, { action: 'review_account.code_issued', userId: id });
      return { phone, code, pin };
    });
  },

  removeReviewAccount: ({ write }) =>
    write(async (tx) => {
      await lock(tx, 'review account');
      const account = await findAccount(tx.db);
      if (!account) return;
      await eraseUser(tx, await lockLivingUser(tx, account.id), erasers);
      await audit(tx, { action: 'review_account.removed', userId: account.id });
    }),
});
