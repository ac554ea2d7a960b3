import type { ErrorTable } from '../../core/errors';

export const importErrors = {} as const satisfies ErrorTable;

export const importEndpoints = {};
