import { bangkokDay } from '@haabaan/core/calendar';
import { PORTALS, recentPicture } from '@haabaan/sample-market';
import { sources } from '../../db/schema/catalogue';
import { OperatorError } from '../../operator-error';
import type { Services } from '../../services';
import type { ReportProgress } from '../../task';
import { ingestSources } from '../catalogue';
import { buildPulse } from '../pulse';
import { matchWatches } from '../watches';
import { marketOf } from './portal-state';
import { relocate } from './relocate';
import { missedRuns } from './replay-plan';
import { withSampleSources } from './sample-sources';

/** The runs that the store lacks before today, led by the last one again if it was cut off between two portals. */
async function outstandingRuns(services: Services, now: Date): Promise<{ past: Date[]; hasToday: boolean }> {
  const rows = await services.db.select({ at: sources.lastGoodReadAt }).from(sources);
  const reads = rows.flatMap(({ at }) => at ?? []).sort((a, b) => +a - +b);
  const [earliest, latest = null] = [reads[0], reads.at(-1)];
  const today = bangkokDay(now);
  const past = missedRuns(latest, today);
  if (!earliest || !latest) return { past, hasToday: false };
  const finished = reads.length === PORTALS.length && bangkokDay(earliest) === bangkokDay(latest);
  if (bangkokDay(latest) >= today) return { past, hasToday: finished || latest > now };
  return { past: finished ? past : [latest, ...past], hasToday: false };
}

async function replay(services: Services, runs: Date[], report: ReportProgress): Promise<void> {
  for (const [done, at] of runs.entries()) {
    services.stopping.throwIfAborted();
    report({ step: 'Loading the sample market', done, total: runs.length });
    const summary = await withSampleSources(
      services,
      (sources) => ingestSources(services, { sources, asOf: at.toISOString(), checkLinks: false }, () => {}),
      at,
    );
    const failed = summary.sources.find(({ outcome }) => outcome === 'failed');
    if (!failed) continue;
    throw new OperatorError(
      `The sample portal ${failed.portal} could not be read: ${failed.error}\n` +
        `Check that ${services.settings.publicUrl} (PUBLIC_URL) leads to this server.`,
    );
  }
}

/** Today's arrivals fill the first screen, so their covers are drawn on a spare core while the replay runs. */
async function drawNewestCovers(services: Services, now: Date): Promise<void> {
  const today = bangkokDay(now);
  for (const { listedOn, pictures } of marketOf(services).homesOn(today)) {
    if (listedOn === today && !services.stopping.aborted) await recentPicture(pictures[0]!);
  }
}

/** Replays the days before `now` that the store lacks. History cannot be added behind a later run. */
export async function catchUpSampleMarket(
  services: Services,
  report: ReportProgress,
  now: Date = services.now(),
): Promise<void> {
  await replay(services, (await outstandingRuns(services, now)).past, report);
}

/** Brings a listening server's store up to today. Each step picks up where a killed one stopped. */
export async function prepareSampleMarket(services: Services, report: ReportProgress): Promise<void> {
  const now = services.now();
  const { past, hasToday } = await outstandingRuns(services, now);
  if (!hasToday) services.inBackground('drawing sample pictures', () => drawNewestCovers(services, now));
  await replay(services, hasToday ? past : [...past, now], report);
  await relocate(services, services.settings.publicUrl);
  await buildPulse(services, {}, report);
  await matchWatches(services);
}
