import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { runs, sources } from '../../db/schema/catalogue';
import { OperatorError } from '../../operator-error';
import type { ReportProgress } from '../../task';
import type { Source } from '../sources';
import { allEnded } from './all-ended';
import { storeArrivals } from './arrivals';
import { checkDueLinks } from './links/daily';
import { readFeed, type Feed, type Reading } from './reading/read';
import { countHeld, beginStoring, lastRunAt, recordReads, registerSources } from './records';
import type { Run, RunServices } from './revise';
import { compareText } from './rules/listing';
import { openSpoolFile } from './reading/spool';
import { emptySummary, type RunSummary } from './summary';
import { removeDue, storeUpdates } from './updates';

const READS_AT_ONCE = 4;
const ROWS_WORTH_ANALYSING = 10_000;

// What the next queries filter on. The periodic analysis sees to the wide columns, which take far longer.
const ANALYSE = sql`analyze adverts (id, source_id, listing_id, standing, inactive_at, expires_at, cell),
  listings (id, advert_id, revision, inactive_at), listing_history (listing_id, kind, at, until)`;

/** A dry run stores no source, and one that is not stored has no adverts. */
const UNSTORED: Feed['stored'] = { id: -1, validator: null, monthFirst: null, importedAt: null };

export interface IngestOptions {
  asOf?: string;
  /** Portals whose held removals the operator says are real. */
  acceptRemovals?: string[];
  dryRun?: boolean;
  checkLinks?: boolean;
}

export type IngestInput = IngestOptions & { sources: readonly Source[] };

/** Time in the catalogue never runs backwards. */
async function momentOfRun(services: RunServices, asOf: string | undefined, now: Date): Promise<Date> {
  const last = await lastRunAt(services.db);
  const wanted = asOf ? new Date(asOf) : now;
  if (!last || wanted >= last) return wanted;
  if (!asOf) return last;
  throw new OperatorError(
    `--as-of ${wanted.toISOString()} is earlier than the last run, at ${last.toISOString()}. ` +
      'Load dated exports oldest first, into a store that has no later run.',
  );
}

async function readAll(run: Run, feeds: Feed[], dryRun: boolean, report: ReportProgress): Promise<Reading[]> {
  const shares = feeds.map(() => 0);
  const limit = pLimit(READS_AT_ONCE);
  const step = feeds.length === 1 ? `Reading ${feeds[0]!.source.portal}` : `Reading ${feeds.length} sources`;
  const advance = (index: number, share: number): void => {
    shares[index] = share;
    report({ step, done: shares.reduce((sum, each) => sum + each), total: feeds.length });
  };
  const readings = await allEnded(
    feeds.map((feed, index) =>
      limit(() => {
        advance(index, 0);
        const onProgress = (done: number, total: number | null): void => advance(index, total ? done / total : 0);
        return readFeed(run, feed, { dryRun, onProgress }).finally(() => advance(index, 1));
      }),
    ),
  );
  return readings.filter((reading) => reading !== null);
}

/**
 * Every source's known adverts are brought up to date before any arrival is placed, so that duplicates are judged on
 * today's prices. Each step finds its work by comparing the read with the store, so another run can finish it.
 */
async function storeAll(run: Run, feeds: Feed[], readings: Reading[], report: ReportProgress): Promise<void> {
  const { db } = run.services;
  const total = readings.reduce((sum, { feed }) => sum + feed.summary.added + feed.summary.changed, 0);
  let done = 0;
  const onStored = (rows: number): void => report({ step: 'Storing adverts', done: (done += rows), total });

  onStored(0);
  await beginStoring(db, readings);
  for (const reading of readings) await storeUpdates(run, reading, onStored);
  for (const reading of readings) await storeArrivals(run, reading, onStored);
  await recordReads(run, feeds, readings);
  await removeDue(run);
  if (readings.some(({ feed }) => !feed.stored.importedAt && feed.summary.added >= ROWS_WORTH_ANALYSING))
    await db.execute(ANALYSE);
}

/** One run, on the thread that calls it. The caller holds the lock. */
export async function ingest(
  services: RunServices,
  input: IngestInput,
  report: ReportProgress,
  startedAt = services.now(),
): Promise<RunSummary> {
  const { asOf, acceptRemovals = [], dryRun = false, checkLinks = true } = input;
  const { db, settings } = services;
  const unknown = acceptRemovals.find((portal) => !input.sources.some((source) => source.portal === portal));
  if (unknown !== undefined) {
    const portals = input.sources.map(({ portal }) => portal).join(', ');
    throw new OperatorError(`No source is called "${unknown}". The sources are: ${portals}.`);
  }
  const at = await momentOfRun(services, asOf, startedAt);
  const began = performance.now();
  const [record] = dryRun ? [] : await db.insert(runs).values({ at, startedAt }).returning();
  if (record) await registerSources(db, input.sources);

  const stored = await db.select().from(sources);
  const spools = await Promise.all(input.sources.map(() => openSpoolFile(settings.dataDir)));
  const feeds = input.sources.map((source, index): Feed => ({
    source,
    stored: stored.find(({ portal }) => portal === source.portal) ?? UNSTORED,
    accepted: acceptRemovals.includes(source.portal),
    summary: emptySummary(source.portal, 'good'),
    spool: spools[index]!,
  }));
  const summaries = new Map(stored.map(({ id, portal }) => [id, emptySummary(portal, 'dropped')]));
  for (const feed of feeds) summaries.set(feed.stored.id, feed.summary);
  const run: Run = { services, at, summaries };

  try {
    // By name, so that the order of the sources file decides nothing.
    const inOrder = feeds.toSorted((a, b) => compareText(a.source.portal, b.source.portal));
    const readings = await readAll(run, inOrder, dryRun, report);
    if (record) await storeAll(run, inOrder, readings, report);
  } finally {
    await Promise.all(spools.map((spool) => spool.close()));
  }

  if (record) {
    await services.goLive();
    if (checkLinks) await checkDueLinks(run, feeds, { ownClock: asOf !== undefined, report });
    const held = await countHeld(db);
    for (const { stored, summary } of feeds) {
      summary.held = held.get(stored.id) ?? 0;
      if (summary.outcome !== 'failed') summary.outcome = summary.held > 0 ? 'held' : 'good';
    }
    const finishedAt = new Date(record.startedAt.getTime() + performance.now() - began);
    await db.update(runs).set({ finishedAt }).where(eq(runs.id, record.id));
  }
  const dropped = [...summaries.values()].filter(
    ({ outcome, removed }) => outcome === 'dropped' && Object.keys(removed).length > 0,
  );
  return { at: at.toISOString(), dryRun, sources: [...feeds.map(({ summary }) => summary), ...dropped] };
}
