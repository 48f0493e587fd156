import { parentPort, workerData } from 'node:worker_threads';
import { readAndCompare, type ReadJob } from './compare';

const PROGRESS_EVERY_MS = 100;
let reportedAt = 0;

const outcome = await readAndCompare(workerData as ReadJob, {
  // The thread is ended from outside.
  signal: new AbortController().signal,
  onProgress: (...progress) => {
    if (performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = performance.now();
    parentPort?.postMessage({ progress });
  },
});
parentPort?.postMessage({ outcome });
