import { type FeatureKey, isFeatureOn, type Me, type Student } from '@pesantren/contract';
import { createContext, useContext } from 'react';
import { useSwitcher } from '../stores/switcher';

export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in user, with their students and the school's settings. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe works only on the screens behind sign-in.');
  return me;
}

export const useIsAdmin = (): boolean => useMe().roles.includes('admin');

export function useIsFeatureOn(feature: FeatureKey): boolean {
  const { flags, roles } = useMe();
  return isFeatureOn(flags, feature, roles);
}

/** The student chosen in the switcher. */
export function useSelectedStudent(): Student | undefined {
  const { students } = useMe();
  const selectedId = useSwitcher((switcher) => switcher.selectedId);
  return students.find(({ id }) => id === selectedId) ?? students[0];
}
