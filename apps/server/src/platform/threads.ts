import { createRequire } from 'node:module';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/**
 * Starts the module of that name beside `moduleUrl`. The package has every `*Worker.ts` built beside
 * its bundle. From source it needs tsx, which a thread does not inherit.
 */
export function startWorker(moduleUrl: string, name: `${string}Worker`, options?: WorkerOptions): Worker {
  const { resolve } = createRequire(moduleUrl);
  if (!moduleUrl.endsWith('.ts')) return new Worker(resolve(`./${name}.js`), options);
  const loads = ['tsx/cjs', `./${name}.ts`].map((path) => `require(${JSON.stringify(resolve(path))});`);
  return new Worker(loads.join(''), { ...options, eval: true, execArgv: [] });
}
