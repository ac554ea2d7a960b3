import type { ErrorTable } from '../../core/errors';
import { linkDeskEndpoints } from './linkDesk';
import { reportCardEndpoints } from './reportCards';

export * from './linkDesk';
export * from './reportCards';

export const publishingErrors = {
  no_students: [422, 'No enrolled student matches. Check the name of the class.'],
  unknown_phone: [422, 'No account has this number.'],
  nothing_to_report: [422, 'Nothing is recorded for this student in this term.'],
} as const satisfies ErrorTable;

export const publishingEndpoints = { ...linkDeskEndpoints, ...reportCardEndpoints };
