import { hashToken } from '../../../platform/ids';
import type { Services } from '../../../platform/services';
import { keyedHash } from './keyedHash';

/** It ends one sign-in and can do nothing else, so a phone that signed out without signal may keep it. */
const signOutTokenOf = (services: Services, signInId: string): string =>
  `${signInId}.${keyedHash(services, `sign-out:${signInId}`)}`;

export const withSignOutToken = <T extends { signInId: string }>(services: Services, tokens: T) => ({
  ...tokens,
  signOutToken: signOutTokenOf(services, tokens.signInId),
});

/** The sign-in that a token ends, if the token is ours. */
export function signInEndedBy(services: Services, token: string): string | undefined {
  const [signInId = ''] = token.split('.');
  // Compared by their hashes, so that the time taken tells nothing about the right one.
  return hashToken(token) === hashToken(signOutTokenOf(services, signInId)) ? signInId : undefined;
}
