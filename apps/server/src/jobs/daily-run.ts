import { bangkokDay, dayStart, HOUR_MS } from '@haabaan/core/calendar';
import { sql } from 'drizzle-orm';
import { hasRunSince, ingestSources, type IngestOptions, type RunSummary } from '../features/catalogue';
import { keepSavedPhotos, tendMedia } from '../features/media';
import { buildPulse } from '../features/pulse';
import { catchUpSampleMarket, withSampleSources } from '../features/sample-market';
import { loadSources, type Source } from '../features/sources';
import { matchWatches } from '../features/watches';
import type { Services } from '../services';
import type { ReportProgress, Task } from '../task';

/** In Bangkok. */
export const DAILY_RUN_HOUR = 3;

const LOCK = 'daily run';

type Input = IngestOptions & { sourcesFile: string | null };
export type DailyRunSummary = RunSummary & { matches: number; alerts: number };

async function wholeRun(
  services: Services,
  { sourcesFile, ...options }: Input,
  report: ReportProgress,
): Promise<DailyRunSummary> {
  const ingest = (sources: Source[]): Promise<RunSummary> => ingestSources(services, { ...options, sources }, report);
  const asOf = options.asOf ? new Date(options.asOf) : undefined;
  if (!sourcesFile && !options.dryRun) await catchUpSampleMarket(services, report, asOf);
  const summary = sourcesFile
    ? await ingest(await loadSources(sourcesFile))
    : await withSampleSources(services, ingest, asOf);
  if (options.dryRun) return { ...summary, matches: 0, alerts: 0 };

  // After the link checks, so that nobody is told of a listing whose link is dead.
  report({ step: 'Matching watches', done: 0, total: null });
  const matched = await matchWatches(services);
  services.inBackground('tending media', () => tendMedia(services));
  return { ...summary, ...matched };
}

/** One whole run: read, merge, check links, match watches. It waits for any other to end. */
export const dailyRun: Task<Input, DailyRunSummary> = (services, input, report) =>
  services.exclusively(LOCK, () => wholeRun(services, input, report));

/** The latest time at which the daily run should have begun. */
export function lastDueAt(now: Date): Date {
  const offset = DAILY_RUN_HOUR * HOUR_MS;
  return new Date(dayStart(bangkokDay(now.getTime() - offset)).getTime() + offset);
}

/** Does whatever is still owed for today, so that any server may call it at any time. */
export function runIfDue(services: Services): Promise<void> {
  const { db, log, settings } = services;
  const quietly: ReportProgress = () => {};
  return services.exclusively(LOCK, async () => {
    if (await hasRunSince(db, lastDueAt(services.now()))) {
      await matchWatches(services);
      services.inBackground("keeping saved listings' photos", () => keepSavedPhotos(services));
    } else {
      const { sources } = await wholeRun(services, { sourcesFile: settings.sourcesFile }, quietly);
      for (const { portal, outcome, error, held } of sources)
        if (outcome !== 'good')
          log.warn({ portal, outcome, error, held }, 'A source needs attention: run haabaan status');
      // The embedded store has no autovacuum.
      if (services.embedded) await db.execute(sql`vacuum analyze`);
    }
    await buildPulse(services, {}, quietly);
  });
}
