import { clinicEndpoints } from './clinic';
import { gateEndpoints } from './gate';
import { journalEndpoints } from './journals';
import { loanEndpoints } from './loans';
import { mentoringEndpoints } from './mentoring';
import { permitDeskEndpoints } from './permitDesk';
import { groupSheetEndpoints } from './sheets';

export * from './clinic';
export * from './gate';
export * from './journals';
export * from './loans';
export * from './mentoring';
export * from './permitDesk';
export * from './sheets';

export const staffEndpoints = {
  ...groupSheetEndpoints,
  ...journalEndpoints,
  ...mentoringEndpoints,
  ...permitDeskEndpoints,
  ...clinicEndpoints,
  ...gateEndpoints,
  ...loanEndpoints,
};
