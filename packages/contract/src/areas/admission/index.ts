import type { ErrorTable } from '../../core/errors';

export const admissionErrors = {} as const satisfies ErrorTable;

export const admissionEndpoints = {};
