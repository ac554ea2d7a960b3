import { beforeEach } from 'vitest';

beforeEach(({ task, skip }) => {
  skip(!task.name.startsWith('acceptance check'), 'in npm run test:browser');
});
