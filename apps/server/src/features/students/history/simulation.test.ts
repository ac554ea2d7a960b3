import { expect, test } from 'vitest';
import { simulateHistory } from '../../../../test/historySimulation';

test('three years of changes leave every earlier roll, sheet and card as the model has it', async () => {
  expect(await simulateHistory({ seed: 1, daysPerStep: 12 })).toBeGreaterThan(15);
});
