import { LISTINGS_PER_PAGE } from '@haabaan/core/listing';
import type { MatchPage } from '@haabaan/core/watches';
import { and, desc, eq, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { matchRounds, roundListings, watches, watchMatches } from '../../db/schema/watches';
import type { Services } from '../../services';
import { loadCards } from '../cards';
import { bitFrom } from '../search';
import { unpackPositions } from './positions';
import { noSuchWatch, ownWatch } from './watches';

/** The round and position at which a page begins. */
export const MATCH_CURSOR = /^\d{1,9}_\d{1,9}$/;

interface Match {
  roundId: number;
  position: number;
  matchedAt: Date;
}

/** The latest round first, and within a round the cheapest first. */
async function matchesFrom(db: Database, watchId: string, cursor: string | undefined, limit: number): Promise<Match[]> {
  const [firstRound, firstPosition = 0] = cursor?.split('_').map(Number) ?? [];
  const rounds = await db
    .select({ roundId: watchMatches.roundId, positions: watchMatches.positions, matchedAt: matchRounds.matchedAt })
    .from(watchMatches)
    .innerJoin(matchRounds, eq(matchRounds.id, watchMatches.roundId))
    .where(and(eq(watchMatches.watchId, watchId), cursor ? lte(watchMatches.roundId, firstRound!) : undefined))
    .orderBy(desc(watchMatches.roundId))
    .limit(limit);

  const matches: Match[] = [];
  for (const { roundId, positions, matchedAt } of rounds) {
    const bits = unpackPositions(positions);
    let position = bitFrom(bits, roundId === firstRound ? firstPosition : 0);
    for (; position >= 0 && matches.length < limit; position = bitFrom(bits, position + 1))
      matches.push({ roundId, position, matchedAt });
  }
  return matches;
}

async function withListings(db: Database, matches: Match[]): Promise<MatchPage['items']> {
  if (matches.length === 0) return [];
  const isAt = ({ roundId, position }: Match): ReturnType<typeof and> =>
    and(eq(roundListings.roundId, roundId), eq(roundListings.position, position));
  const rows = await db
    .select({ id: roundListings.listingId })
    .from(roundListings)
    .where(or(...matches.map(isAt)))
    .orderBy(desc(roundListings.roundId), roundListings.position);
  const ids = rows.map(({ id }) => id);
  const cards = await loadCards(db, ids);
  return matches.map(({ matchedAt }, index) => ({
    listing: cards.get(ids[index]!)!,
    matchedAt: matchedAt.toISOString(),
  }));
}

/** A page of a watch's matches, active or not. Reading the first resets the unseen count. */
export async function openMatches(
  { db, io, now }: Services,
  userId: string,
  watchId: string,
  cursor: string | undefined,
): Promise<MatchPage> {
  const [watch] = await db.select().from(watches).where(ownWatch(userId, watchId));
  if (!watch) throw noSuchWatch();
  const matches = await matchesFrom(db, watchId, cursor, LISTINGS_PER_PAGE + 1);
  const items = await withListings(db, matches.slice(0, LISTINGS_PER_PAGE));

  if (!cursor) {
    // Only as far as this page has seen, so that a round stored meanwhile stays unseen.
    const newest = matches[0]?.roundId ?? 0;
    await db
      .update(watches)
      .set({ viewedRoundId: sql`greatest(viewed_round_id, ${newest})`, lastViewedAt: now() })
      .where(eq(watches.id, watchId));
    if (newest > watch.viewedRoundId) io.to(userId).emit('watches:changed');
  }
  const next = matches[LISTINGS_PER_PAGE];
  return { items, nextCursor: next ? `${next.roundId}_${next.position}` : null };
}
