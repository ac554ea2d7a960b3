import { useEffect, useState } from 'react';
import { serverNow } from '../services/clock';
import { usePreferences } from '../stores/preferences';

/** The server's time. The component renders again as it passes. */
export function useNow(everyMs = 30_000): string {
  const [, setTicks] = useState(0);
  usePreferences((preferences) => Math.round(preferences.clockOffsetMs / everyMs));
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
