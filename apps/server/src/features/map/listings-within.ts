import type { ListingFilters } from '@haabaan/core/filters';
import { LISTINGS_PER_PAGE, type ListingPage } from '@haabaan/core/listing';
import { isWithin, type Bounds } from '@haabaan/core/map';
import type { Pin, Services } from '../../services';
import { loadCards } from '../cards';

/** The price and id of the last listing of the page before. */
export const CURSOR_PATTERN = /^\d{1,13}(\.\d{1,20})?_[0-9a-f-]{36}$/;

/** A page of the matches inside some bounds, cheapest first. */
export async function listingsWithin(
  { search, db }: Services,
  filters: ListingFilters,
  bounds: Bounds,
  cursor?: string,
): Promise<ListingPage> {
  const [priceText = '-1', afterId = ''] = cursor?.split('_') ?? [];
  const afterPrice = Number(priceText);
  const ahead: Pin[] = [];
  let total = 0;
  const { all, lats, lngs, matches } = search.pins(filters);
  matches.forEach((at) => {
    if (!isWithin({ lat: lats[at]!, lng: lngs[at]! }, bounds)) return;
    total++;
    if (ahead.length > LISTINGS_PER_PAGE) return;
    const pin = all[at]!;
    if (pin.price > afterPrice || (pin.price === afterPrice && pin.id > afterId)) ahead.push(pin);
  });
  const page = ahead.slice(0, LISTINGS_PER_PAGE);
  const last = ahead.length > page.length ? page.at(-1) : undefined;
  const cards = await loadCards(
    db,
    page.map(({ id }) => id),
  );
  return {
    items: page.flatMap(({ id }) => cards.get(id) ?? []).filter((card) => card.status === 'active'),
    total,
    nextCursor: last ? `${last.price}_${last.id}` : null,
  };
}
