import { NO_FILTERS, type ListingFilters } from '@haabaan/core/filters';
import type { ListingCard } from '@haabaan/core/listing';
import { comparablePrice } from '@haabaan/core/money';
import { hasBedrooms } from '@haabaan/core/vocabulary';
import type { ListingSearch } from '../../services';

const SIMILAR_COUNT = 6;
/** Beyond this factor either way, a home is in another budget. */
const PRICE_FACTOR = 1.6;

/** Active homes of the same deal, type and city: the same area and bedrooms first, and the nearest price within each. */
export function similarHomes(search: ListingSearch, home: ListingCard): ListingCard[] {
  const price = comparablePrice(home.priceThb, home.rentPeriod);
  const distance = (other: ListingCard): number => Math.abs(comparablePrice(other.priceThb, other.rentPeriod) - price);
  const alike: ListingFilters = { ...NO_FILTERS, deal: home.deal, types: [home.type], cities: [home.city] };
  const sameArea = { areas: home.areaName ? [home.areaName] : [] };
  const sameBedrooms = hasBedrooms(home.type) ? { bedroomsMin: home.bedrooms, bedroomsMax: home.bedrooms } : {};

  const found = new Map<string, ListingCard>();
  for (const closeness of [{ ...sameArea, ...sameBedrooms }, sameBedrooms, sameArea, {}]) {
    if (found.size >= SIMILAR_COUNT) break;
    const filters = { ...alike, ...closeness };
    const limit = SIMILAR_COUNT + 1;
    const candidates = [
      ...search.find({ ...filters, priceMin: price, priceMax: price * PRICE_FACTOR }, 'price_asc', limit).items,
      ...search.find({ ...filters, priceMin: price / PRICE_FACTOR, priceMax: price }, 'price_desc', limit).items,
    ];
    for (const other of candidates.sort((a, b) => distance(a) - distance(b))) {
      if (other.id !== home.id) found.set(other.id, other);
    }
  }
  return [...found.values()].slice(0, SIMILAR_COUNT);
}
