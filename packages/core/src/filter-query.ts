import { z } from 'zod';
import { checkRanges, filterFields as fields, type ListingFilters } from './filters';

/** A comma-separated query parameter. A repeated parameter adds to the list. */
export function commaList<List extends z.ZodType>(list: List): z.ZodType<z.output<List>> {
  return z.preprocess((value) => {
    if (value === undefined) return [];
    const text = String(value);
    const items = text.includes(',') ? [...new Set(text.split(',').map((item) => item.trim()))] : [text.trim()];
    return items.filter(Boolean);
  }, list.optional()) as z.ZodType<z.output<List>>;
}

function single<Field extends z.ZodType>(field: Field, read: (text: unknown) => unknown): z.ZodType<z.output<Field>> {
  return z.preprocess((value) => (value === undefined || value === '' ? undefined : read(value)), field);
}

/** The filter fields as a URL spells them, for the API and for the website's address bar. */
export const filterQueryFields = {
  deal: single(fields.deal, String).optional(),
  cities: commaList(fields.cities).default([]),
  areas: commaList(fields.areas).default([]),
  types: commaList(fields.types).default([]),
  priceMin: single(fields.priceMin, Number).optional(),
  priceMax: single(fields.priceMax, Number).optional(),
  bedroomsMin: single(fields.bedroomsMin, Number).optional(),
  bedroomsMax: single(fields.bedroomsMax, Number).optional(),
  facilities: commaList(fields.facilities).default([]),
};

export const filterQuerySchema = z.object(filterQueryFields).superRefine(checkRanges);

/** Query parameters for the filters that are set. */
export function filtersToQuery(filters: ListingFilters): Record<string, string> {
  const names = Object.keys(fields) as (keyof ListingFilters)[];
  return Object.fromEntries(names.map((name) => [name, String(filters[name] ?? '')]).filter(([, text]) => text));
}
