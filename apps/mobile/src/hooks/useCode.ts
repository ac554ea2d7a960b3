import { useEffect, useState } from 'react';
import { loadCode } from '../services/codeLoader';
import type { Resource } from './useResource';

/** Makes a hook that gives a module once it is loaded, and from then on at the first render. */
export function codeHook<Module>(importCode: () => Promise<Module>): () => Resource<Module> {
  let loaded: Module | undefined;

  // React's `lazy` would keep a failure for good, and holds its fallback for at least 300 ms.
  return function useCode() {
    const [outcome, setOutcome] = useState<{ data?: Module; error?: unknown }>({ data: loaded });
    const reload = () =>
      loadCode(importCode).then(
        (data) => setOutcome({ data: (loaded = data) }),
        (error: unknown) => setOutcome({ error }),
      );
    const isWaiting = !outcome.data && !outcome.error;
    useEffect(() => void (isWaiting && reload()), [isWaiting]);
    return { data: outcome.data, error: outcome.error, reload };
  };
}
