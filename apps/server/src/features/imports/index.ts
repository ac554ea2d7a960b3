import { IMPORT_PREVIEW_ROWS, importEndpoints, type ImportSummary } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { ledgerSpreadsheet, rosterSpreadsheet } from './exports';
import { importGrades } from './grades';
import { refuseBadRows } from './remarks';
import { importRoster } from './roster';

/** A preview shows its faults, and a real import is refused for them. */
function answer<T extends ImportSummary>(result: T, dryRun = false): T {
  if (!dryRun) refuseBadRows(result, IMPORT_PREVIEW_ROWS);
  const shortened = Object.entries(result).map(([key, value]) => [
    key,
    Array.isArray(value) ? value.slice(0, IMPORT_PREVIEW_ROWS) : value,
  ]);
  return Object.fromEntries(shortened) as T;
}

export const importHandlers: HandlersFor<typeof importEndpoints> = {
  importStudents: async ({ services, file, input, caller }) =>
    answer(await importRoster(services, file, { ...input, caller }), input.dryRun),
  importGrades: async ({ services, file, input, caller }) =>
    answer(await importGrades(services, file, { ...input, caller }), input.dryRun),
  exportStudents: (call) => rosterSpreadsheet(call, call.input),
  exportGrades: (call) => ledgerSpreadsheet(call, call.input),
};
