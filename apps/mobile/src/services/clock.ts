import { later, schoolDate, type SchoolZone } from '@pesantren/contract';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';

/** The time by the server's clock, however wrong the phone's is. */
export const serverNow = (): string => later(Date.now(), usePreferences.getState().clockOffsetMs);

export const schoolZone = (): SchoolZone => useSession.getState().me?.school.timeZone ?? 'Asia/Jakarta';

export const schoolToday = (): string => schoolDate(serverNow(), schoolZone());

export function learnServerTime(instant: string): void {
  void usePreferences.setState({ clockOffsetMs: Date.parse(instant) - Date.now() });
}
