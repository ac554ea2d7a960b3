import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { cities, placeAt, prayerSchedule, upcomingPrayer } from '..';

const city = (name) => cities.find((each) => each.name === name);
const timesOn = (place, date) => Object.values(prayerSchedule({ ...place, date }));
const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const jakarta = { latitude: -6.170089, longitude: 106.83105, timeZone: 'Asia/Jakarta' };

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Jakarta'])(
  'on a device set to %s',
  (zone) => {
    // prettier-ignore
    test.each([
    ['Banda Aceh', 5.553589, 95.317153, 'Asia/Jakarta', '05:21 05:31 06:42 07:09 12:51 16:02 18:53 20:02'],
    ['Jakarta', -6.170089, 106.83105, 'Asia/Jakarta', '04:33 04:43 05:54 06:21 12:05 15:12 18:09 19:17'],
    ['Bandung', -6.921583, 107.605997, 'Asia/Jakarta', '04:29 04:39 05:47 06:18 12:02 15:10 18:10 19:14'],
    ['Makassar', -5.130419, 119.419731, 'Asia/Makassar', '04:43 04:53 06:04 06:31 12:15 15:20 18:18 19:27'],
    ['Jayapura', -2.544719, 140.699122, 'Asia/Jayapura', '04:18 04:28 05:39 06:06 11:50 14:50 17:53 19:01'],
  ])("%s has Kemenag's published times for 15 March 2024", (_name, latitude, longitude, timeZone, published) => {
    vi.stubEnv('TZ', zone);
    expect(timesOn({ latitude, longitude, timeZone }, '2024-03-15').join(' ')).toBe(published);
  });
  },
);

test.each([
  ['Wonosobo', '04:20 04:30 05:38 06:09 11:53 15:01 18:01 19:05'],
  ['Mulia', '04:25 04:35 05:46 06:17 12:00 15:03 18:08 19:16'],
])(
  "%s, picked from the list, is within a minute of Kemenag's times for its high regency",
  (name, published) => {
    const expected = published.split(' ').map(minutesOf);
    const errors = timesOn(city(name), '2024-03-15').map((time, index) =>
      Math.abs(minutesOf(time) - expected[index]),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  },
);

test('a position outside a highland town gets the longer day too, and one on the plain does not', () => {
  const daylight = (latitude, longitude) => {
    const { sunrise, maghrib } = prayerSchedule({
      ...placeAt({ latitude, longitude }, 'UTC'),
      date: '2024-03-20',
    });
    return minutesOf(maghrib) - minutesOf(sunrise);
  };
  const [ciwidey, karawang] = [daylight(-7.1, 107.46), daylight(-6.3, 107.3)];
  expect(ciwidey - karawang).toBeGreaterThanOrEqual(7);
});

test("every city's times are in order, with noon at a likely hour of its zone", () => {
  for (const place of cities) {
    const times = timesOn(place, '2027-06-21');
    expect(times, place.name).toEqual([...new Set(times)].sort());
    expect(times[4] > '11:15' && times[4] < '12:50', `${place.name} ${times[4]}`).toBe(true);
  }
});

test('bad input is refused with its cause', () => {
  expect(() => timesOn(jakarta, '2027-02-30')).toThrow('2027-02-30 is not a date');
  expect(() => timesOn(jakarta, '20/01/2027')).toThrow('is not a date');
  expect(() => timesOn({ ...jakarta, latitude: 106.8, longitude: -6.2 }, '2027-01-20')).toThrow(
    'not a latitude',
  );
  expect(() => upcomingPrayer({ ...jakarta, latitude: NaN }, 0)).toThrow('not a latitude');
  expect(() => timesOn({ ...jakarta, timeZone: 'Java' }, '2027-01-20')).toThrow(/time zone/i);
});

describe('the next prayer', () => {
  test.each([
    ['2024-03-15T00:10:00+07:00', { prayer: 'fajr', date: '2024-03-15', time: '04:43', minutesLeft: 273 }],
    ['2024-03-15T05:00:00+07:00', { prayer: 'dhuhr', date: '2024-03-15', time: '12:05', minutesLeft: 425 }],
    ['2024-03-15T18:08:30+07:00', { prayer: 'maghrib', date: '2024-03-15', time: '18:09', minutesLeft: 1 }],
    ['2024-03-15T19:17:00+07:00', { prayer: 'fajr', date: '2024-03-16', time: '04:43', minutesLeft: 566 }],
  ])('in Jakarta at %s', (now, expected) =>
    expect(upcomingPrayer(jakarta, Date.parse(now))).toEqual(expected),
  );

  test('is less than a day away wherever a guardian may work, the Arctic included', () => {
    const degrees = (limit) =>
      fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
    const moment = fc.integer({ min: 0, max: 365 * 24 }).map((hour) => Date.UTC(2027, 0, 1, hour));
    const property = fc.property(degrees(72), degrees(170), moment, (latitude, longitude, now) => {
      const place = { latitude, longitude, timeZone: 'UTC' };
      const { date, minutesLeft } = upcomingPrayer(place, now);
      expect(minutesLeft > 0 && minutesLeft < 24 * 60).toBe(true);
      expect(timesOn(place, date).join(' ')).toMatch(/^(\d\d:\d\d ?){8}$/);
    });
    fc.assert(property, { seed: 5, numRuns: 400 });
  });
});
