import { beforeEach } from 'vitest';
import { dependsOnEngine } from './engineRule';

beforeEach(({ task, skip }) => {
  skip(!dependsOnEngine(task.file.filepath, task.location?.line), 'on PostgreSQL in npm run test:long');
});
