import { expect, test } from 'vitest';
import { dateOfEpochDay, epochDay, instantOfEpochMs } from './epoch';

test.each([
  '1000-01-01T00:00:00.000Z',
  '1969-12-31T23:59:59.999Z',
  '2027-01-20T03:04:05.006Z',
  '2028-02-29T21:45:00.070Z',
  '2999-12-31T23:59:59.999Z',
])('%s and its date come back from their numbers', (instant) => {
  const date = instant.slice(0, 10);
  expect([instantOfEpochMs(Date.parse(instant)), dateOfEpochDay(epochDay(date))]).toEqual([instant, date]);
});
