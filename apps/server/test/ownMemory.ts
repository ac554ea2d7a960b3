import { onTestFinished } from 'vitest';
import { THREAD_FROM } from '../src/features/longWork';

// A test process grows with every file that it has run, which would count against each upload's room.
// limits.long.test.ts tries that limit on a server of its own.
process.memoryUsage.rss = () => 0;

// Another thread would see the true size, so imports stay on this one.
const { fileBytes } = THREAD_FROM;
THREAD_FROM.fileBytes = Infinity;

/** For the current test, large imports get their own thread, as they do on a real server. */
export function allowImportThreads() {
  THREAD_FROM.fileBytes = fileBytes;
  onTestFinished(() => void (THREAD_FROM.fileBytes = Infinity));
}
