import { later, schoolDate, type SchoolZone } from '@pesantren/contract';
import { usePreferences } from '../stores/preferences';
import { useSignIn } from '../stores/signIn';

/** The time by the server's clock, however wrong the phone's is. */
export const serverNow = (): string => instantOfPhoneTime(Date.now());

/** A timestamp of the phone's own, by the server's clock. */
export const instantOfPhoneTime = (ms: number): string => later(ms, usePreferences.getState().clockOffsetMs);

export const schoolZone = (): SchoolZone => useSignIn.getState().me?.school.timeZone ?? 'Asia/Jakarta';

export const schoolToday = (): string => schoolDate(serverNow(), schoolZone());

export function syncClock(instant: string): void {
  void usePreferences.setState({ clockOffsetMs: Date.parse(instant) - Date.now() });
}
