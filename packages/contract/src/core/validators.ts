import * as libraries from './ruleLibraries';

/** The libraries that check a value. The server and the phones have them from the start. */
export const validators = () => libraries;

/** The web version must await this before it calls `validate` or `normalisePhone`. */
export async function loadValidators(): Promise<void> {}
