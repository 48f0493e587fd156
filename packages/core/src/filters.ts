import { z } from 'zod';
import { MAX_PRICE_THB } from './money';
import { boundedText } from './text';
import { DEALS, FACILITIES, HOME_TYPES } from './vocabulary';

export const SORTS = ['newest', 'price_asc', 'price_desc'] as const;
export type Sort = (typeof SORTS)[number];

export const MAX_PLACES_PER_FILTER = 100;
export const MAX_BEDROOMS = 100;

export const placeNameSchema = boundedText(1, 120);
const price = z.int().min(0).max(MAX_PRICE_THB);
const bedrooms = z.int().min(0).max(MAX_BEDROOMS);

/** The fields that search, the map, watches and AI search share. An empty list or a missing bound accepts anything. */
export const filterFields = {
  deal: z.enum(DEALS).nullish(),
  cities: z.array(placeNameSchema).max(MAX_PLACES_PER_FILTER).default([]),
  areas: z.array(placeNameSchema).max(MAX_PLACES_PER_FILTER).default([]),
  types: z.array(z.enum(HOME_TYPES)).max(HOME_TYPES.length).default([]),
  priceMin: price.nullish(),
  priceMax: price.nullish(),
  bedroomsMin: bedrooms.nullish(),
  bedroomsMax: bedrooms.nullish(),
  facilities: z.array(z.enum(FACILITIES)).max(FACILITIES.length).default([]),
};

export type ListingFilters = z.output<z.ZodObject<typeof filterFields>>;

export const NO_FILTERS: ListingFilters = { cities: [], areas: [], types: [], facilities: [] };

/** Refines any schema that holds the filter fields, so that forms and the server refuse the same ranges. */
export function checkRanges(filters: Partial<ListingFilters>, context: z.RefinementCtx): void {
  for (const [min, max] of [
    ['priceMin', 'priceMax'],
    ['bedroomsMin', 'bedroomsMax'],
  ] as const) {
    if ((filters[min] ?? 0) > (filters[max] ?? Infinity)) {
      context.addIssue({ code: 'custom', path: [max], message: `Must not be less than ${min}` });
    }
  }
}

export const filtersSchema = z.object(filterFields).superRefine(checkRanges);
