import { Worker } from 'node:worker_threads';
import { sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';
import { workerScript } from '../../../paths';
import type { Services } from '../../../services';
import type { ReportProgress } from '../../../task';
import type { LinkVerdict, Source } from '../../sources';
import type { IngestInput } from '../ingest';
import { goLive } from '../revise';
import type { RunSummary } from '../summary';
import { exchangeCalls, type Remote } from './calls';
import type { ServerCalls, ThreadCalls, ThreadSetup } from './protocol';

/**
 * Does a server's runs and link visits away from the thread that answers requests. The thread starts on first use and
 * stays, since it knows each host's robots.txt, rate and pauses.
 */
class RunThread {
  private call: Remote<ThreadCalls> | undefined;
  private run: { services: Services; report: ReportProgress; refusal?: unknown } | undefined;
  /** The embedded store's one connection, kept idle while the thread has a turn on its own. */
  private parked: PoolClient | undefined;

  constructor(private readonly services: Services) {}

  /** One at a time. `services` are the job's, whose `db` knows whether its lock still holds. */
  async ingest(services: Services, input: IngestInput, report: ReportProgress): Promise<RunSummary> {
    this.run = { services, report };
    try {
      return await this.started()('ingest', services.now(), input);
    } catch (error) {
      services.stopping.throwIfAborted();
      throw this.run.refusal ?? error;
    } finally {
      this.run = undefined;
      this.endTurn();
    }
  }

  checkLink(url: string, source: Source): Promise<LinkVerdict> {
    return this.started()('checkLink', this.services.now(), url, source);
  }

  private async beginTurn(): Promise<void> {
    const run = this.run!;
    const { embedded, pool, db } = run.services;
    if (embedded) {
      this.parked = await pool.connect();
      // The thread died while it waited.
      if (this.run !== run) this.endTurn();
    } else {
      await db.execute(sql`select`).catch((error: unknown) => Promise.reject((run.refusal = error)));
    }
  }

  private endTurn(): void {
    this.parked?.release();
    this.parked = undefined;
  }

  private started(): Remote<ThreadCalls> {
    const { settings, embedded, pool, stopping } = this.services;
    stopping.throwIfAborted();
    if (this.call) return this.call;

    const connection = JSON.parse(JSON.stringify(pool.options)) as ThreadSetup['connection'];
    const worker = new Worker(workerScript('run'), { workerData: { settings, embedded, connection } });
    const call = exchangeCalls<ThreadCalls>(worker, {
      beginTurn: () => this.beginTurn(),
      endTurn: () => this.endTurn(),
      report: (progress) => this.run?.report(progress),
      goLive: () => goLive(this.services),
    } satisfies ServerCalls);
    const end = (): unknown => worker.terminate();
    const stop = (): unknown => call('stop').then(end, end);
    stopping.addEventListener('abort', stop);
    worker.on('exit', () => {
      stopping.removeEventListener('abort', stop);
      this.call = undefined;
    });
    return (this.call = call);
  }
}

const threads = new WeakMap<AbortSignal, RunThread>();

/** Marks a process as one that answers requests. */
export function giveRunThread(services: Services): void {
  threads.set(services.stopping, new RunThread(services));
}

/** A command has none, and does its run itself. */
export const runThreadOf = ({ stopping }: Services): RunThread | undefined => threads.get(stopping);
