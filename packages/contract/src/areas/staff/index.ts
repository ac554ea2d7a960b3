import type { ErrorTable } from '../../core/errors';

export const staffErrors = {} as const satisfies ErrorTable;

export const staffEndpoints = {};
