import { inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { adverts, sources, type Standing } from '../../db/schema/catalogue';
import type { Reading } from './reading/read';
import { readExtent } from './reading/spool';
import { listingsFrom, revise, type Run } from './revise';
import { mayReturn, reasonAfterRun, STALE_AFTER_MS } from './rules/freshness';
import type { Judge } from './rules/listing';
import { batchesOf, eachField, spooledRows, ROW_FIELDS, valueRows } from './sql';

const NEW_FACTS = eachField(ROW_FIELDS, (column, name) => `${column} = r.${name}`);

/** The row `known`. The limit makes it one index look-up, whatever the planner believes of a table that has just grown. */
const advertOfRef = (sourceId: number): SQL =>
  sql`lateral (select id, url, moved_from from adverts where source_id = ${sourceId} and ref = r.ref limit 1) known`;

/** Stores what a read says of the adverts that we already hold. Those that must go stay until `removeDue`. */
export async function storeUpdates(
  run: Run,
  { feed, standings, changes }: Reading,
  onStored: (rows: number) => void,
): Promise<void> {
  const { id: sourceId } = feed.stored;
  let listed = new Set<number>();
  const judge: Judge = (advert) =>
    listed.has(advert.id) && mayReturn(advert, run.at.getTime(), feed.source.checkLinks) ? null : advert.inactiveReason;
  const relist = (statement: SQL, change?: 'facts'): Promise<number> =>
    revise(run, {
      change,
      judge,
      observe: async (tx) => {
        const { rows } = await tx.execute<{ id: number; listing_id: string }>(statement);
        listed = new Set(rows.map(({ id }) => id));
        return rows.map((row) => row.listing_id);
      },
    });

  for (const [standing, refs] of Object.entries(standings) as [Standing, string[]][]) {
    for (const batch of batchesOf(refs)) {
      const statement = sql`
        update adverts a set standing = ${standing}, held_at = ${standing === 'held' ? run.at : null}
        from ${valueRows(batch, 'ref', 'text')}, ${advertOfRef(sourceId)}
        where a.id = known.id returning a.id, a.listing_id`;
      await (standing === 'listed' ? relist(statement) : revise(run, { observe: listingsFrom(statement) }));
    }
  }

  for (const { rows, size } of changes) {
    // A link that has moved keeps its new address until the source gives another, which then counts as unvisited.
    const statement = sql`
      with found as (
        select r.*, known.id, r.url is not distinct from coalesce(known.moved_from, known.url) as same_link
        from ${spooledRows(await readExtent(feed.spool, rows))}, ${advertOfRef(sourceId)}
      ), relinked as (
        delete from link_checks where advert_id = any(array(select id from found where not same_link))
      )
      update adverts a set ${NEW_FACTS}, standing = 'listed', held_at = null,
        url = case when same_link then a.url else r.url end, moved_from = case when same_link then a.moved_from end
      from found r where a.id = r.id returning a.id, a.listing_id`;
    await relist(statement, 'facts');
    onStored(size);
  }
}

/**
 * Takes down every advert that is closed, missing, expired or stale. It follows the arrivals, so that a listing whose
 * advert gives way to a repost or a twin is never seen to go.
 */
export async function removeDue(run: Run): Promise<void> {
  const { services, at } = run;
  const staleBefore = new Date(at.getTime() - STALE_AFTER_MS);
  const silent = await services.db
    .select({ id: sources.id })
    .from(sources)
    .where(or(isNull(sources.lastGoodReadAt), lt(sources.lastGoodReadAt, staleBefore)));
  const { rows } = await services.db.execute<{ listing_id: string }>(sql`
    select listing_id from adverts where inactive_at is null and standing <> 'listed'
    union select listing_id from adverts where inactive_at is null and expires_at <= ${at}
    union select listing_id from adverts where inactive_at is null and ${inArray(
      adverts.sourceId,
      silent.map(({ id }) => id),
    )}`);
  for (const batch of batchesOf(rows)) {
    await revise(run, {
      observe: async () => batch.map((row) => row.listing_id),
      judge: (advert) => reasonAfterRun(advert, at.getTime()),
    });
  }
}
