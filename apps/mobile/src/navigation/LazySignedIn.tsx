import { loadValidators } from '@pesantren/contract';
import { Platform } from 'react-native';
import { codeHook } from '../hooks/useCode';
import { loadSharedCode } from '../services/codeLoader';
import { useSignIn } from '../stores/signIn';
import { CodeFailure } from './CodeFailure';
import { Starting } from './Starting';

const importSignedIn = () => loadSharedCode().then(() => import('./SignedIn'));
const useSignedInCode = codeHook(importSignedIn);

/** Uses the time that signing in takes to fetch what comes next, in the order that it is needed. */
export async function prepareSignedIn(): Promise<void> {
  // A phone has nothing to fetch, but must listen for a link that arrives before sign-in.
  if (Platform.OS !== 'web') await importSignedIn();
  if (useSignIn.getState().stage === 'signedOut') await loadValidators();
  await loadSharedCode();
}

export function LazySignedIn() {
  const code = useSignedInCode();
  if (code.data) return <code.data.SignedIn />;
  return <Starting>{code.error ? <CodeFailure {...code} /> : null}</Starting>;
}
