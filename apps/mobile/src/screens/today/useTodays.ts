import { instantAt, sessionsDueOn } from '@pesantren/contract';
import { useEffect } from 'react';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import type { Resource } from '../../hooks/useResource';
import { instantOfPhoneTime, schoolToday } from '../../services/clock';

/** An answer about today. It is asked for again at midnight and as each session begins, and yesterday's is not shown. */
export function useTodays<R extends Resource<unknown>>(resource: R): R {
  const { school } = useMe();
  const now = useNow();
  const { updatedAt, reload } = resource;
  const today = schoolToday();
  const at = (time: string) => instantAt(today, time, school.timeZone);
  const fetchedAt = updatedAt ? instantOfPhoneTime(updatedAt) : now;
  const passed = ['00:00', ...sessionsDueOn(school, today).map(({ startsAt }) => startsAt)]
    .map(at)
    .filter((turn) => fetchedAt < turn && turn <= now)
    .join();
  useEffect(() => {
    if (passed) void reload();
  }, [passed, reload]);
  return fetchedAt < at('00:00') ? { ...resource, data: undefined } : resource;
}
