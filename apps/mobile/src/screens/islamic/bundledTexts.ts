import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import type { Resource } from '../../hooks/useResource';
import { CallError } from '../../services/callError';
import { loadCode } from '../../services/codeLoader';

export const ARABIC_FONT = 'AmiriQuran';

export type Texts = typeof import('@pesantren/islamic/texts');

/**
 * Reads from the texts that ship with the app, once they and their font are loaded. `read` keeps its
 * identity between renders.
 */
export function useBundledTexts<T>(read: (texts: Texts) => T | Promise<T>): Resource<T> {
  const [outcome, setOutcome] = useState<{ read: typeof read; data?: T; error?: unknown }>();
  const reload = useCallback(
    () =>
      Promise.all([
        loadCode(() => import('@pesantren/islamic/texts').then(read)),
        loadAsync(ARABIC_FONT, AmiriQuran_400Regular),
      ]).then(
        ([data]) => setOutcome({ read, data }),
        // Only the web version fetches them, and so only it can fail to.
        (error: unknown) =>
          setOutcome({ read, error: error instanceof CallError ? error : new CallError('unreachable') }),
      ),
    [read],
  );
  useEffect(() => void reload(), [reload]);
  const current = outcome?.read === read ? outcome : undefined;
  return { data: current?.data, error: current?.error, reload };
}
