import type { ErrorTable } from '../../core/errors';

export const islamicErrors = {} as const satisfies ErrorTable;

export const islamicEndpoints = {};
