import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { nextRevision } from '../../db/revision';
import type { Services } from '../../services';
import { epochMs } from '../cards';
import { MARKET_FACTS, settleListing, type Advert, type Judge, type ListingState, type Settled } from './rules/listing';
import { file } from './rules/pairing';
import { columnsOf, namesOf, OBSERVED, selectFrom, typesOf, valueRows } from './sql';
import { countRemoval, type SourceSummary } from './summary';

/** As much as a thread can be given. */
export interface RunServices extends Pick<Services, 'db' | 'embedded' | 'settings' | 'log' | 'now' | 'stopping'> {
  goLive: () => Promise<void>;
}

/** Work on the catalogue at one moment. */
export interface Run {
  services: RunServices;
  at: Date;
  /** Where its effects are counted, by source id. */
  summaries: ReadonlyMap<number, SourceSummary>;
}

export interface Revision {
  /** Work that touches no stored listing, and so need not wait its turn with other writers. */
  prepare?: (tx: Transaction) => Promise<void>;
  /** Stores what was observed, and gives the listings that it bears on. */
  observe: (tx: Transaction, revision: number) => Promise<readonly string[]>;
  judge?: Judge;
  /** `facts`: their adverts show something new. `joined`: each has gained an advert. */
  change?: 'facts' | 'joined';
}

/** An `observe` that runs a statement which returns `listing_id`. */
export const listingsFrom =
  (statement: SQL) =>
  async (tx: Transaction): Promise<string[]> =>
    (await tx.execute<{ listing_id: string }>(statement)).rows.map((row) => row.listing_id);

/** The row `h`. Without `offset 0`, a table that has no statistics yet is scanned whole for every batch. */
const latestEvent = (listingId: string): SQL =>
  sql.raw(`lateral (select * from listing_history where listing_id = ${listingId} and until is null offset 0) h`);

async function load(tx: Transaction, ids: string[]): Promise<[ListingState[], Advert[]]> {
  const listings = await tx.execute(sql`
    select l.id, l.advert_id as "advertId", l.inactive_reason as "inactiveReason", ${epochMs(sql`h.at`)} as since,
      ${selectFrom('h', MARKET_FACTS)}
    from ${valueRows(ids, 'id', 'uuid')} join listings l using (id), ${latestEvent('l.id')}`);
  const adverts = await tx.execute(sql`
    select ${selectFrom('a', ['id', 'listingId', 'sourceId', 'ref', ...MARKET_FACTS])}, s.portal, ${OBSERVED},
      ${epochMs(sql`a.confirmed_at`)} as "confirmedAt", ${epochMs(sql`s.last_good_read_at`)} as "sourceReadAt",
      ${epochMs(sql`a.link_confirmed_at`)} as "linkConfirmedAt", ${epochMs(sql`a.first_seen_at`)} as "firstSeenAt",
      ${epochMs(sql`a.posted_at`)} as "postedAt"
    from ${valueRows(ids, 'id', 'uuid')}, lateral (select * from adverts where listing_id = r.id offset 0) a
    join sources s on s.id = a.source_id`);
  return [listings.rows, adverts.rows] as unknown as [ListingState[], Advert[]];
}

const moment = (name: string): SQL => sql.raw(`to_timestamp(${name} / 1000.0)`);

