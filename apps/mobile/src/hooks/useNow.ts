import { useCallback, useSyncExternalStore } from 'react';
import { serverNow } from '../services/clock';
import { usePreferences } from '../stores/preferences';

/** The server's time. The component renders again as it passes, and when it is shown after lying hidden. */
export function useNow(everyMs = 30_000): string {
  usePreferences((preferences) => Math.round(preferences.clockOffsetMs / everyMs));
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, everyMs);
      return () => clearInterval(timer);
    },
    [everyMs],
  );
  useSyncExternalStore(subscribe, () => Math.floor(Date.now() / everyMs));
  return serverNow();
}
