import { parentPort, workerData } from 'node:worker_threads';
import { damagedPages } from '../db/pages';

parentPort?.postMessage(damagedPages(workerData as string));
