import type { Me } from '@pesantren/contract';
import { create } from 'zustand';

interface Session {
  stage: 'starting' | 'signedOut' | 'signedIn';
  me?: Me;
}

export const useSession = create<Session>(() => ({ stage: 'starting' }));
