import { expect, test } from 'vitest';
import { dateReader } from './dates';

function read(...column) {
  const reader = dateReader(column, '2027-01-20');
  return column.map(reader).map(({ date, problem }) => date ?? problem);
}

test.each([
  '06/05/2012',
  '6-5-2012',
  '06.05.2012',
  '6 Mei 2012',
  '06-MEI-12',
  '6 May 2012',
  'May 6, 2012',
  'Kediri, 6 Mei 2012',
  'Kediri,06-05-2012',
  'Lima Puluh Kota / 6 Mei 2012',
  'Minggu, 06 Mei 2012',
  '2012-05-06',
  '2012/5/6',
  '2012-05-06 00:00:00',
  '06/05/2012 0.00',
  '41035',
])('%s is 6 May 2012', (cell) => {
  expect(read(cell)).toEqual(['2012-05-06']);
});

test('older and shorter names of months are read', () => {
  expect(read('1 Pebruari 2012', '17 Agt. 2012', '10 Nopember 99')).toEqual([
    '2012-02-01',
    '2012-08-17',
    '1999-11-10',
  ]);
});

test.each([
  '31/02/2012',
  '2012',
  'Mei 2012',
  'Kediri',
  '5 Rajab 1433',
  '05/06/1433',
  '1/1/2030',
  '8/17/2012',
])('%s is no date', (cell) => {
  expect(read(cell)).toEqual(['bad_date']);
});

test('the column decides whether day and month are in doubt', () => {
  expect(read('8/17/2012', '5/6/2012', '5/5/2012', '5 Juni 2012')).toEqual([
    'bad_date',
    'ambiguous_date',
    '2012-05-05',
    '2012-06-05',
  ]);
  expect(read('05/06/12')).toEqual(['ambiguous_date']);
  expect(read('05/06/12', '17/08/12')).toEqual(['2012-06-05', '2012-08-17']);
  expect(
    read('2012-05-06', '2012-01-02', '2012-03-03', '17/08/2012', '20/01/2012', '31/12/2011').slice(0, 4),
  ).toEqual(['ambiguous_date', 'ambiguous_date', '2012-03-03', '2012-08-17']);
});
