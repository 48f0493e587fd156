import { conditionsOf } from '@haabaan/core/filter-rule';
import type { WatchFilters } from '@haabaan/core/watches';
import { desc, eq, min, sql } from 'drizzle-orm';
import { breathe } from '../../breathe';
import type { Database } from '../../db/database';
import { matchRounds, watches } from '../../db/schema/watches';
import type { Services } from '../../services';
import { addBit, countBits, emptyBitset, FacetIndex, intersect, type Bitset } from '../search';
import { announceRounds } from './announce';
import { readNewListings, type NewListing } from './new-listings';
import { packPositions } from './positions';
import { CATALOGUE_REVISION } from './watches';

const LISTINGS_PER_INSERT = 5000;
const MAX_WATCHES_PER_BATCH = 1000;
/** Watches times listings: a megabyte of positions, which keeps each statement short. */
const MAX_PAIRS_PER_BATCH = 8_000_000;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

export interface MatchTotals {
  matches: number;
  alerts: number;
}

/** `after` is the revision up to which the watch has had its matches, or did not yet exist. */
type Watcher = { id: string; filters: WatchFilters; after: number };

/** The active watches in batches. Any that an interrupted round reached go on from that round. */
async function* watchers(db: Database, finishedRoundId: number, size: number): AsyncGenerator<Watcher[]> {
  for (let lastId = FIRST_ID; ;) {
    const { rows } = await db.execute<Watcher>(sql`
      select id, filters, greatest(since_revision, (
        select max(r.revision) from watch_matches m join match_rounds r on r.id = m.round_id
        where m.watch_id = w.id and m.round_id > ${finishedRoundId}
      )) as after
      from (select * from watches where active and id > ${lastId} order by id limit ${size}) w order by id`);
    if (rows.length === 0) return;
    yield rows;
    lastId = rows.at(-1)!.id;
  }
}

/** Finds a watch's listings with search's own index. The result is overwritten by the next call. */
async function matcherOf(listings: NewListing[]): Promise<(watcher: Watcher) => Bitset> {
  const index = await FacetIndex.build(listings);
  const earliest = listings.reduce((least, { seenIn }) => Math.min(least, seenIn), Infinity);
  const masks = new Map<number, Bitset>();
  const seenAfter = (revision: number): Bitset => {
    if (!masks.has(revision)) {
      const mask = emptyBitset(listings.length);
      listings.forEach(({ seenIn }, position) => seenIn > revision && addBit(mask, position));
      masks.set(revision, mask);
    }
    return masks.get(revision)!;
  };
  return ({ filters, after }) => {
    const { bits } = index.match(conditionsOf(filters));
    if (after >= earliest) intersect(bits, [seenAfter(after)]);
    return bits;
  };
}

async function storeListings(db: Database, roundId: number, listings: NewListing[]): Promise<void> {
  for (let start = 0; start < listings.length; start += LISTINGS_PER_INSERT) {
    const ids = listings.slice(start, start + LISTINGS_PER_INSERT).map(({ id }) => id);
    await db.execute(sql`
      insert into round_listings (round_id, position, listing_id)
      select ${roundId}, ${start} + n - 1, id from unnest(${sql.param(ids)}::uuid[]) with ordinality as r(id, n)`);
  }
}

type Finding = { id: string; count: number; positions: string };

/** A watch that is locked against this is being deleted. Waiting for it could deadlock with its account's deletion. */
async function storeFindings(db: Database, roundId: number, findings: Finding[]): Promise<MatchTotals> {
  const { rows } = await db.execute<{ matches: number; alerts: number }>(sql`
    with stored as (
      insert into watch_matches (watch_id, round_id, positions, count, alert_due)
      select r.id, ${roundId}, decode(r.positions, 'base64'), r.count, w.notify
      from json_to_recordset(${JSON.stringify(findings)}::json) as r(id uuid, count int, positions text),
        lateral (select notify from watches where id = r.id and active for key share skip locked) w
      returning count, alert_due
    )
    select coalesce(sum(count), 0) as matches, count(*) filter (where alert_due) as alerts from stored`);
  return rows[0]!;
}

async function matchRound(services: Services): Promise<MatchTotals> {
  const { db, now, stopping } = services;
  const totals = { matches: 0, alerts: 0 };
  const [done = { id: 0, revision: 0 }] = await db
    .select()
    .from(matchRounds)
    .where(eq(matchRounds.finished, true))
    .orderBy(desc(matchRounds.id))
    .limit(1);
  const [state] = await db
    .select({ revision: CATALOGUE_REVISION, oldestWatch: min(watches.sinceRevision) })
    .from(watches)
    .where(eq(watches.active, true));
  const { revision, oldestWatch } = state!;
  if (revision === done.revision) return totals;

  const listings =
    oldestWatch === null ? [] : await readNewListings(db, Math.max(done.revision, oldestWatch), revision);
  const [round] = await db.insert(matchRounds).values({ revision, matchedAt: now() }).returning();
  if (listings.length > 0) {
    await storeListings(db, round!.id, listings);
    const match = await matcherOf(listings);
    const size = Math.min(MAX_WATCHES_PER_BATCH, Math.ceil(MAX_PAIRS_PER_BATCH / listings.length));
    for await (const batch of watchers(db, done.id, size)) {
      stopping.throwIfAborted();
      const findings: Finding[] = [];
      for (const watcher of batch) {
        const bits = match(watcher);
        const count = countBits(bits);
        if (count > 0) findings.push({ id: watcher.id, count, positions: packPositions(bits).toString('base64') });
        await breathe();
      }
      const stored = await storeFindings(db, round!.id, findings);
      totals.matches += stored.matches;
      totals.alerts += stored.alerts;
    }
  }
  // Before the round counts as finished, so that a crash here only sends the same alerts again, under the same ids.
  await announceRounds(services, done.id);
  await db.update(matchRounds).set({ finished: true }).where(eq(matchRounds.id, round!.id));
  return totals;
}

/** Matches the listings first seen since the last call against watches, and raises their alerts. */
export function matchWatches(services: Services): Promise<MatchTotals> {
  return services.exclusively('matching watches', () => matchRound(services));
}
