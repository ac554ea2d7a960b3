import { eraseStoredResults } from '../platform/idempotency';
import { eraseApplications } from './admission/forms';
import { eraseQuestions } from './islamic/questions';
import { eraseLinkFailures } from './links/blocks';
import { eraseTexts } from './messages/retention';
import { eraseMoneyTraces } from './money/erase';
import { eraseCodeBlock } from './users/auth/codeBlocks';
import { eraseInbox, eraseLinks, type Eraser, eraseSignIns } from './users/deletion/erasers';
import { eraseMentions } from './users/deletion/mentions';
import { eraseIdentity } from './users/identity/claims';

/** Run in this order, in one transaction. A feature that stores personal data adds its own at the top. */
export const erasers: Eraser[] = [
  eraseTexts,
  eraseLinkFailures,
  eraseQuestions,
  eraseIdentity,
  eraseApplications,
  eraseMoneyTraces,
  eraseMentions,
  eraseStoredResults,
  eraseLinks,
  eraseSignIns,
  eraseCodeBlock,
  // Last, since the others may send notices.
  eraseInbox,
];
