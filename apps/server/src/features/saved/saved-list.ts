import type { ListingCard } from '@haabaan/core/listing';
import type { SavedItem, SavedList } from '@haabaan/core/saved';
import type { RentPeriod } from '@haabaan/core/vocabulary';
import { and, asc, desc, eq } from 'drizzle-orm';
import { heartTaps, savedListings, savedRevisions } from '../../db/schema/saved';
import type { Services } from '../../services';
import { loadCards } from '../cards';

export interface SaveFacts {
  savedAt: Date;
  savedPriceThb: number;
  savedRentPeriod: RentPeriod | null;
}

export function itemOf(listing: ListingCard, { savedAt, savedPriceThb, savedRentPeriod }: SaveFacts): SavedItem {
  return {
    listing,
    savedAt: savedAt.toISOString(),
    savedPrice: { priceThb: savedPriceThb, rentPeriod: savedRentPeriod },
  };
}

export async function readSavedList({ db, now }: Services, userId: string): Promise<SavedList> {
  // The revision is read first, so the list holds at least every tap up to it. Later ones reach the client as events.
  const [counter] = await db.select().from(savedRevisions).where(eq(savedRevisions.userId, userId));
  const rows = await db
    .select({
      listingId: savedListings.listingId,
      savedAt: savedListings.savedAt,
      price: { savedPriceThb: heartTaps.savedPriceThb, savedRentPeriod: heartTaps.savedRentPeriod },
    })
    .from(savedListings)
    .leftJoin(heartTaps, and(eq(heartTaps.userId, userId), eq(heartTaps.listingId, savedListings.listingId)))
    .where(eq(savedListings.userId, userId))
    .orderBy(desc(savedListings.savedAt), asc(savedListings.listingId));
  const cards = await loadCards(
    db,
    rows.map((row) => row.listingId),
  );
  const items = rows.map(({ listingId, savedAt, price }) => {
    const card = cards.get(listingId)!;
    return itemOf(card, { savedAt, ...(price ?? { savedPriceThb: card.priceThb, savedRentPeriod: card.rentPeriod }) });
  });
  return { items, revision: counter?.revision ?? 0, serverTime: now().toISOString() };
}
