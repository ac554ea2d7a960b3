import type { Row } from '../../platform/db/tables';
import { eraseStoredResults } from '../../platform/resends';
import type { Work } from '../../platform/work';
import { eraseApplications } from '../admission/forms';
import { endSessions } from '../auth/sessions';
import { eraseIdentity } from '../identity/claims';
import { eraseQuestions } from '../islamic/questions';
import { removeGuardian } from '../links/guardians';
import { eraseMoneyTraces } from '../money/erase';
import { eraseMentions } from './mentions';

/**
 * Removes what one feature holds about a user whose deletion request is being completed. `user` still has
 * its name and phone. The row itself stays, blanked, so records may go on referring to its id.
 */
export type Eraser = (work: Work, user: Row<'users'>) => Promise<void>;

const eraseLinks: Eraser = async (work, { id }) => {
  const links = await work.db
    .selectFrom('guardianLinks')
    .select('studentId')
    .where('userId', '=', id)
    .execute();
  for (const { studentId } of links) await removeGuardian(work, studentId, id);
  await work.db.deleteFrom('assignments').where('userId', '=', id).execute();
};

const eraseSignIns: Eraser = async (work, { id, phone }) => {
  await endSessions(work, 'userId', id);
  await work.db.deleteFrom('oneTimeCodes').where('phone', '=', phone).execute();
};

const eraseInbox: Eraser = async ({ db }, { id }) => {
  await db.deleteFrom('notices').where('userId', '=', id).execute();
};

/** Run in this order, in one transaction. A feature that stores personal data adds its own at the top. */
export const erasers: Eraser[] = [
  eraseQuestions,
  eraseIdentity,
  eraseApplications,
  eraseMoneyTraces,
  eraseMentions,
  eraseStoredResults,
  eraseLinks,
  eraseSignIns,
  // Last, since the others may send notices.
  eraseInbox,
];
