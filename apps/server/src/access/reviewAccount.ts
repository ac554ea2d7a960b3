import type { Db } from '../platform/db/tables';
import { Refusal } from '../platform/errors';

/** Strangers share the store reviewers' account, so whatever would open a student to a user checks this first. */
export async function refuseReviewAccount(db: Db, userId: string): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('reviewCodeHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user?.reviewCodeHash) throw new Refusal('review_account');
}
