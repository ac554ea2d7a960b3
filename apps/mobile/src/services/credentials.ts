import { describeCall, type OutputOf } from '@pesantren/contract';
import { createStore } from 'zustand';
import { CallError, codeOf } from './callError';
import { secretStore } from './secretStore';
import { type AbortableCall, exchange } from './transport';

export type Credentials = Pick<OutputOf<'verifyCode'>, 'userId' | 'accessToken' | 'refreshToken'> & {
  /** A sign-in from release 0.1.0 gets one when its tokens are next renewed. */
  signOutToken?: string;
};

/** `isRevoked` turns true when the server has ended this sign-in. */
export const credentials = createStore<{ current?: Credentials; isRevoked?: boolean }>(() => ({}));

export const storedCredentials = async () =>
  JSON.parse((await secretStore.read('credentials')) ?? 'null') as Credentials | null;

export async function keepCredentials(current: Credentials): Promise<void> {
  // Stored before use, since the first use of new tokens ends the old ones.
  await secretStore.write('credentials', JSON.stringify(current));
  credentials.setState({ current }, true);
}

export async function dropCredentials(): Promise<void> {
  credentials.setState({}, true);
  await secretStore.remove('credentials');
}

async function renew(expired: Credentials): Promise<void> {
  const isStillCurrent = () => credentials.getState().current === expired;
  // Another browser tab may have rotated the tokens already.
  const stored = await storedCredentials();
  const { refreshToken } = stored?.userId === expired.userId ? stored : expired;
  try {
    const { data } = await exchange(describeCall('refreshTokens', { refreshToken }));
    if (isStillCurrent()) await keepCredentials({ ...expired, ...(data as OutputOf<'refreshTokens'>) });
  } catch (error) {
    if (codeOf(error) === 'unauthenticated' && isStillCurrent()) credentials.setState({ isRevoked: true });
    throw error;
  }
}

let renewal: Promise<void> | undefined;

/** A slow answer for someone who has signed out since must not reach the next user's cache. */
async function exchangeAs({ userId, accessToken }: Credentials, call: AbortableCall) {
  const answer = await exchange(call, accessToken);
  if (credentials.getState().current?.userId !== userId) throw new CallError('unauthenticated', 401);
  return answer;
}

/** Sends a call as the signed-in user, and again with a new access token if that one has expired. */
export async function sendAuthenticated(call: AbortableCall) {
  const used = credentials.getState().current;
  if (!used) return exchange(call);
  try {
    return await exchangeAs(used, call);
  } catch (error) {
    if (codeOf(error) !== 'unauthenticated') throw error;
    if (credentials.getState().current === used)
      await (renewal ??= renew(used).finally(() => (renewal = undefined)));
    const renewed = credentials.getState().current;
    if (renewed?.userId !== used.userId) throw error;
    return exchangeAs(renewed, call);
  }
}