async function store(
  tx: Transaction,
  revision: number,
  at: Date,
  adverts: Advert[],
  listings: Settled[],
): Promise<void> {
  const advertRows = adverts.map(({ id, listingId, inactiveReason, confirmedAt }) => ({
    id,
    listingId,
    inactiveReason,
    confirmedAt,
  }));
  const listingRows = listings.map(({ shown, event, ...listing }) => ({
    ...Object.fromEntries(MARKET_FACTS.map((fact) => [fact, shown[fact]])),
    ...listing,
    ...event,
    advertId: shown.id,
    firstSeenAt: shown.firstSeenAt,
  }));
  await tx.execute(sql`
    with settled as (
      select * from json_to_recordset(${JSON.stringify(listingRows)}::json) as r(
        id uuid, "advertId" bigint, "firstSeenAt" bigint, "inactiveReason" text, at bigint, kind text, reason text,
        "priceBefore" float8, ${typesOf(MARKET_FACTS)})
    ), advert_changes as (
      update adverts a set listing_id = r."listingId", inactive_reason = r."inactiveReason",
        inactive_at = case when r."inactiveReason" is not null then coalesce(a.inactive_at, ${at}) end,
        confirmed_at = ${moment('r."confirmedAt"')}
      from json_to_recordset(${JSON.stringify(advertRows)}::json)
        as r(id bigint, "listingId" uuid, "inactiveReason" text, "confirmedAt" bigint)
      where a.id = r.id
    ), listing_changes as (
      insert into listings as l (id, advert_id, first_seen_at, inactive_reason, inactive_at, revision)
      select id, "advertId", ${moment('"firstSeenAt"')}, "inactiveReason",
        case when "inactiveReason" is not null then ${moment('at')} end, ${revision}
      from settled
      on conflict (id) do update set advert_id = excluded.advert_id, revision = excluded.revision,
        inactive_reason = excluded.inactive_reason,
        inactive_at = case when excluded.inactive_at is not null then coalesce(l.inactive_at, excluded.inactive_at) end
    ), ended as (
      update listing_history set until = ${moment('s.at')} from settled s, ${latestEvent('s.id')}
      where s.kind is not null and listing_history.id = h.id
    )
    insert into listing_history (listing_id, kind, reason, at, revision, price_before, ${columnsOf(MARKET_FACTS)})
    select id, kind, reason, ${moment('at')}, ${revision}, "priceBefore", ${namesOf(MARKET_FACTS)}
    from settled where kind is not null`);
}

/**
 * The one way in which stored listings change: in one transaction, an observation is stored and each listing that it
 * bears on is settled by the rules, with its history. Returns how many listings changed.
 */
export async function revise(
  { services, at, summaries }: Run,
  { prepare, observe, judge, change }: Revision,
): Promise<number> {
  services.stopping.throwIfAborted();
  return services.db.transaction(async (tx) => {
    await prepare?.(tx);
    const revision = await nextRevision(tx);
    const ids = [...new Set(await observe(tx, revision))];
    if (ids.length === 0) return 0;
    const [listings, adverts] = await load(tx, ids);
    const byListing = new Map<string, Advert[]>();
    for (const advert of adverts) file(byListing, advert.listingId, advert);

    const terms = {
      judge: judge ?? ((advert: Advert) => advert.inactiveReason),
      joined: change === 'joined',
      at: at.getTime(),
    };
    const changedAdverts: Advert[] = [];
    const changedListings: Settled[] = [];
    for (const listing of listings) {
      const before = byListing.get(listing.id)!;
      const after = settleListing(listing, before, terms);
      const changed = after.adverts.filter((advert, index) => {
        const old = before[index]!;
        const summary = summaries.get(advert.sourceId);
        if (summary && old.inactiveReason && !advert.inactiveReason) summary.returned++;
        if (summary && !old.inactiveReason && advert.inactiveReason) countRemoval(summary, advert.inactiveReason);
        return (['listingId', 'inactiveReason', 'confirmedAt'] as const).some((key) => old[key] !== advert[key]);
      });
      changedAdverts.push(...changed);
      if (change || changed.length > 0) changedListings.push(...after.listings);
    }
    if (changedListings.length > 0) await store(tx, revision, at, changedAdverts, changedListings);
    return changedListings.length;
  });
}

/** Brings search up to date, then tells open apps to fetch again. */
export async function goLive(services: Services): Promise<void> {
  await services.search.refresh();
  services.io.emit('listings:changed');
}

export const forRuns = (services: Services): RunServices => ({ ...services, goLive: () => goLive(services) });
