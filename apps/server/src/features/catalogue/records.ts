import { and, desc, eq, gte, isNotNull, max, ne, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { nextRevision } from '../../db/revision';
import { runs, sourceReads, sources } from '../../db/schema/catalogue';
import { sourceOrigin, type Source } from '../sources';
import type { Feed, Reading } from './reading/read';
import type { Run } from './revise';
import { totalRefused } from './summary';

export async function lastRunAt(db: Database): Promise<Date | null> {
  const [row] = await db.select({ at: max(runs.at) }).from(runs);
  return row?.at ?? null;
}

/** Whether a whole run has been made since a time. One with an earlier or a later `--as-of` does not stand in for it. */
export async function hasRunSince(db: Database, since: Date): Promise<boolean> {
  return (await db.$count(runs, and(isNotNull(runs.finishedAt), gte(runs.at, since), gte(runs.startedAt, since)))) > 0;
}

/** Makes the stored sources agree with the sources file. The links and photos of one that it has dropped are left alone. */
export async function registerSources(db: Database, named: readonly Source[]): Promise<void> {
  const portals = named.map(({ portal }) => portal);
  await db
    .update(sources)
    .set({ linksPerSecond: null, photosPerSecond: null })
    .where(notInArray(sources.portal, portals));
  if (named.length === 0) return;
  await db
    .insert(sources)
    .values(
      named.map((source) => ({
        portal: source.portal,
        origin: sourceOrigin(source),
        linksPerSecond: source.checkLinks ? source.requestsPerSecond : null,
        photosPerSecond: source.fetchPhotosAhead ? source.requestsPerSecond : null,
      })),
    )
    .onConflictDoUpdate({
      target: sources.portal,
      set: {
        origin: sql`excluded.origin`,
        linksPerSecond: sql`excluded.links_per_second`,
        photosPerSecond: sql`excluded.photos_per_second`,
      },
    });
}

/**
 * From here until `recordReads` the store matches no version of these feeds, so none may be skipped as unchanged.
 * The order of their dates is kept now, since a run that takes over will not read again the rows that showed it.
 */
export async function beginStoring(db: Database, readings: readonly Reading[]): Promise<void> {
  for (const { notModified, monthFirst, feed } of readings)
    if (!notModified)
      await db.update(sources).set({ validator: null, monthFirst }).where(eq(sources.id, feed.stored.id));
}

/** Logs each read. Moving a source's last good read confirms every advert whose own time has not been frozen. */
export async function recordReads(
  { services, at }: Run,
  feeds: readonly Feed[],
  readings: readonly Reading[],
): Promise<void> {
  await services.db.transaction(async (tx) => {
    await nextRevision(tx);
    for (const feed of feeds) {
      const { stored, summary } = feed;
      const reading = readings.find((each) => each.feed === feed);
      if (reading?.notModified) {
        const [before] = await tx
          .select()
          .from(sourceReads)
          .where(and(eq(sourceReads.sourceId, stored.id), ne(sourceReads.outcome, 'failed')))
          .orderBy(desc(sourceReads.id))
          .limit(1);
        summary.refusals = before?.refusals ?? [];
        summary.refused = totalRefused(summary.refusals);
      }
      const good = reading && {
        lastGoodReadAt: at,
        validator: reading.validator ?? (reading.notModified ? stored.validator : null),
        importedAt: stored.importedAt ?? (reading.hadAdverts || summary.added > 0 ? at : null),
      };
      await tx
        .update(sources)
        .set({ lastReadFailed: !reading, ...good })
        .where(eq(sources.id, stored.id));
      const outcome = summary.outcome === 'dropped' ? 'failed' : summary.outcome;
      await tx
        .insert(sourceReads)
        .values({ sourceId: stored.id, at, outcome, error: summary.error, refusals: summary.refusals });
    }
  });
}

const HELD_LINKS = sql`
  select a.id, a.source_id from link_checks c join adverts a on a.id = c.advert_id join sources s on s.id = a.source_id
  where c.held_at is not null and a.inactive_at is null and s.links_per_second is not null`;
const ALL_HELD = sql`${HELD_LINKS} union select id, source_id from adverts where inactive_at is null and standing = 'held'`;

/** How many removals wait for more evidence, by source id. */
export async function countHeld(db: Database, which: 'all' | 'links' = 'all'): Promise<Map<number, number>> {
  const { rows } = await db.execute<{ source_id: number; count: number }>(
    sql`select source_id, count(*)::int from (${which === 'all' ? ALL_HELD : HELD_LINKS}) held group by source_id`,
  );
  return new Map(rows.map((row) => [row.source_id, row.count]));
}
