import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';

/** Weeks of price changes, where a scroll lasts minutes. */
const REPRICINGS_KEPT = 100_000;

export type Repricing = { revision: number; id: string; priceBefore: number };

/** Adds the price changes up to a revision to those already known, newest first. */
export async function readRepricings(
  db: Database,
  known: Repricing[],
  since: number,
  upTo: number,
): Promise<Repricing[]> {
  const { rows } = await db.execute<Repricing>(sql`
    select revision, listing_id as id, price_before as "priceBefore" from listing_history h
    where price_before is not null and revision > ${since} and revision <= ${upTo}
    order by revision desc, h.id desc limit ${REPRICINGS_KEPT}`);
  return rows.length === 0 ? known : rows.concat(known.slice(0, REPRICINGS_KEPT - rows.length));
}

/** The price at a revision of each listing that has been repriced since. */
export function pricesAt(repricings: readonly Repricing[], revision: number): Map<string, number> {
  const prices = new Map<string, number>();
  for (const repricing of repricings) {
    if (repricing.revision <= revision) break;
    prices.set(repricing.id, repricing.priceBefore);
  }
  return prices;
}
