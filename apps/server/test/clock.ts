import { later, toInstant } from '@pesantren/contract';

/** Wednesday, 10:00 WIB. */
export const TEST_NOW = '2027-01-20T03:00:00.000Z';

/** Stands still until a test moves it. */
export function testClock(start = TEST_NOW) {
  let now = toInstant(start);
  return {
    now: () => now,
    set: (instant) => (now = toInstant(instant)),
    advance: (ms) => (now = later(now, ms)),
  };
}
