import type { ErrorTable } from '../../core/errors';

export const moneyErrors = {} as const satisfies ErrorTable;

export const moneyEndpoints = {};
