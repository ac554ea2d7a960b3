import { describeCall } from '@pesantren/contract';
import { useConnection } from '../stores/connection';
import { usePreferences } from '../stores/preferences';
import { isOutcomeUnknown } from './callError';
import { exchange } from './transport';

/** Tells the server of the sign-outs that it has not heard of. Repeating one is harmless. */
export async function sendSignOuts(): Promise<void> {
  for (const signOutToken of usePreferences.getState().unsentSignOuts) {
    const failure = await exchange(describeCall('endSignIn', { signOutToken })).catch(
      (error: unknown) => error,
    );
    if (isOutcomeUnknown(failure)) return;
    usePreferences.setState(({ unsentSignOuts }) => ({
      unsentSignOuts: unsentSignOuts.filter((token) => token !== signOutToken),
    }));
  }
}

export function queueSignOut(signOutToken: string): void {
  usePreferences.setState(({ unsentSignOuts }) => ({ unsentSignOuts: [...unsentSignOuts, signOutToken] }));
  void sendSignOuts();
}

useConnection.subscribe(({ isOnline }, before) => {
  if (isOnline && !before.isOnline) void sendSignOuts();
});
