import { sql } from 'drizzle-orm';
import { allEnded } from './all-ended';
import { findPlacements, sketchesOf } from './placement';
import type { Reading } from './reading/read';
import { readExtent, type Batch } from './reading/spool';
import { revise, type Run } from './revise';
import type { Placement } from './rules/duplicates';
import { MARKET_FACTS } from './rules/listing';
import { columnsOf, namesOf, ROW_FIELDS, spooledRows } from './sql';

/** While one transaction has its turn with the listings, PostgreSQL is already taking in the next ones' adverts. */
const BATCHES_AT_ONCE = 3;

async function storeBatch(run: Run, reading: Reading, placements: Map<string, Placement>, batch: Batch): Promise<void> {
  const { stored, summary, spool } = reading.feed;
  const joins = new Map<string, string>();
  for (const [ref] of placements.size > 0 ? await sketchesOf(reading, batch) : []) {
    const placement = placements.get(ref);
    if (!placement) continue;
    joins.set(ref, placement.listingId);
    summary[placement.repost ? 'reposted' : 'merged']++;
  }
  const joinsJson = sql`${JSON.stringify(Object.fromEntries(joins))}::jsonb`;
  const rows = spooledRows(await readExtent(spool, batch.rows));
  const newAt = stored.importedAt
    ? sql`first_seen_at`
    : sql`case when posted_at is not null then least(posted_at, first_seen_at) end`;
  let beginning: string | null = null;

  await revise(run, {
    change: 'joined',
    prepare: async (tx) => {
      const added = await tx.execute<{ ids: string | null }>(sql`
        with added as (
          insert into adverts (source_id, first_seen_at, listing_id, ref, url, ${columnsOf(ROW_FIELDS)})
          select ${stored.id}, ${run.at}, coalesce((${joinsJson} ->> ref)::uuid, "listingId"), ref, url, ${namesOf(ROW_FIELDS)}
          from ${rows} returning id, ref
        )
        select array_agg(id)::text as ids from added where not ${joinsJson} ? ref`);
      beginning = added.rows[0]!.ids;
    },
    observe: async (tx, revision) => {
      await tx.execute(sql`
        with added as (
          select id, listing_id, first_seen_at, posted_at, ${columnsOf(MARKET_FACTS)}
          from adverts where id = any(array(select unnest(${beginning}::bigint[])))
        ), begun as (
          insert into listings (id, advert_id, first_seen_at, new_at, revision)
          select listing_id, id, first_seen_at, ${newAt}, ${revision} from added
        )
        insert into listing_history (listing_id, kind, at, revision, ${columnsOf(MARKET_FACTS)})
        select listing_id, 'seen', first_seen_at, ${revision}, ${columnsOf(MARKET_FACTS)} from added`);
      return [...joins.values()];
    },
  });
}

/** Stores a read's new adverts, each in the listing that it joins or in a new one. */
export async function storeArrivals(run: Run, reading: Reading, onStored: (rows: number) => void): Promise<void> {
  if (reading.arrivals.length === 0) return;
  const placements = await findPlacements(run, reading);
  const waiting = reading.arrivals.values();
  const storeWaiting = async (): Promise<void> => {
    for (const batch of waiting) {
      await storeBatch(run, reading, placements, batch);
      onStored(batch.size);
    }
  };
  await allEnded(Array.from({ length: run.services.embedded ? 1 : BATCHES_AT_ONCE }, storeWaiting));
}
