import { useEffect, useState } from 'react';
import { useAction } from './useAction';
import type { Resource } from './useResource';

/** Loads something when the component mounts, and keeps it out of the phone's cache. */
export function useDownload<T>(load: () => Promise<T>): Resource<T> {
  const [data, setData] = useState<T>();
  const { run, error } = useAction(async () => setData(await load()), { showsError: true });
  const [loadOnce] = useState(() => run);
  useEffect(() => void loadOnce(), [loadOnce]);
  return { data, error, reload: run };
}
