import { expect, test } from 'vitest';
import { rules } from '../../../test/moneyModel';
import { simulateMoney } from '../../../test/moneySimulation';

test('2,000 colliding operations agree with the model, to the rupiah', { timeout: 300_000 }, async () => {
  // Only on PostgreSQL do the transactions themselves overlap.
  const seen = await simulateMoney({ seed: 1, operations: 2_000 });
  expect(Object.keys(seen)).toEqual(
    expect.arrayContaining([
      ...Object.keys(rules).map((rule) => `${rule} ok`),
      'pay bill_not_payable',
      'ask exceeds_daily_limit',
    ]),
  );
});
