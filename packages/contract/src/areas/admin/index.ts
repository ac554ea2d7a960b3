import type { ErrorTable } from '../../core/errors';

export const adminErrors = {} as const satisfies ErrorTable;

export const adminEndpoints = {};
