import { loadValidators } from '@pesantren/contract';
import { codeHook } from '../hooks/useCode';
import { loadSharedCode } from '../services/sharedCode';
import { useSignIn } from '../stores/signIn';
import { CodeFailure } from './CodeFailure';
import { Starting } from './Starting';

const useSignedInCode = codeHook(() => loadSharedCode().then(() => import('./SignedIn')));

/** Uses the time that signing in takes to fetch what comes next, in the order that it is needed. */
export async function prepareSignedIn(): Promise<void> {
  if (useSignIn.getState().stage === 'signedOut') await loadValidators();
  await loadSharedCode();
}

export function LazySignedIn() {
  const code = useSignedInCode();
  if (code.data) return <code.data.SignedIn />;
  return <Starting>{code.error ? <CodeFailure {...code} /> : null}</Starting>;
}
