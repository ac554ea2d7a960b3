import { expect, test } from 'vitest';
import { simulateMoney } from '../../../test/moneySimulation';

test.each([2, 3, 4])(
  '8,000 colliding operations agree with the model, from seed %i',
  { timeout: 900_000 },
  async (seed) => {
    expect((await simulateMoney({ seed, operations: 8_000 }))['refund ok']).toBeGreaterThan(0);
  },
);
