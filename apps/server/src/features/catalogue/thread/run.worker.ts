import { setMaxListeners } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import type pg from 'pg';
import { databaseOn } from '../../../db/on-pool';
import { createPool } from '../../../db/pool';
import { createLog } from '../../../log';
import type { Progress } from '../../../task';
import { ingest, type IngestInput } from '../ingest';
import { sharedChecker } from '../links/visits';
import type { RunSummary } from '../summary';
import { exchangeCalls, sparingly } from './calls';
import type { ServerCalls, ThreadCalls, ThreadSetup } from './protocol';

const { settings, embedded, connection } = workerData as ThreadSetup;
const log = createLog(settings.logLevel);
const stop = new AbortController();
setMaxListeners(0, stop.signal);

let clockOffset = 0;
const setClock = (now: Date): void => void (clockOffset = now.getTime() - Date.now());
const shared = { settings, embedded, log, stopping: stop.signal, now: () => new Date(Date.now() + clockOffset) };

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  await server('beginTurn');
  return work().finally(() => server('endTurn'));
}

async function ingestHere(input: IngestInput, startedAt: Date): Promise<RunSummary> {
  const pool = createPool(connection, log);
  const query = (...args: Parameters<pg.Pool['query']>): Promise<unknown> =>
    inTurn(async () => {
      const client = await pool.connect();
      return Promise.resolve(client.query(...args)).finally(() => client.release());
    });
  const db = databaseOn({ query } as unknown as pg.Pool);
  const direct = databaseOn(pool);
  db.transaction = (work, config) => inTurn(() => direct.transaction(work, config));
  const report = sparingly<Progress>(
    (progress) => server('report', progress),
    ({ step }) => step,
  );
  try {
    return await ingest({ ...shared, db, goLive: () => server('goLive') }, input, report, startedAt);
  } finally {
    // Even its goodbye must not fall among another connection's statements.
    await (embedded ? inTurn(() => pool.end()) : pool.end());
  }
}

let running: Promise<RunSummary> | undefined;

const server = exchangeCalls<ServerCalls>(parentPort!, {
  ingest(now, input) {
    setClock(now);
    return (running = ingestHere(input, now));
  },
  checkLink(now, url, source) {
    setClock(now);
    return sharedChecker(shared).check(url, source);
  },
  async stop() {
    stop.abort();
    await running?.catch(() => {});
  },
} satisfies ThreadCalls);
