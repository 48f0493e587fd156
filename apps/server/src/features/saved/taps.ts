import type { ListingCard } from '@haabaan/core/listing';
import { MAX_SAVED_LISTINGS, type SavedChange, type TapDetails } from '@haabaan/core/saved';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { listingHistory } from '../../db/schema/catalogue';
import { heartTaps, savedListings } from '../../db/schema/saved';
import { Refusal } from '../../http/refusal';
import { notSignedIn } from '../../http/session';
import type { Services } from '../../services';
import { loadCards } from '../cards';
import { itemOf, type SaveFacts } from './saved-list';

/** How far one server's clock may be ahead of another's. */
const CLOCK_SPREAD_MS = 1000;
/** A tap older than this may have been made on a price that has since changed. */
const PROMPT_TAP_MS = 60_000;

interface IncomingTap extends TapDetails {
  listingId: string;
  saved: boolean;
}

/** When a tap counts as made, or null if the tap on record is as late or later. */
function winningTime(claimed: string | undefined, onRecord: Date | undefined, now: Date): Date | null {
  const horizon = now.getTime() + CLOCK_SPREAD_MS;
  const time = claimed === undefined ? Infinity : Math.max(1, Date.parse(claimed));
  // A record from the future means that our own clock has been set back.
  const toBeat = onRecord && onRecord.getTime() <= horizon ? onRecord.getTime() : 0;
  if (time > horizon) return new Date(Math.max(now.getTime(), toBeat + 1));
  return time > toBeat ? new Date(time) : null;
}

async function nextSavedRevision(tx: Transaction, userId: string): Promise<number> {
  const { rows } = await tx.execute<{ revision: number }>(sql`
    insert into saved_revisions (user_id, revision) select id, 1 from users where id = ${userId} for key share
    on conflict (user_id) do update set revision = saved_revisions.revision + 1 returning revision`);
  if (!rows[0]) throw notSignedIn();
  return rows[0].revision;
}

async function factsAt(tx: Transaction, card: ListingCard, savedAt: Date, now: Date): Promise<SaveFacts> {
  const [then = card] =
    now.getTime() - savedAt.getTime() < PROMPT_TAP_MS
      ? []
      : await tx
          .select({ priceThb: listingHistory.priceThb, rentPeriod: listingHistory.rentPeriod })
          .from(listingHistory)
          .where(and(eq(listingHistory.listingId, card.id), lte(listingHistory.at, savedAt)))
          .orderBy(desc(listingHistory.at), desc(listingHistory.id))
          .limit(1);
  return { savedAt, savedPriceThb: then.priceThb, savedRentPeriod: then.rentPeriod };
}

/** Records a tap unless a later one is on record. Returns the save that stands afterwards, if any. */
async function settle(
  tx: Transaction,
  userId: string,
  card: ListingCard,
  tap: IncomingTap,
  now: Date,
): Promise<{ won: boolean; standing: SaveFacts | null }> {
  const pair = { userId, listingId: card.id };
  const thisSave = and(eq(savedListings.userId, userId), eq(savedListings.listingId, card.id));
  const [record] = await tx
    .select({ last: heartTaps, isSaved: sql<boolean>`${savedListings.userId} is not null` })
    .from(heartTaps)
    .leftJoin(savedListings, thisSave)
    .where(and(eq(heartTaps.userId, userId), eq(heartTaps.listingId, card.id)));
  const tappedAt = winningTime(tap.tappedAt, record?.last.tappedAt, now);
  if (!tappedAt) return { won: false, standing: record?.isSaved ? record.last : null };

  const keepsDate = record && (record.isSaved || tap.undo || !tap.saved);
  const facts = keepsDate ? record.last : await factsAt(tx, card, tappedAt, now);
  const row = { ...facts, ...pair, tappedAt };
  await tx
    .insert(heartTaps)
    .values(row)
    .onConflictDoUpdate({ target: [heartTaps.userId, heartTaps.listingId], set: row });

  if (!tap.saved) await tx.delete(savedListings).where(thisSave);
  else if (!record?.isSaved) {
    if ((await tx.$count(savedListings, eq(savedListings.userId, userId))) >= MAX_SAVED_LISTINGS) {
      throw new Refusal(409, 'too_many_saved', `You can save up to ${MAX_SAVED_LISTINGS} listings. Remove one first.`);
    }
    await tx.insert(savedListings).values(row).onConflictDoNothing();
  }
  return { won: true, standing: tap.saved ? facts : null };
}

/** Applies one tap on a heart, and tells the member's devices. Repeating it changes nothing. */
export async function applyTap({ db, io, now }: Services, userId: string, tap: IncomingTap): Promise<SavedChange> {
  const { listingId } = tap;
  const card = (await loadCards(db, [listingId])).get(listingId);
  if (!card && tap.saved) throw new Refusal(404, 'not_found', 'There is no such listing.');

  const { revision, won, standing } = await db.transaction(async (tx) => ({
    revision: await nextSavedRevision(tx, userId),
    ...(card ? await settle(tx, userId, card, tap, now()) : { won: false, standing: null }),
  }));
  const item = card && standing ? itemOf(card, standing) : null;
  const change = { listingId, item, revision, serverTime: now().toISOString() };
  if (won) io.to(userId).emit('saved:changed', change);
  return change;
}
