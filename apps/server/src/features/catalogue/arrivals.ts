import { sql } from 'drizzle-orm';
import { findPlacements } from './placement';
import type { Reading } from './read';
import { listingsFrom, revise, type Run } from './revise';
import { MARKET_FACTS } from './rules/listing';
import { columnsOf, lineRows, namesOf, ROW_FIELDS } from './sql';

// Each line begins with its listing's id and its ref, which spares parsing the rest.
const LINE_START = /^\{"listingId":"[^"]+","ref":("(?:[^"\\]|\\.)*")/;

/** Stores a read's new adverts, each in the listing that it joins or in a new one. */
export async function storeArrivals(run: Run, reading: Reading, onStored: (rows: number) => void): Promise<void> {
  const { arrivals, stored, summary } = reading.feed;
  if (arrivals.size === 0) return;
  const placements = await findPlacements(run, reading);
  const { at } = run;
  const newAt = stored.importedAt
    ? sql`first_seen_at`
    : sql`case when posted_at is not null then least(posted_at, first_seen_at) end`;

  for await (const batch of arrivals.batches()) {
    const joined: string[] = [];
    const lines = batch.map((line) => {
      const [start, ref] = LINE_START.exec(line)!;
      const placement = placements.get(JSON.parse(ref!) as string);
      if (!placement) return line;
      joined.push(placement.listingId);
      summary[placement.repost ? 'reposted' : 'merged']++;
      return `{"listingId":"${placement.listingId}","ref":${ref}${line.slice(start.length)}`;
    });

    await revise(run, {
      change: 'joined',
      observe: (tx, revision) =>
        listingsFrom(sql`
          with added as (
            insert into adverts (source_id, first_seen_at, listing_id, ref, url, ${columnsOf(ROW_FIELDS)})
            select ${stored.id}, ${at}, "listingId", ref, url, ${namesOf(ROW_FIELDS)} from ${lineRows(lines)}
            returning id, listing_id, first_seen_at, posted_at, ${columnsOf(MARKET_FACTS)},
              listing_id = any(${sql.param(joined)}::uuid[]) as joins
          ), begun as (
            insert into listings (id, advert_id, first_seen_at, new_at, revision)
            select listing_id, id, first_seen_at, ${newAt}, ${revision} from added where not joins
          ), seen as (
            insert into listing_history (listing_id, kind, at, revision, ${columnsOf(MARKET_FACTS)})
            select listing_id, 'seen', first_seen_at, ${revision}, ${columnsOf(MARKET_FACTS)} from added where not joins
          )
          select listing_id from added where joins`)(tx),
    });
    onStored(lines.length);
  }
}
