import { getPriority, setPriority } from 'node:os';
import { parentPort } from 'node:worker_threads';
import { exchangeCalls, sparingly } from '../thread/calls';
import { readAndCompare, type ReadJob } from './compare';

const run = exchangeCalls<{ progress: (done: number, total: number | null) => void }>(parentPort!, {
  read(job: ReadJob, besideRequests: boolean) {
    // Only Linux gives each thread a priority of its own.
    if (besideRequests && process.platform === 'linux') setPriority(Math.min(19, getPriority() + 10));
    const report = sparingly<[number, number | null]>((progress) => run('progress', ...progress));
    // The thread is ended from outside.
    return readAndCompare(job, { signal: new AbortController().signal, onProgress: (...progress) => report(progress) });
  },
});
