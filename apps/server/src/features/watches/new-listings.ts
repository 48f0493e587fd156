import { comparablePrice } from '@haabaan/core/money';
import { sql } from 'drizzle-orm';
import { eachGently } from '../../breathe';
import type { Database } from '../../db/database';
import { sortGently, type Priced } from '../search';

const ROWS_PER_QUERY = 2000;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export interface NewListing extends Priced {
  id: string;
  /** The catalogue revision that first held it. */
  seenIn: number;
}

type Row = Omit<NewListing, 'price' | 'seenIn'> & { revision: number; seenIn: number | null };

/**
 * The active listings that were first seen after one revision and up to another, cheapest first.
 * Only a listing's first advert writes a `seen` row: a twin, a repost, a return or a new price does not.
 */
export async function readNewListings(db: Database, after: number, upTo: number): Promise<NewListing[]> {
  const found = new Map<string, NewListing>();
  let last = { revision: after, id: LAST_ID };
  for (;;) {
    const { rows } = await db.execute<Row>(sql`
      select l.id, l.revision, h.revision as "seenIn", a.deal, a.type, a.city, a.area_name as "areaName",
        a.price_thb as "priceThb", a.rent_period as "rentPeriod", a.bedrooms, to_json(a.facilities) as facilities
      from (
        select * from listings where (revision, id) > (${last.revision}, ${last.id}::uuid) and inactive_at is null
        order by revision, id limit ${ROWS_PER_QUERY}
      ) l
      left join lateral (
        select revision from listing_history
        where listing_id = l.id and kind = 'seen' and revision > ${after} and revision <= ${upTo} offset 0
      ) h on true
      left join lateral (select * from adverts where id = l.advert_id and h.revision is not null offset 0) a on true
      order by l.revision, l.id`);
    await eachGently(rows, ({ revision: _, seenIn, ...row }) => {
      if (seenIn !== null) found.set(row.id, { ...row, seenIn, price: comparablePrice(row.priceThb, row.rentPeriod) });
    });
    if (rows.length < ROWS_PER_QUERY) return sortGently([...found.values()], (a, b) => a.price - b.price);
    last = rows.at(-1)!;
  }
}
