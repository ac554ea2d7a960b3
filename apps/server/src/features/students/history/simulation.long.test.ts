import { expect, test } from 'vitest';
import { simulateHistory } from '../../../../test/historySimulation';

test.each([2, 3, 4, 5, 6, 7])('three busy years agree with the model, from seed %i', async (seed) => {
  expect(await simulateHistory({ seed, daysPerStep: 5 })).toBeGreaterThan(40);
});
