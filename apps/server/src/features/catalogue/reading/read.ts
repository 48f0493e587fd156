import { stat, type FileHandle } from 'node:fs/promises';
import { isMainThread, Worker } from 'node:worker_threads';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '../../../db/database';
import type { sources } from '../../../db/schema/catalogue';
import { workerScript } from '../../../paths';
import { sourceOrigin, type ReadContext, type Source } from '../../sources';
import type { Run } from '../revise';
import { OBSERVED } from '../sql';
import type { SourceSummary } from '../summary';
import { exchangeCalls } from '../thread/calls';
import { failedRead, readAndCompare, type Differences, type ReadJob, type ReadOutcome } from './compare';

const ROWS_PER_PAGE = 5000;

// Past either, a thread repays the time that it takes to start.
const LARGE_IN_PAGES = 2;
const LARGE_IN_BYTES = 2_000_000;

/** Each takes a core and, for a large source, some 150 MB. A server needs both for its requests. */
const readingThreads = pLimit(isMainThread ? 4 : 2);

/** A source in a run. */
export interface Feed {
  source: Source;
  stored: Pick<typeof sources.$inferSelect, 'id' | 'validator' | 'monthFirst' | 'importedAt'>;
  /** The operator has said that its removals are real. */
  accepted: boolean;
  summary: SourceSummary;
  spool: FileHandle;
}

export interface Reading extends Differences {
  feed: Feed;
  hadAdverts: boolean;
}

/** The JSON of each `KnownPage`, left for the reading thread to parse. */
async function loadKnown(db: Database, sourceId: number): Promise<string[]> {
  const pages: string[] = [];
  for (let after = sql`true`; ;) {
    const { rows } = await db.execute<{ json: string; size: number; last: string }>(sql`
      select count(*)::int as size, max(ref) as last, json_build_object(
        'refs', json_agg(ref), 'fingerprints', json_agg(fingerprint),
        'unusual', json_agg(unusual) filter (where unusual is not null))::text as json
      from (
        select ref, fingerprint, case when inactive_at is not null or standing <> 'listed'
          then (select row_to_json(o) from (select a.ref, ${OBSERVED}) o) end as unusual
        from adverts a where source_id = ${sourceId} and ${after} order by ref limit ${ROWS_PER_PAGE}
      ) page`);
    const { json, size, last } = rows[0]!;
    if (size > 0) pages.push(json);
    if (size < ROWS_PER_PAGE) return pages;
    after = sql`ref > ${last}`;
  }
}

async function isLarge({ known, source }: ReadJob): Promise<boolean> {
  if (known.length > LARGE_IN_PAGES) return true;
  // A file that cannot be opened is for the reader to explain.
  const file = sourceOrigin(source) ? null : await stat(source.location).catch(() => null);
  return (file?.size ?? 0) > LARGE_IN_BYTES;
}

type ReaderCalls = { read: (job: ReadJob, besideRequests: boolean) => ReadOutcome };

/** Lets large feeds be parsed side by side, and frees all that one needed as soon as it is read. */
const readInThread: typeof readAndCompare = async (job, { signal, onProgress }) => {
  signal.throwIfAborted();
  const worker = new Worker(workerScript('feed-reader'));
  const end = (): Promise<unknown> => worker.terminate();
  signal.addEventListener('abort', end);
  try {
    return await exchangeCalls<ReaderCalls>(worker, { progress: onProgress })('read', job, !isMainThread);
  } finally {
    signal.removeEventListener('abort', end);
    await end();
  }
};

/** Reads a source, fills in its summary and stores nothing. Null means that the read failed. */
export async function readFeed(
  { services, at }: Run,
  feed: Feed,
  { dryRun, onProgress }: { dryRun: boolean; onProgress: ReadContext['onProgress'] },
): Promise<Reading | null> {
  const { source, stored, accepted, spool } = feed;
  const known = await loadKnown(services.db, stored.id);
  const { validator, monthFirst } = stored;
  const job = { source, accepted, dryRun, known, at: at.getTime(), validator, monthFirst, spoolFd: spool.fd };
  const context = { signal: services.stopping, onProgress };
  const read = (await isLarge(job)) ? readingThreads(readInThread, job, context) : readAndCompare(job, context);
  const { summary, differences } = await read.catch((err: Error) => {
    services.stopping.throwIfAborted();
    // Even a fault of ours costs this source only.
    services.log.error({ err, portal: source.portal }, 'Could not read a source');
    return failedRead(source, err);
  });
  Object.assign(feed.summary, summary);
  return differences && { ...differences, feed, hadAdverts: known.length > 0 };
}
