import { t } from '../locales/translate';
import { useConnection } from '../stores/connection';
import { askToConfirm, useOverlays } from '../stores/overlays';
import { loadPersonalStores, resetPersonalStores } from '../stores/personal';
import { usePreferences } from '../stores/preferences';
import { useSignIn } from '../stores/signIn';
import { api } from './api';
import {
  credentials,
  type Credentials,
  dropCredentials,
  keepCredentials,
  storedCredentials,
} from './credentials';
import { fileStore } from './fileStore';
import { queryClient } from './queryCache';
import { removeStoredQueries } from './queryStorage';
import { queueSignOut, sendSignOuts } from './signOuts';
import { closeVault, openVault, wipeVault } from './vault';

async function enter(userId: string): Promise<void> {
  // A browser on plain HTTP has no cryptography. The app then works, and keeps nothing.
  await openVault(userId).catch(() => {});
  await loadPersonalStores();
  useSignIn.setState({ stage: 'signedIn' });
}

/** Picks up where the app was closed, without the network. */
export async function resumeSignIn(): Promise<void> {
  const [current] = await Promise.all([
    storedCredentials().catch(() => null),
    usePreferences.persist.rehydrate(),
  ]);
  void sendSignOuts();
  if (!current) return useSignIn.setState({ stage: 'signedOut' });
  credentials.setState({ current });
  await enter(current.userId);
}

/** Runs the call that sets or checks the PIN, and keeps the sign-in only once it is unlocked. */
export async function completeSignIn(current: Credentials, unlock: () => Promise<unknown>): Promise<void> {
  credentials.setState({ current }, true);
  await unlock();
  await keepCredentials(current);
  await enter(current.userId);
}

async function leave({ keepsUnsent }: { keepsUnsent: boolean }): Promise<void> {
  useSignIn.setState({ stage: 'starting' }, true);
  useOverlays.setState({ toast: undefined, confirmation: undefined });
  closeVault();
  await dropCredentials();
  await resetPersonalStores();
  queryClient.clear();
  await Promise.allSettled([removeStoredQueries(), keepsUnsent ? fileStore.removeAll() : wipeVault()]);
  useSignIn.setState({ stage: 'signedOut' });
}

/** Asks first, with a warning about unsent entries, then wipes this user's data from the phone. */
export async function signOut(): Promise<void> {
  const count = useConnection.getState().unsent?.count;
  const isConfirmed = await askToConfirm({
    title: t('auth.signOutQuestion'),
    text: count ? t('auth.signOutUnsent', { count }) : t('auth.signOutEffect'),
    confirmLabel: t('auth.signOut'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const signOutToken = credentials.getState().current?.signOutToken;
  if (signOutToken) queueSignOut(signOutToken);
  else api.signOut().catch(() => {});
  await leave({ keepsUnsent: false });
}

// Unsent entries outlast a revoked sign-in, for the same user's next one.
credentials.subscribe(({ isRevoked }) => {
  if (isRevoked) void leave({ keepsUnsent: true });
});
