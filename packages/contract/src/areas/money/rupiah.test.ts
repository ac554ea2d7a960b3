import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupiah, limits, rupiah, shape, validate } from '../..';

test.each([50000, '50000', '50.000', 'Rp 50.000', 'Rp50.000', ' rp. 50.000,- ', 'Rp50.000,00'])(
  '%j is fifty thousand',
  (typed) => expect(validate(rupiah, typed).value).toBe(50_000),
);

test.each([
  ['50.5', 'not_a_number'],
  ['50,000', 'not_a_number'],
  ['0.500', 'not_a_number'],
  ['-5', 'not_a_number'],
  ['5e4', 'not_a_number'],
  ['', 'required'],
  [0.5, 'not_whole'],
  ['0', 'too_small'],
  ['1.000.000.001', 'too_large'],
])('%j is refused as %s', (typed, code) => expect(validate(rupiah, typed).faults[''].code).toBe(code));

test('a formatted amount reads back as itself', () => {
  expect([formatRupiah(950_000), formatRupiah(0), formatRupiah(-1500)]).toEqual([
    'Rp950.000',
    'Rp0',
    '-Rp1.500',
  ]);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: limits.amountRupiah }),
      (amount) => validate(rupiah, formatRupiah(amount)).value === amount,
    ),
    { seed: 1 },
  );
});

test('the API describes an amount as an integer', () => {
  expect(shape.toJsonSchema(rupiah)).toMatchObject({ type: 'integer', minimum: 1 });
});
