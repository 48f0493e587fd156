import type { Listing, ListingAdvert } from '@haabaan/core/listing';
import { asc, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { listingHistory } from '../../db/schema/catalogue';
import { ADVERT_CHECKED_AT, epochMs, loadCards } from '../cards';

type AdvertRow = Omit<ListingAdvert, 'status' | 'lastCheckedAt'> & {
  listingId: string;
  active: boolean;
  checkedAt: number;
  description: string | null;
};

async function addAdverts(db: Queryable, listings: Map<string, Listing>): Promise<void> {
  const { rows } = await db.execute<AdvertRow>(sql`
    select l.id as "listingId", s.portal, a.ref, a.url, a.price_thb as "priceThb", a.rent_period as "rentPeriod",
      a.area_m2 as "areaM2", a.inactive_at is null as active, a.inactive_reason as "inactiveReason",
      ${epochMs(ADVERT_CHECKED_AT)} as "checkedAt", case when a.id = l.advert_id then a.description end as description
    from listings l join adverts a on a.listing_id = l.id join sources s on s.id = a.source_id
    where l.id = any(${sql.param([...listings.keys()])}::uuid[])
    order by a.id = l.advert_id desc, a.inactive_at desc nulls first, s.portal, a.id desc`);
  for (const { listingId, active, checkedAt, description, ...advert } of rows) {
    const listing = listings.get(listingId)!;
    listing.description = description ?? listing.description;
    listing.adverts.push({
      ...advert,
      status: active ? 'active' : 'inactive',
      lastCheckedAt: new Date(checkedAt).toISOString(),
    });
  }
}

async function addPriceHistory(db: Queryable, listings: Map<string, Listing>): Promise<void> {
  const { listingId, at, priceThb, rentPeriod } = listingHistory;
  const events = await db
    .select({ listingId, at, priceThb, rentPeriod })
    .from(listingHistory)
    .where(inArray(listingId, [...listings.keys()]))
    .orderBy(asc(at), asc(listingHistory.id));
  for (const { listingId: id, ...event } of events) {
    const prices = listings.get(id)!.priceHistory;
    const before = prices.at(-1);
    if (event.priceThb !== before?.priceThb || event.rentPeriod !== before.rentPeriod)
      prices.push({ ...event, at: event.at.toISOString() });
  }
}

/** Listings, active or not, with their adverts and prices. Unknown ids are left out. */
export async function loadListings(db: Queryable, ids: readonly string[]): Promise<Listing[]> {
  const listings = new Map<string, Listing>();
  for (const [id, card] of await loadCards(db, ids))
    listings.set(id, { ...card, description: '', adverts: [], priceHistory: [] });
  await Promise.all([addAdverts(db, listings), addPriceHistory(db, listings)]);
  return ids.flatMap((id) => listings.get(id.toLowerCase()) ?? []);
}
