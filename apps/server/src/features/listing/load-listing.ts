import type { Listing, ListingAdvert } from '@haabaan/core/listing';
import { asc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { listingHistory } from '../../db/schema/catalogue';
import { ADVERT_CHECKED_AT, epochMs, loadCards } from '../cards';

type AdvertRow = Omit<ListingAdvert, 'status' | 'lastCheckedAt'> & {
  active: boolean;
  checkedAt: number;
  description: string | null;
};

async function loadAdverts(db: Queryable, id: string): Promise<Pick<Listing, 'adverts' | 'description'>> {
  const { rows } = await db.execute<AdvertRow>(sql`
    select s.portal, a.ref, a.url, a.price_thb as "priceThb", a.rent_period as "rentPeriod", a.area_m2 as "areaM2",
      a.inactive_at is null as active, a.inactive_reason as "inactiveReason", ${epochMs(ADVERT_CHECKED_AT)} as "checkedAt",
      case when a.id = l.advert_id then a.description end as description
    from listings l join adverts a on a.listing_id = l.id join sources s on s.id = a.source_id
    where l.id = ${id}
    order by a.id = l.advert_id desc, a.inactive_at desc nulls first, s.portal, a.id desc`);
  return {
    description: rows[0]?.description ?? '',
    adverts: rows.map(({ active, checkedAt, description, ...advert }) => ({
      ...advert,
      status: active ? 'active' : 'inactive',
      lastCheckedAt: new Date(checkedAt).toISOString(),
    })),
  };
}

async function loadPriceHistory(db: Queryable, id: string): Promise<Listing['priceHistory']> {
  const { at, priceThb, rentPeriod } = listingHistory;
  const events = await db
    .select({ at, priceThb, rentPeriod })
    .from(listingHistory)
    .where(eq(listingHistory.listingId, id))
    .orderBy(asc(at), asc(listingHistory.id));
  return events
    .filter((event, index) => {
      const before = events[index - 1];
      return event.priceThb !== before?.priceThb || event.rentPeriod !== before.rentPeriod;
    })
    .map((event) => ({ ...event, at: event.at.toISOString() }));
}

/** A listing, active or not, with its adverts and prices. */
export async function loadListing(db: Queryable, id: string): Promise<Listing | null> {
  const [card] = (await loadCards(db, [id])).values();
  return card ? { ...card, ...(await loadAdverts(db, id)), priceHistory: await loadPriceHistory(db, id) } : null;
}
