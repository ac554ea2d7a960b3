import { staffEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { listClinicVisits } from './clinic';
import { gateHandlers } from './gate';
import { listGroupActivities, listParticipants } from './groupActivities';
import { journalHandlers } from './journals';
import { loanHandlers } from './loans';
import { mentoringHandlers } from './mentoring';
import { listDeskPermits } from './permitDesk';
import { listReciters } from './reciters';
import { getRollSheet } from './rollSheet';
import { getScoreSheet } from './scoreSheet';

export const staffHandlers: HandlersFor<typeof staffEndpoints> = {
  getRollSheet,
  listReciters,
  getScoreSheet,
  listParticipants,
  listGroupActivities,
  listDeskPermits,
  listClinicVisits,
  ...journalHandlers,
  ...mentoringHandlers,
  ...gateHandlers,
  ...loanHandlers,
};
