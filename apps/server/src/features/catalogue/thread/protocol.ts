import type { PoolConfig } from 'pg';
import type { Settings } from '../../../settings';
import type { Progress } from '../../../task';
import type { LinkVerdict, Source } from '../../sources';
import type { IngestInput } from '../ingest';
import type { RunSummary } from '../summary';

export interface ThreadSetup {
  settings: Settings;
  embedded: boolean;
  connection: PoolConfig;
}

/** What the run's thread does for its server. `now` sets the thread's clock by the server's. */
export type ThreadCalls = {
  ingest: (now: Date, input: IngestInput) => Promise<RunSummary>;
  checkLink: (now: Date, url: string, source: Source) => Promise<LinkVerdict>;
  /** Resolves once a run in progress has ended between two transactions. */
  stop: () => Promise<void>;
};

/** What the server does for a run. */
export type ServerCalls = {
  /** Resolves when the thread may use the store, for one statement or one transaction. */
  beginTurn: () => Promise<void>;
  endTurn: () => void;
  report: (progress: Progress) => void;
  goLive: () => Promise<void>;
};
