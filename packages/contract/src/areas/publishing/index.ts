import type { ErrorTable } from '../../core/errors';

export const publishingErrors = {} as const satisfies ErrorTable;

export const publishingEndpoints = {};
