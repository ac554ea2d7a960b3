import type { Me } from '@pesantren/contract';
import { create } from 'zustand';

interface SignInState {
  stage: 'starting' | 'signedOut' | 'signedIn';
  me?: Me;
}

export const useSignIn = create<SignInState>(() => ({ stage: 'starting' }));
