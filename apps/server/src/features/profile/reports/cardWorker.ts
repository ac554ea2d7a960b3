// Runs on a thread of its own: see cardThread.ts.
import { parentPort } from 'node:worker_threads';
import { type CardOrder, drawCard } from './cardLayout';

parentPort?.on('message', async (order: CardOrder) => parentPort?.postMessage(await drawCard(order)));
