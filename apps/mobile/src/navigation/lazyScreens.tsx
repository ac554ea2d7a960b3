import { loadValidators } from '@pesantren/contract';
import type { ComponentType } from 'react';
import { Skeleton } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { codeHook } from '../hooks/useCode';
import { useMe } from '../hooks/useMe';
import { CodeFailure } from './CodeFailure';

/** Gives stand-ins, by name, for the screens of a module that is loaded when the first of them is opened. */
export function lazyScreens<Screens extends object>(importScreens: () => Promise<Screens>) {
  // Some screens check what is typed while they render.
  const useScreens = codeHook(async () => (await Promise.all([importScreens(), loadValidators()]))[0]);

  return <Name extends keyof Screens>(name: Name) =>
    function LazyScreen(params: object) {
      const screens = useScreens();
      const { school } = useMe();
      const LoadedScreen = screens.data?.[name] as ComponentType | undefined;
      if (LoadedScreen) return <LoadedScreen {...params} />;
      return (
        <Screen title={school.name}>{screens.error ? <CodeFailure {...screens} /> : <Skeleton />}</Screen>
      );
    } as Screens[Name];
}
