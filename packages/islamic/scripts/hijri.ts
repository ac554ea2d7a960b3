import type * as Astronomy from 'astronomy-engine';
import { createRequire } from 'node:module';

// The package's ES module build is not marked as one, so Node 20 can't import it.
const sky = createRequire(import.meta.url)('astronomy-engine') as typeof Astronomy;

const FIRST_MONTH = { year: 1444, month: 7, startsOn: '2023-01-23' };
const LAST_YEAR = 1480;

// The MABIMS criteria for a visible crescent.
const MIN_ALTITUDE_DEGREES = 3;
const MIN_ELONGATION_DEGREES = 6.4;

/** Indonesia's western and southern edge, where the young moon stands highest: from Sabang to Rote. */
const sites = (
  [
    [5.8897, 95.3164],
    [5.4769, 95.2454],
    [-2.18, 99.63],
    [-6.784, 105.335],
    [-8.028, 110.33],
    [-10.935, 123.045],
  ] as const
).map(([latitude, longitude]) => new sky.Observer(latitude, longitude, 0));

function isCrescentVisible(site: Astronomy.Observer, day: Astronomy.AstroTime): boolean {
  const sunset = sky.SearchRiseSet(sky.Body.Sun, site, -1, day, 1);
  if (!sunset) throw new Error(`No sunset on ${day.toString()}.`);
  const moon = sky.Equator(sky.Body.Moon, sunset, site, true, true);
  return (
    sky.Horizon(sunset, site, moon.ra, moon.dec, 'normal').altitude >= MIN_ALTITUDE_DEGREES &&
    sky.AngleFromSun(sky.Body.Moon, sunset) >= MIN_ELONGATION_DEGREES
  );
}

export function buildHijriTable() {
  const count = (LAST_YEAR - FIRST_MONTH.year) * 12 + 13 - FIRST_MONTH.month;
  const lengths: number[] = [];
  for (let start = sky.MakeTime(new Date(FIRST_MONTH.startsOn)); lengths.length < count;) {
    const days = sites.some((site) => isCrescentVisible(site, start.AddDays(28))) ? 29 : 30;
    lengths.push(days);
    start = start.AddDays(days);
  }
  return { ...FIRST_MONTH, lengths };
}
