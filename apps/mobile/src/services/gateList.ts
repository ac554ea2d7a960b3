import { isPermitted, type Me } from '@pesantren/contract';
import { QueryObserver } from '@tanstack/react-query';
import { queryClient, queryFor } from './queryCache';

/** Keeps a guard's list current on every screen, for when the signal goes. Returns the function that stops. */
export function watchGateList(me: Me | undefined): (() => void) | undefined {
  if (!me?.roles.includes('security') || !isPermitted('passGate', me.roles, me.flags)) return undefined;
  return new QueryObserver(queryClient, queryFor('getGateList', {})).subscribe(() => {});
}
