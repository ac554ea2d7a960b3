import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateInMonth, hijriDateOf, hijriMonths, possibleStarts } from './calendar';
import { comingObservances } from './observances';

const computed = hijriMonths();

test.each([
  [1444, 10, '2023-04-22'],
  [1444, 12, '2023-06-20'],
  [1445, 9, '2024-03-12'],
  [1446, 9, '2025-03-01'],
  [1446, 10, '2025-03-31'],
  [1447, 9, '2026-02-19'],
  [1447, 10, '2026-03-21'],
])("%i/%i begins on %s, as in Kemenag's calendar", (year, month, date) =>
  expect(hijriDateOf(computed, date)).toEqual({ year, month, day: 1 }),
);

test('a date outside the table has no Hijri date, and a month outside it no possible start', () => {
  expect(['2023-01-22', '2058-06-22', '2058-06-23'].map((date) => hijriDateOf(computed, date))).toEqual([
    undefined,
    { year: 1480, month: 12, day: 30 },
    undefined,
  ]);
  expect(possibleStarts(computed, { year: 1444, month: 7 })).toEqual([]);
});

test('an announced start moves its own month and shortens or lengthens the one before', () => {
  const eid = { year: 1447, month: 10 };
  expect(possibleStarts(computed, eid)).toEqual(['2026-03-20', '2026-03-21']);
  const months = hijriMonths([{ ...eid, startsOn: '2026-03-20' }]);
  expect(months.filter((month, index) => JSON.stringify(month) !== JSON.stringify(computed[index]))).toEqual([
    { year: 1447, month: 9, startsOn: '2026-02-19', days: 29, isAnnounced: false },
    { ...eid, startsOn: '2026-03-20', days: 30, isAnnounced: true },
  ]);
});

test('after any run of announcements each is kept, and months of 29 or 30 days follow without a gap', () => {
  const choices = fc.array(fc.constantFrom(0, 1, undefined), { minLength: 24, maxLength: 24 });
  const property = fc.property(choices, (picks) => {
    const announced = [];
    picks.forEach((pick, index) => {
      const month = computed[40 + index];
      if (pick !== undefined)
        announced.push({ ...month, startsOn: possibleStarts(hijriMonths(announced), month)[pick] });
    });
    const months = hijriMonths(announced);
    const startsOf = (list) => list.map(({ startsOn }) => startsOn);
    expect(startsOf(months.filter(({ isAnnounced }) => isAnnounced))).toEqual(startsOf(announced));
    expect(new Set(months.map(({ days }) => days))).toEqual(new Set([29, 30]));
    expect(months.slice(0, -1).map((month) => dateInMonth(month, month.days + 1))).toEqual(
      startsOf(months.slice(1)),
    );
  });
  fc.assert(property, { seed: 1448, numRuns: 20 });
});

test("a feast is listed until its day is over, and then next year's", () => {
  const from = (date) => comingObservances(computed, date).map(({ key, date }) => `${key} ${date}`);
  expect(from('2026-02-19')[0]).toBe('ramadan 2026-02-19');
  const inRamadan = from('2026-02-20');
  expect([inRamadan[0], inRamadan.at(-1), inRamadan.length]).toEqual([
    'nuzulQuran 2026-03-07',
    'ramadan 2027-02-08',
    10,
  ]);
});
