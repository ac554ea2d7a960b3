import { LINK_CODE_ALPHABET } from '@pesantren/contract';
import { hash, randomBytes, randomInt } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids sort by creation, which keeps indexes compact and breaks ties in lists. */
export const newId = (): string => v7();

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are stored hashed, so that a copy of the database signs nobody in. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Random characters that a person can copy from paper. */
export const readableCode = (length: number): string =>
  Array.from({ length }, () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)]).join('');
